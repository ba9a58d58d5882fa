import { generateId } from './fixtures.js';
import { startTestServer } from './startTestServer.js';
import { waitUntil } from './waitUntil.js';

/** Starts a test server that stops with the test `context`, and adds the functions that e-mail tests share. */
export async function startOutboxTestServer(context, options) {
  const server = await startTestServer(options);
  context.after(server.stop);
  const { database, mailbox } = server;

  /** Imports `count` participants without a password, booked on `run`. */
  async function importInvitees(run, count, importOptions) {
    const participants = Array.from({ length: count }, (_, index) => {
      const id = generateId(`invitee-${index}`);
      return { id, email: `${id}@example.com`, fullName: `Invitee ${id}` };
    });
    const enrolments = participants.map(({ id }) => ({
      participantId: id,
      runId: run.id,
      status: 'confirmed',
    }));
    await server.importRows({ participants, enrolments }, importOptions);
    return participants;
  }

  /** Makes it look to the outbox as if the SQL `interval` had passed. */
  async function advanceOutboxTime(interval) {
    await waitUntil(
      async () =>
        !(await database.queryRow(
          "SELECT FROM outbox_email WHERE state = 'pending' AND claimed_until > now()",
        )),
    );
    await database.query(
      `WITH attempt AS (UPDATE outbox_attempt SET counted_until = counted_until - $1::interval),
       invitee AS (UPDATE participant SET invited_at = invited_at - $1)
       UPDATE outbox_email SET due_at = due_at - $1, next_attempt_at = next_attempt_at - $1,
         deferred_since = deferred_since - $1, finished_at = finished_at - $1`,
      [interval],
    );
  }

  return {
    ...server,
    importInvitees,
    advanceOutboxTime,
    listSubjects: async ({ email }) => (await server.listEmails(email)).map(({ subject }) => subject),
    listOutboxRows: () =>
      database.queryRows('SELECT kind, state, attempt_count FROM outbox_email ORDER BY id'),
    countRows: async (table) => (await database.queryRow(`SELECT count(*)::int FROM ${table}`)).count,
    requestReset: ({ email }) => server.api.post('/auth/forgot').send({ email }).expect(202),
    waitForEmailCount: (count) => waitUntil(() => mailbox.emails.length >= count, 120_000),
    waitForFailedAttempt: () =>
      waitUntil(() => database.queryRow('SELECT FROM outbox_email WHERE last_error IS NOT NULL')),
  };
}

export const INVITATION_SUBJECT = 'Your courses with Northgate Training';
export const RESET_SUBJECT = 'Reset your Courseday password';
