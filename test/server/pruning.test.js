import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const { database } = server;
const listValues = async (statement) =>
  (await database.queryRows({ text: statement, rowMode: 'array' })).flat();
const postRefresh = (refreshToken) => server.api.post('/auth/refresh').send({ refreshToken }).expect(200);

test('a device that keeps using one refresh token leaves a bounded number of token pairs', async () => {
  const { refreshToken } = await server.insertParticipant();
  let latestTokens;
  for (let index = 0; index < 30; index += 1) {
    await server.expireAccessTokens();
    latestTokens = (await postRefresh(refreshToken)).body;
  }
  assert.deepEqual(await listValues('SELECT count(*)::int FROM auth_token'), [12]);
  await postRefresh(refreshToken);
  await postRefresh(latestTokens.refreshToken);
});

test('a device that has been unused for five years is still signed in after pruning', async () => {
  const { refreshToken } = await server.insertParticipant();
  await database.query("UPDATE auth_session SET created_at = now() - interval '5 years'");
  await database.query("UPDATE auth_token SET access_expires_at = now() - interval '5 years'");
  await server.runPeriodicTask('pruneTables');
  await postRefresh(refreshToken);
});

test('old sent pushes are pruned unless their evaluation is still open', async () => {
  const { participant, run } = await server.insertEnrolment();
  const evaluation = await server.insertEvaluation(run, { opensAt: formatHoursFromNow(-1000) });
  await database.query('INSERT INTO sent_push SELECT $1, unnest($2::uuid[]), $3', [
    participant.uuid,
    [run.uuid, evaluation.uuid],
    evaluation.opensAt,
  ]);
  await server.runPeriodicTask('pruneTables');
  assert.deepEqual(await listValues('SELECT subject_id FROM sent_push'), [evaluation.uuid]);
});

test('import attempts are pruned after 90 days, except the latest of each kind', async () => {
  await database.query(
    `INSERT INTO import_attempt (id, origin, is_snapshot, is_dry_run, outcome, started_at)
     SELECT gen_random_uuid(), age, age > 150, false, 'applied', now() - age * interval '1 day'
     FROM unnest(ARRAY[1, 80, 100, 200, 300]) age`,
  );
  await server.runPeriodicTask('pruneTables');
  assert.deepEqual(await listValues('SELECT origin::int FROM import_attempt ORDER BY 1'), [1, 80, 200]);
});

test('a job that used up its attempts is pruned after 30 days', async () => {
  await database.runTransaction(async (transaction) => {
    await transaction.query(
      `SELECT graphile_worker.add_job('unknown', job_key => age::text, run_at => now() - age * interval '1 day')
       FROM unnest(ARRAY[1, 40, 50]) age`,
    );
    await transaction.query(
      "UPDATE graphile_worker._private_jobs SET attempts = max_attempts WHERE key IN ('1', '40')",
    );
  });
  await server.runPeriodicTask('pruneTables');
  assert.deepEqual(
    await listValues("SELECT key FROM graphile_worker.jobs WHERE task_identifier = 'unknown' ORDER BY 1"),
    ['1', '50'],
  );
});
