import assert from 'node:assert/strict';
import { testOnPhones } from '../support/native/createNativePhone.js';
import { buildDocument, buildEnrolment, buildMessage } from '../support/records.js';

const RESULT_SUCCESS = 1;

/** Runs the task in a new process on a locked phone, and resolves with `getState()` as the task finishes. */
async function runBackgroundTask(phone, getState) {
  let outcome;
  phone.storage.isLocked = true;
  phone.restartProcess('background');
  phone.backgroundTask.startTasks((result) => (outcome = { result, state: getState() }));
  await phone.advanceTime();
  assert.equal(outcome?.result, RESULT_SUCCESS);
  return outcome.state;
}

testOnPhones('the task is registered only while someone is signed in', async (phone) => {
  await phone.signIn();
  assert.deepEqual([...phone.backgroundTask.optionsByName], [['sync', { minimumInterval: 15 }]]);
  await phone.pressControls('Profile', 'Sign out');
  assert.equal(phone.backgroundTask.optionsByName.size, 0);
});

testOnPhones(
  'the task updates reminders, events and files before it finishes, without a socket',
  async (phone) => {
    const { calendar, fileSystem, network, notifications, server } = phone;
    const enrolment = buildEnrolment({
      startsAt: '2027-03-09T09:00:00.000Z',
      endsAt: '2027-03-09T16:00:00.000Z',
    });
    await phone.signIn({ enrolments: [enrolment] });
    await phone.pressControls(/^First Aid,/, 'Add to calendar', 'Back', 'Profile', 'Course reminders');
    enrolment.run.startsAt = '2027-03-09T11:00:00.000Z';
    server.active.documents.push(buildDocument(enrolment, { kind: 'certificate' }));
    network.socketUrls = [];

    const state = await runBackgroundTask(phone, () => ({
      reminderTimes: notifications
        .listScheduled()
        .map(({ trigger }) => new Date(trigger.timestamp).toISOString()),
      eventTimes: calendar.events.map(({ startDate }) => startDate),
      fileNames: fileSystem.listPaths(fileSystem.documentDirectory).map((path) => path.split('/').pop()),
    }));
    assert.deepEqual(state, {
      reminderTimes: ['2027-03-08T11:00:00.000Z'],
      eventTimes: ['2027-03-09T11:00:00.000Z'],
      fileNames: ['Handbook.pdf'],
    });
    assert.deepEqual(network.socketUrls, []);
  },
);

testOnPhones('the task announces a message, and its tap opens the app in the same process', async (phone) => {
  const { notifications, server } = phone;
  notifications.permission.status = 'granted';
  server.active.prefs.pushMessages = true;
  await phone.signIn();
  server.active.messages.push(
    buildMessage({ participantId: server.active.participant.id, body: 'Bring your boots' }),
  );
  server.expireAccessTokens();

  const [request] = await runBackgroundTask(phone, notifications.listPresented);
  assert.deepEqual([request.content.title, notifications.badgeCount], ['Welcome', 1]);
  notifications.tapNotification(request, { isAppRunning: true });
  await phone.setAppState('active');
  phone.assertText('Bring your boots');
  assert.deepEqual(notifications.listPresented(), []);
});

testOnPhones('the task finishes offline and leaves the participant signed in', async (phone) => {
  await phone.signIn({ enrolments: [buildEnrolment()] });
  phone.network.isOnline = false;
  assert.equal(await runBackgroundTask(phone, () => phone.backgroundTask.optionsByName.size), 1);
  await phone.setAppState('active');
  phone.assertText('First Aid');
});

testOnPhones('the task clears a revoked account before it finishes', async (phone) => {
  await phone.signIn({ enrolments: [buildEnrolment()] });
  phone.server.active.participant.accessStatus = 'revoked';
  const storedText = await runBackgroundTask(phone, () => [...phone.storage.entries.values()].join());
  assert.doesNotMatch(storedText, /First Aid|Alex Example/);
});
