import { stringify } from 'csv-stringify/sync';
import { generateId } from './fixtures.js';
import { formatHoursFromNow } from './instants.js';
import { TEST_QUESTIONS } from './testQuestions.js';

/** Creates the functions that set up what belongs to a run, on top of those in fixtures.js. */
export function createContentFixtures({ importRows, importFiles, findUuid }) {
  async function insertDocument(run, { content = '%PDF-1.4 test', ...fields } = {}) {
    const document = {
      id: generateId('document'),
      runId: run.id,
      participantId: '',
      kind: 'material',
      name: 'Handbook',
      ...fields,
    };
    await importFiles({
      'documents.csv': stringify([{ ...document, file: 'a.pdf' }], { header: true }),
      'a.pdf': content,
    });
    return { ...document, uuid: await findUuid('document', document.id) };
  }

  function insertCertificate({ participant, run }, fields) {
    return insertDocument(run, {
      kind: 'certificate',
      name: 'Certificate',
      participantId: participant.id,
      ...fields,
    });
  }

  async function insertEvaluation(run, fields) {
    const formId = generateId('form');
    const evaluation = {
      id: generateId('evaluation'),
      runId: run.id,
      formId,
      opensAt: formatHoursFromNow(-1),
      closesAt: formatHoursFromNow(48),
      ...fields,
    };
    const questions = TEST_QUESTIONS.map((question) => ({ ...question, formId }));
    await importRows({ questions, evaluations: [evaluation] });
    return { ...evaluation, questions, uuid: await findUuid('evaluation', evaluation.id) };
  }

  async function insertMessage(fields, options) {
    const message = {
      id: generateId('message'),
      audience: 'participant',
      title: 'Welcome',
      body: 'Hello',
      ...fields,
    };
    await importRows({ messages: [message] }, options);
    return { ...message, uuid: await findUuid('message', message.id) };
  }

  return { insertDocument, insertCertificate, insertEvaluation, insertMessage };
}
