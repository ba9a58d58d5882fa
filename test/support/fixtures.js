import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { importRecords } from '../../server/import/importRecords.js';
import { readFileSources } from '../../server/import/sources/fileSources.js';
import { createJsonSources } from '../../server/import/sources/jsonSources.js';
import { createApiKey } from '../../server/services/apiKeys.js';
import { hashPassword } from '../../server/services/passwordHashing.js';
import { buildInterval } from './instants.js';
import { createTemporaryDirectory } from './temporaryFiles.js';

export const TEST_PASSWORD = 'a long test password';
const passwordHash = await hashPassword(TEST_PASSWORD);

export const generateId = (prefix = 'id') => `${prefix}-${randomUUID().slice(0, 8)}`;

export function buildParticipantRow({ id = generateId('participant'), ...fields } = {}) {
  return { id, email: `${id}@example.com`, fullName: 'Test Person', ...fields };
}

/** Creates the functions that set up records. An `id` is the provider's identifier, a `uuid` the API's. */
export function createFixtures(dependencies, url) {
  const { database } = dependencies;

  const importRows = (rowsByType, options) =>
    importRecords(dependencies, createJsonSources(rowsByType), options);

  async function importFiles(contentsByPath, options) {
    const { sources } = await readFileSources([createTemporaryDirectory(contentsByPath)], options);
    return importRecords(dependencies, sources, options);
  }

  const findRow = (table, id) => database.queryRow(`SELECT * FROM ${table} WHERE external_id = $1`, [id]);
  const findUuid = async (table, id) => (await findRow(table, id)).id;

  /** Signs in a new device and returns its tokens and an `api` agent that sends the access token. */
  async function signIn({ email, password = TEST_PASSWORD }) {
    const { body } = await supertest(url).post('/auth/login').send({ email, password }).expect(200);
    const { accessToken, refreshToken } = body;
    return { accessToken, refreshToken, api: supertest.agent(url).auth(accessToken, { type: 'bearer' }) };
  }

  async function insertParticipant(fields) {
    const participant = buildParticipantRow(fields);
    await importRows({ participants: [participant] });
    const uuid = await findUuid('participant', participant.id);
    await database.query('INSERT INTO account (participant_id, password_hash) VALUES ($1, $2)', [
      uuid,
      passwordHash,
    ]);
    return { ...participant, uuid, ...(await signIn(participant)) };
  }

  async function insertCourse(fields) {
    const course = {
      id: generateId('course'),
      title: 'First Aid',
      category: 'Safety',
      city: 'Bristol',
      ...fields,
    };
    await importRows({ courses: [course] });
    return { ...course, uuid: await findUuid('course', course.id) };
  }

  async function insertRun({ course: courseFields, venue: venueFields, sessions = [], ...fields } = {}) {
    const course = await insertCourse(courseFields);
    const venue = {
      id: generateId('venue'),
      name: 'Harbour Centre',
      address: '12 Quay Street',
      ...venueFields,
    };
    const run = {
      id: generateId('run'),
      courseId: course.id,
      venueId: venue.id,
      ...buildInterval(72),
      ...fields,
    };
    const sessionRows = sessions.map((courseSession) => ({
      id: generateId(),
      runId: run.id,
      ...courseSession,
    }));
    await importRows({ venues: [venue], runs: [run], sessions: sessionRows });
    return { ...run, uuid: await findUuid('course_run', run.id), course, venue, sessions: sessionRows };
  }

  function enrolParticipant(participant, run, status = 'confirmed', options) {
    return importRows({ enrolments: [{ participantId: participant.id, runId: run.id, status }] }, options);
  }

  /** Inserts a run, and a participant unless one is given, with an enrolment of `status`. */
  async function insertEnrolment({ status, participant, ...runFields } = {}) {
    const enrolment = {
      participant: participant ?? (await insertParticipant()),
      run: await insertRun(runFields),
    };
    await enrolParticipant(enrolment.participant, enrolment.run, status, { notify: false });
    return enrolment;
  }

  /** Creates an API key and returns an agent that sends it. */
  async function createAdminApi() {
    return supertest.agent(url).auth(await createApiKey(database, generateId()), { type: 'bearer' });
  }

  async function expireAccessTokens() {
    await database.query('UPDATE auth_token SET access_expires_at = now()');
  }

  return {
    importRows,
    importFiles,
    findRow,
    findUuid,
    signIn,
    insertParticipant,
    insertCourse,
    insertRun,
    enrolParticipant,
    insertEnrolment,
    createAdminApi,
    expireAccessTokens,
  };
}
