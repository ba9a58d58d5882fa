import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDataRevision } from '../../server/queries/dataRevisions.js';
import { findVersionSources } from '../../server/queries/versions.js';
import { generateId } from '../support/fixtures.js';
import { formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);
const { database } = server;

const getVersions = async ({ api }) => (await api.get('/me/versions').expect(200)).body;

/** Returns the SQL of the versions with the definitions of the views and functions that it uses, at any depth. */
async function readVersionSql() {
  let sql;
  await findVersionSources({ queryRow: ({ text }) => void (sql = text) });
  const definitions = await database.queryRows(
    `SELECT viewname AS name, definition FROM pg_views WHERE schemaname = 'public'
     UNION ALL SELECT proname, prosrc FROM pg_proc WHERE pronamespace = 'public'::regnamespace`,
  );
  const findUsedIndex = () => definitions.findIndex(({ name }) => new RegExp(`\\b${name}\\b`).test(sql));
  for (let index = findUsedIndex(); index >= 0; index = findUsedIndex()) {
    sql += `\n${definitions.splice(index, 1)[0].definition}`;
  }
  return sql;
}

test('every table that a version reads records its writes as revisions', async () => {
  const sql = await readVersionSql();
  // stored_run only repeats what recorded tables hold.
  const unrecordedTables = await database.queryRows(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'stored_run'
     EXCEPT SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgfoid = 'record_revision'::regproc`,
  );
  assert.deepEqual(
    unrecordedTables.filter(({ name }) => new RegExp(`\\b${name}\\b`).test(sql)),
    [],
  );
});

test('the versions compare with now() only the columns that the time boundary of a revision covers', async () => {
  const comparisons = (await readVersionSql()).match(
    /\w+ \S+ now\(\)( AND now\(\))?( [+-] interval '.*?')?/g,
  );
  assert.deepEqual([...new Set(comparisons)].sort(), [
    'closes_at > now()',
    "expires_at BETWEEN now() AND now() + interval '60 days'",
    'published_at <= now()',
    'served_ends_at > now()',
    'served_ends_at >= now()',
    "served_ends_at >= now() - interval '14 days'",
    'served_starts_at <= now()',
    'served_starts_at > now()',
  ]);
});

test("another participant's writes and an unchanged import leave a revision as it is", async () => {
  const [own, other] = [await server.insertEnrolment(), await server.insertEnrolment()];
  const revision = await getDataRevision(database, own.participant.uuid);
  await other.participant.api.put(`/wishlist/${own.run.course.uuid}`).expect(204);
  await server.insertMessage({ audience: 'run', runId: other.run.id });
  await server.enrolParticipant(own.participant, own.run);
  await server.runPeriodicTask('deliverScheduledMessages');
  assert.equal(await getDataRevision(database, own.participant.uuid), revision);
});

test('a write that commits after a later one changes the versions, without blocking it', async () => {
  const { participant, run } = await server.insertEnrolment();
  const versions = await database.runTransaction(async (transaction) => {
    await transaction.query("UPDATE enrolment SET status = 'attending' WHERE run_id = $1", [run.uuid]);
    await participant.api.patch('/me').send({ marketingOptIn: true }).expect(200);
    return getVersions(participant);
  });
  assert.notEqual((await getVersions(participant)).enrolments, versions.enrolments);
});

test('a statement that changes many rows changes the versions of its last participant too', async () => {
  const [other, participant] = [await server.insertParticipant(), await server.insertParticipant()];
  const versions = await getVersions(participant);
  const messages = [...Array(150).fill(other), participant].map(({ id }) => ({
    id: generateId(),
    audience: 'participant',
    participantId: id,
    title: 'Welcome',
    body: 'Hello',
  }));
  await server.importRows({ messages }, { notify: false });
  assert.notEqual((await getVersions(participant)).messages, versions.messages);
});

test('the version of documents follows a publishedAt that arrives without a write', async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.insertDocument(run, { publishedAt: formatHoursFromNow(3 / 3600) });
  await getVersions(participant);
  await waitUntil(async () => (await participant.api.get('/documents')).body.items.length === 1);
  const { headers } = await participant.api.get('/documents');
  assert.equal(`"${(await getVersions(participant)).documents}"`, headers.etag);
});
