import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runMigrations } from 'graphile-worker';
import { createQueueLogger } from '../../server/jobs/queueLogger.js';
import { createLogger } from '../../server/logger.js';
import { connectClient } from '../../server/migrate.js';
import { INVITATION_SUBJECT, RESET_SUBJECT, startOutboxTestServer } from '../support/outbox.js';
import { restoreDatabase } from '../support/restoreDatabase.js';

// The stored database has one participant, 007, who has a password and a booking on R2.
const PENDING_WORK = `
  SET search_path = public;
  INSERT INTO participant (external_id, email, full_name, invited_at) VALUES ('new', 'new@example.com', 'Kim', now());
  INSERT INTO enrolment (participant_id, run_id, status)
  SELECT participant.id, run.id, 'confirmed' FROM participant, course_run run
  WHERE participant.external_id = 'new' AND run.external_id = 'R2';
  INSERT INTO password_token SELECT sha256('stored-token'), id, now() + '1 day' FROM participant WHERE external_id = 'new';

  INSERT INTO message (audience, participant_id, run_id, title, body, delivered_at)
  SELECT 'participant', participant.id, run.id, unnest('{Overtaken,Sent,Time changed,Room changed}'::text[]), 'Text', now()
  FROM participant, course_run run WHERE participant.external_id = '007' AND run.external_id = 'R2';
  INSERT INTO message (external_id, audience, run_id, title, body)
  SELECT 'scheduled', 'run', id, 'Scheduled', 'Text' FROM course_run WHERE external_id = 'R2';

  SELECT graphile_worker.add_job('sendInvitation', json_build_object('participantId', id), priority => 10)
  FROM participant WHERE external_id = 'new';
  UPDATE graphile_worker._private_jobs SET attempts = max_attempts;
  SELECT graphile_worker.add_job(unnest('{sendPasswordReset,sendInvitation}'::text[]), json_build_object('participantId', id))
  FROM participant WHERE external_id = '007';
  SELECT graphile_worker.add_job('sendChangeNotice', json_build_object('participantId', participant_id, 'messageId', id))
  FROM message WHERE title IN ('Overtaken', 'Time changed', 'Room changed') ORDER BY sequence_number`;

async function prepareDatabase(databaseUrl) {
  await restoreDatabase('1.0.0', databaseUrl);
  await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(createLogger('silent')) });
  const client = await connectClient(databaseUrl);
  await client.query(PENDING_WORK).finally(() => client.end());
}

test('the e-mail jobs and links of 1.0.0 survive the upgrade, and its messages are not e-mailed', async (context) => {
  const server = await startOutboxTestServer(context, { prepareDatabase });
  await server.runPeriodicTask('deliverScheduledMessages');
  await server.advanceOutboxTime('15 minutes');

  assert.deepEqual(await server.listSubjects({ email: 'new@example.com' }), [INVITATION_SUBJECT]);
  const subjects = await server.listSubjects({ email: 'stored@example.com' });
  assert.equal(subjects.length, 4);
  assert.deepEqual(
    subjects.filter((subject) => subject !== RESET_SUBJECT),
    [INVITATION_SUBJECT, 'Time changed: Café Hygiene', 'Room changed: Café Hygiene'],
  );
  assert.equal(await server.countRows("graphile_worker.jobs WHERE task_identifier = 'sendInvitation'"), 0);
  await server.api.get('/auth/reset').query({ token: 'stored-token' }).expect(200);
});
