import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inviteRun } from '../../server/services/invitations.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { INVITATION_SUBJECT, startOutboxTestServer } from '../support/outbox.js';

test('a booking that its run lists under another id gets no invitation, run message or notice', async (context) => {
  const server = await startOutboxTestServer(context);
  const run = await server.insertRun();
  const [absent] = await server.importInvitees(run, 1, { notify: false });
  const listed = buildParticipantRow({ fullName: absent.fullName });
  const enrolments = [{ participantId: listed.id, runId: run.id, status: 'confirmed' }];
  await server.importRows({ participants: [listed], enrolments }, { snapshot: true, force: true });
  await server.insertMessage({ audience: 'run', runId: run.id, title: 'Road closed' });
  await server.importRows({ runs: [{ id: run.id, room: 'Attic' }] });

  const subjects = await server.listSubjects(listed);
  assert.deepEqual([subjects[0], subjects.length], [INVITATION_SUBJECT, 3]);
  assert.deepEqual(await inviteRun(server.dependencies, run.id), {
    invitationCount: 1,
    skipped: [{ id: absent.id, fullName: absent.fullName, reason: 'duplicate' }],
  });
  assert.deepEqual(await server.listSubjects(absent), []);
});
