import { importRecords } from '../../server/import/importRecords.js';
import { evaluations } from '../../server/import/recordTypes/evaluations.js';
import { createJsonSources } from '../../server/import/sources/jsonSources.js';
import { insertEvaluationResponse } from '../../server/queries/evaluations.js';
import { listReferences } from '../../server/queries/importRecords.js';
import { findAccountByExternalId } from '../../server/queries/participants.js';

const CLASSMATES = [
  ['Amara Osei', 'amara.osei@example.com', 'The practice with real equipment was the best part.'],
  ['Chloé Martin', 'chloe.martin@example.com'],
  ['Dev Sharma', 'dev.sharma@example.com', 'Please send the reading a week earlier.'],
  ['Gareth Pugh', 'gareth.pugh@example.com'],
  ['Isla Munro', 'isla.munro@example.com'],
  ['Kofi Mensah', 'kofi.mensah@example.com'],
  ['Rosa Lind', ''],
].map(([fullName, email, comment], index) => ({ id: `P-${1041 + index}`, fullName, email, comment }));

/** By the id that a run shares with its evaluation, in the order of CLASSMATES. */
const RATINGS_BY_RUN_ID = {
  'fire-safety': [5, 4, 5, 3, 5, 4],
  heights: [4, 5, 4, 4],
  'manual-handling': [3, 4, 3, 2, 4],
};

export async function insertSampleResponse(database, { participantId, evaluationId, answers }) {
  const [evaluation] = await listReferences(database, evaluations, 'externalId', [evaluationId]);
  const account = await findAccountByExternalId(database, participantId);
  await insertEvaluationResponse(database, {
    participantId: account.id,
    evaluationId: evaluation.id,
    answers,
  });
}

/** Adds the classes and ratings that the staff pages show. */
export async function loadSampleClassmates(dependencies) {
  const enrolments = CLASSMATES.flatMap(({ id: participantId }) => [
    { participantId, runId: 'first-aid', status: 'confirmed' },
    ...Object.keys(RATINGS_BY_RUN_ID).map((runId) => ({ participantId, runId, status: 'completed' })),
  ]);
  await importRecords(dependencies, createJsonSources({ participants: CLASSMATES, enrolments }));

  for (const [evaluationId, ratings] of Object.entries(RATINGS_BY_RUN_ID)) {
    for (const [index, useful] of ratings.entries()) {
      const { id: participantId, comment } = CLASSMATES[index];
      const answers = { useful, pace: useful > 3 ? 'About right' : 'Too fast', change: comment };
      await insertSampleResponse(dependencies.database, { participantId, evaluationId, answers });
    }
  }
}
