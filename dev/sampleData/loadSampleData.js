import { importRecords } from '../../server/import/importRecords.js';
import { createJsonSources } from '../../server/import/sources/jsonSources.js';
import { findAccountByEmail, replaceCredentials } from '../../server/queries/participants.js';
import { hashPassword } from '../../server/services/passwordHashing.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';
import { buildSampleCourses, SAMPLE_VENUES } from './catalogue.js';
import { insertSampleResponse, loadSampleClassmates } from './classmates.js';
import { buildSampleDocuments } from './documents.js';
import { buildSampleEvaluations, SAMPLE_QUESTIONS, SAMPLE_RESPONSE } from './evaluations.js';
import { buildSampleMessages } from './messages.js';
import { buildMovedSession, buildSampleSchedule } from './schedule.js';

const PARTICIPANTS = [
  { id: 'active', email: TEST_ACCOUNTS.active.email, fullName: 'Alex Morgan' },
  { id: 'empty', email: TEST_ACCOUNTS.empty.email, fullName: 'Robin Patel' },
  { id: 'revoked', email: TEST_ACCOUNTS.revoked.email, fullName: 'Jamie Clarke', accessStatus: 'revoked' },
];

/** Imports the sample records, with dates relative to today, unless the database already has them. */
export async function loadSampleData(dependencies) {
  const { database } = dependencies;
  if (await findAccountByEmail(database, TEST_ACCOUNTS.revoked.email)) return;

  await importRecords(dependencies, createJsonSources({ participants: PARTICIPANTS }));
  for (const { email, password } of Object.values(TEST_ACCOUNTS)) {
    const account = await findAccountByEmail(database, email);
    const passwordHash = await hashPassword(password);
    await database.runTransaction((transaction) =>
      replaceCredentials(transaction, [account.id], passwordHash),
    );
  }

  const [participant] = PARTICIPANTS;
  const { documents, openFile } = await buildSampleDocuments(participant);
  const records = {
    venues: SAMPLE_VENUES,
    courses: buildSampleCourses(),
    ...buildSampleSchedule(participant.id),
    documents,
    messages: buildSampleMessages(participant.id),
    questions: SAMPLE_QUESTIONS,
    evaluations: buildSampleEvaluations(),
  };
  await importRecords(dependencies, createJsonSources(records, { openFile }), { notify: false });
  await importRecords(dependencies, createJsonSources({ sessions: [buildMovedSession()] }));

  // An import cannot write for a participant, and this evaluation has closed.
  await insertSampleResponse(database, { ...SAMPLE_RESPONSE, participantId: participant.id });
  await loadSampleClassmates(dependencies);
}
