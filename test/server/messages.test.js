import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.database.query('DELETE FROM message'));

const listTitles = (participant, query = '') => listItems(participant, `/messages${query}`, 'title');
const getUnreadCount = async (participant) =>
  (await participant.api.get('/messages?limit=1')).body.unreadCount;

test("a run's messages reach those who enrol later and stop at cancellation", async () => {
  const { participant, run } = await server.insertEnrolment();
  const [laterParticipant, neverActive] = [
    await server.insertParticipant(),
    await server.insertParticipant(),
  ];
  await server.insertMessage({ audience: 'run', runId: run.id, title: 'Before' });
  await server.enrolParticipant(participant, run, 'cancelled');
  await server.enrolParticipant(neverActive, run, 'cancelled');
  await server.enrolParticipant(laterParticipant, run);
  await server.insertMessage({ audience: 'run', runId: run.id, title: 'After' });
  assert.deepEqual(await listTitles(participant), ['Booking cancelled', 'Before']);
  assert.deepEqual(await listTitles(laterParticipant), ['After', 'Booking confirmed', 'Before']);
  assert.deepEqual(await listTitles(neverActive), []);
});

test('a message to all reaches those who existed at delivery, also when it is backdated', async () => {
  const existing = await server.insertParticipant();
  await server.insertMessage({ audience: 'all', sentAt: '2020-01-01' });
  assert.deepEqual(await listTitles(existing), ['Welcome']);
  assert.deepEqual(await listTitles(await server.insertParticipant()), []);
});

test('a scheduled message is hidden until sentAt and is then delivered', async () => {
  const participant = await server.insertParticipant();
  const message = await server.insertMessage({
    participantId: participant.id,
    sentAt: formatHoursFromNow(1),
  });
  await participant.api.get(`/messages/${message.uuid}`).expect(404);
  await server.insertMessage({ ...message, sentAt: new Date(Date.now() + 700).toISOString() });
  assert.equal(await waitUntil(() => getUnreadCount(participant)), 1);
});

test('a row whose audience and recipient disagree is an error, never a broadcast', async () => {
  const participant = await server.insertParticipant();
  const sentMessage = await server.insertMessage({ participantId: participant.id });
  const rows = [
    { audience: 'participant' },
    { audience: 'run' },
    { audience: 'all', participantId: participant.id },
    { audience: '' },
    { id: sentMessage.id, audience: 'all', participantId: '' },
  ];
  const errors = await getImportErrors(
    server.importRows({ messages: rows.map((row) => ({ id: generateId(), title: 'T', body: 'B', ...row })) }),
  );
  assert.deepEqual(
    errors.map((error) => error.column),
    ['participantId', 'runId', 'participantId', 'audience', 'audience'],
  );
});

test('GET /messages pages through messages with equal sentAt, newest first', async () => {
  const participant = await server.insertParticipant();
  await server.importRows({
    messages: [...'ABCD'].map((title) => ({ id: title, audience: 'all', title, body: 'B' })),
  });
  const { body: firstPage } = await participant.api.get('/messages?limit=2');
  const { body: lastPage } = await participant.api.get(`/messages?limit=2&cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map((item) => item.title),
    [...'DCBA'],
  );
  assert.deepEqual([lastPage.nextCursor, lastPage.unreadCount], [null, 4]);
});

test('runId filters the items but not unreadCount, also when messagesEnabled is false', async () => {
  const { participant, run } = await server.insertEnrolment({ messagesEnabled: false });
  await server.insertMessage({ audience: 'run', runId: run.id, title: 'Run' });
  await server.insertMessage({ audience: 'all' });
  const { body } = await participant.api.get(`/messages?runId=${run.uuid}`);
  assert.deepEqual([body.items.map((item) => item.title), body.unreadCount], [['Run'], 2]);
});

test('a broadcast about a run names its course in the catalogue', async () => {
  const [participant, run] = [await server.insertParticipant(), await server.insertRun()];
  await server.insertMessage({ audience: 'all', runId: run.id });
  assert.deepEqual(await listItems(participant, '/messages', 'catalogueCourseId'), [run.course.uuid]);
});

test('read state is per participant, and a repeated read keeps the first readAt', async () => {
  const [reader, other] = [await server.insertParticipant(), await server.insertParticipant()];
  const { uuid } = await server.insertMessage({ audience: 'all' });
  await reader.api.put(`/messages/${uuid}/read`).expect(204);
  const { body: message } = await reader.api.get(`/messages/${uuid}`);
  await reader.api.put(`/messages/${uuid}/read`).expect(204);
  assert.match(message.readAt, /Z$/);
  assert.deepEqual(await listItems(reader, '/messages'), [message]);
  assert.deepEqual([await getUnreadCount(reader), await getUnreadCount(other)], [0, 1]);
});

test('PUT /messages/read leaves messages newer than upToMessageId unread', async () => {
  const participant = await server.insertParticipant();
  await server.insertMessage({ audience: 'all' });
  const { uuid } = await server.insertMessage({ participantId: participant.id });
  await server.insertMessage({ audience: 'all' });
  await participant.api.put('/messages/read').send({ upToMessageId: uuid }).expect(204);
  assert.deepEqual((await listItems(participant, '/messages', 'readAt')).map(Boolean), [false, true, true]);
});

test('a delivered message with a new body is unread again and has editedAt', async () => {
  const participant = await server.insertParticipant();
  const { uuid, ...message } = await server.insertMessage({ participantId: participant.id });
  await participant.api.put(`/messages/${uuid}/read`).expect(204);
  await server.insertMessage(message);
  assert.deepEqual(
    [await getUnreadCount(participant), await listItems(participant, '/messages', 'editedAt')],
    [0, [null]],
  );

  await server.insertMessage({ ...message, body: 'Corrected' });
  const [{ body, readAt, editedAt, sentAt }] = await listItems(participant, '/messages');
  assert.deepEqual(
    [body, readAt, editedAt > sentAt, await getUnreadCount(participant)],
    ['Corrected', null, true, 1],
  );
});

test('a read of the text before an edit leaves the message unread', async () => {
  const participant = await server.insertParticipant();
  const { id, uuid } = await server.insertMessage({ participantId: participant.id });
  await server.importRows({ messages: [{ id, body: 'Corrected' }] });
  const getMessage = async () => (await participant.api.get(`/messages/${uuid}`)).body;
  const putRead = (editedAt) => participant.api.put(`/messages/${uuid}/read`).send({ editedAt }).expect(204);

  await putRead(null);
  const { readAt, editedAt } = await getMessage();
  assert.equal(readAt, null);
  await putRead(editedAt);
  assert.notEqual((await getMessage()).readAt, null);
});
