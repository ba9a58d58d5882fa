import { createTestPhone, dropRequest } from '../support/app/createTestPhone';
import { buildInterval, formatHoursFromNow } from '../support/instants';
import { buildDocument, buildEnrolment, buildEvaluation, buildMessage } from '../support/records';

const HOUR_MS = 3_600_000;
const listShownTitles = ({ state }) => state.getState().shownNotifications.map(({ title }) => title);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

/** Signs in with every notification on, unless `prefs` differ, and leaves the app. */
async function signInAndLeave(prefs) {
  const enrolment = buildEnrolment({ status: 'attending' });
  const phone = createTestPhone({
    enrolments: [enrolment],
    messages: [buildMessage({ title: 'Before sign-in' })],
  });
  Object.assign(
    phone.account.prefs,
    { pushReminders: true, pushMessages: true, pushEvaluations: true },
    prefs,
  );
  phone.state.setState({ notificationPermission: 'granted' });
  const account = await phone.startAccount();
  await account.sync.runSync();
  phone.setForeground(false);

  /** Starts a new process for the task, as the system does. */
  function runTask() {
    phone.startServices();
    return phone.device.backgroundTask.runTask();
  }
  return { phone, enrolment, runTask };
}

test('each new message and opened evaluation is announced once, and the icon has the unread count', async () => {
  const { phone, enrolment, runTask } = await signInAndLeave();
  phone.account.messages.unshift(
    buildMessage({ title: 'Road closed' }),
    buildMessage({ title: 'Read elsewhere', readAt: formatHoursFromNow(0) }),
  );
  phone.account.evaluations = [buildEvaluation(enrolment)];
  await runTask();
  jest.setSystemTime(Date.now() - HOUR_MS / 2);
  await runTask();
  expect(listShownTitles(phone)).toEqual(['Road closed', 'How was First Aid?']);
  expect([phone.state.getState().badgeCount, phone.reportedErrors]).toEqual([2, []]);
});

test('news that arrives while its switch is off is not announced, also after switching it on', async () => {
  const { phone, enrolment, runTask } = await signInAndLeave({ pushMessages: false, pushEvaluations: false });
  Object.assign(phone.account, { messages: [buildMessage()], evaluations: [buildEvaluation(enrolment)] });
  await runTask();
  Object.assign(phone.account.prefs, { pushMessages: true, pushEvaluations: true });
  await runTask();
  expect(listShownTitles(phone)).toEqual([]);
});

test('with a push sender the task announces nothing', async () => {
  const { phone, runTask } = await signInAndLeave();
  phone.server.provider.remotePushEnabled = true;
  phone.account.messages = [buildMessage()];
  await runTask();
  expect(listShownTitles(phone)).toEqual([]);
});

test('a message that reached the open app is not announced later', async () => {
  const { phone, runTask } = await signInAndLeave();
  phone.setForeground(true);
  await jest.advanceTimersByTimeAsync(100);
  phone.account.messages.unshift(buildMessage());
  phone.sockets
    .at(-1)
    .onmessage({ data: JSON.stringify({ type: 'message.new', message: phone.account.messages[0] }) });
  await jest.advanceTimersByTimeAsync(100);
  phone.setForeground(false);
  await runTask();
  expect(listShownTitles(phone)).toEqual([]);
});

test('a scheduled evaluation and reminder that the system has shown are not repeated', async () => {
  const { phone, enrolment, runTask } = await signInAndLeave();
  phone.account.evaluations = [
    buildEvaluation(enrolment, { opensAt: formatHoursFromNow(2), closesAt: formatHoursFromNow(99) }),
  ];
  await runTask();
  jest.setSystemTime(Date.now() + 50 * HOUR_MS);
  phone.device.push.showDueNotifications();
  await runTask();
  expect(listShownTitles(phone)).toEqual(['How was First Aid?', 'Reminder: First Aid']);
});

test('a booking that arrives 14 hours before its course has one reminder, at once', async () => {
  const { phone, runTask } = await signInAndLeave();
  phone.account.enrolments = [
    buildEnrolment({ title: 'Started', ...buildInterval(-1) }),
    buildEnrolment({ title: 'Welding', ...buildInterval(14) }),
  ];
  await runTask();
  await runTask();
  expect(listShownTitles(phone)).toEqual(['Reminder: Welding']);
});

test('a notification is dismissed when its message is read or withdrawn, or its course moves', async () => {
  const { phone, runTask } = await signInAndLeave();
  const [unread, read, withdrawn] = ['Unread', 'Read', 'Withdrawn'].map((title) => buildMessage({ title }));
  const enrolment = buildEnrolment({ title: 'Welding', ...buildInterval(14) });
  Object.assign(phone.account, { messages: [unread, read, withdrawn], enrolments: [enrolment] });
  await runTask();
  phone.account.messages = [unread, { ...read, readAt: formatHoursFromNow(0) }];
  Object.assign(enrolment.run, buildInterval(72));
  await runTask();

  const { shownNotifications } = phone.state.getState();
  expect(shownNotifications).toHaveLength(4);
  expect(shownNotifications.filter(({ isDismissed }) => !isDismissed)).toMatchObject([{ title: 'Unread' }]);
});

test('the task ends with the certificate on the phone, and opens no socket', async () => {
  const { phone, enrolment, runTask } = await signInAndLeave();
  phone.account.documents = [buildDocument(enrolment, { kind: 'certificate' })];
  await runTask();
  expect([phone.device.files.contentsByPath.size, phone.sockets.length]).toEqual([1, 1]);
});

test('a failed task is not repeated by a timer', async () => {
  const { phone, runTask } = await signInAndLeave();
  phone.interceptRequests(/./, dropRequest);
  phone.requests.length = 0;
  await runTask();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(phone.requests).toEqual(['GET /me/versions']);
});

test('a task that meets a revocation clears the phone and is unregistered', async () => {
  const { phone, runTask } = await signInAndLeave();
  phone.account.participant.accessStatus = 'revoked';
  await runTask();
  expect(phone.state.getState()).toMatchObject({
    isBackgroundTaskRegistered: false,
    scheduledNotifications: [],
    badgeCount: 0,
  });
  expect([...phone.device.keyValueStore.entries.keys()].filter((key) => key.includes('account'))).toEqual([]);
});
