import { screen } from '@testing-library/react-native';
import {
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  submitSignIn,
} from '../support/app/renderApp';
import { buildInterval, formatHoursFromNow } from '../support/instants';
import { buildEnrolment, buildEvaluation, buildMessage } from '../support/records';

const listTriggerTimes = ({ state }) =>
  state.getState().scheduledNotifications.map(({ triggerAtMs }) => new Date(triggerAtMs).toISOString());

test('a local reminder follows a moved run and goes at cancellation', async () => {
  const enrolment = buildEnrolment({ startsAt: '2027-03-03T09:00:00.000Z' });
  const phone = await renderSignedInApp({ enrolments: [enrolment] });
  await pressControl('Turn on reminders');
  expect(listTriggerTimes(phone)).toEqual(['2027-03-02T09:00:00.000Z']);
  enrolment.run.startsAt = '2027-03-04T09:00:00.000Z';
  await pullToRefresh();
  expect(listTriggerTimes(phone)).toEqual(['2027-03-03T09:00:00.000Z']);
  enrolment.status = 'cancelled';
  await pullToRefresh();
  expect(listTriggerTimes(phone)).toEqual([]);
});

test('on a new phone the offer asks for permission, and the nearest 64 notifications are scheduled', async () => {
  const enrolments = Array.from({ length: 70 }, (_, index) =>
    buildEnrolment({ title: `Course ${70 - index}`, ...buildInterval(200 - index) }),
  );
  const evaluations = [buildEvaluation(enrolments[0], { opensAt: formatHoursFromNow(1) })];
  const prefs = { pushReminders: true, pushMessages: false, pushEvaluations: true };
  const phone = await renderSignedInApp({ enrolments, evaluations, prefs });
  await pressControl('Turn on reminders');
  const titles = phone.state.getState().scheduledNotifications.map(({ title }) => title);
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([
    64,
    'How was Course 70?',
    'Reminder: Course 63',
  ]);
});

test('a declined offer of reminders does not return', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] });
  await pressControl('No thanks');
  await renderApp(phone);
  expect(screen.queryByText('Turn on reminders')).toBeNull();
  expect(phone.state.getState().notificationPermission).toBe('willGrant');
});

test('the banner appears when permission is withdrawn in the settings', async () => {
  const phone = await renderSignedInApp();
  await pressControl('Profile', 'tab');
  await pressControl('Messages', 'switch');
  expect(screen.queryByText('Notifications are off.')).toBeNull();
  await runAndSettle(() => [
    phone.state.setState({ notificationPermission: 'denied' }),
    phone.setForeground(true),
  ]);
  await pressControl('Open settings');
  expect(phone.device.system.openSettings).toHaveBeenCalled();
});

test.each([
  ['reminder', '12 Quay Street'],
  ['evaluation', 'How was the pace?'],
  ['message', 'Hello'],
])(
  'a notification of type %s tapped while the app is not running opens its screen',
  async (type, expectedText) => {
    const enrolment = buildEnrolment();
    const [evaluation, message] = [buildEvaluation(enrolment), buildMessage()];
    const phone = await renderSignedInApp({
      enrolments: [enrolment],
      evaluations: [evaluation],
      messages: [message],
    });
    const data = { type, runId: enrolment.runId, evaluationId: evaluation.id, messageId: message.id };
    phone.state.setState({ unhandledTap: { data, wasTapped: true } });
    await renderApp(phone);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("denying the permission on a second phone leaves the first phone's reminders on", async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] }, ({ account, state }) => {
    account.prefs.pushReminders = true;
    state.setState({ notificationPermission: 'willDeny' });
  });
  await pressControl('Turn on reminders');
  expect(screen.getByText('Notification access is off.')).toBeOnTheScreen();
  expect(phone.account.prefs.pushReminders).toBe(true);
});

test('an offer that a denial has blocked returns once the permission is granted in the settings', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] });
  phone.state.setState({ notificationPermission: 'willDeny' });
  await pressControl('Turn on reminders');
  expect(screen.queryByText('Turn on reminders')).toBeNull();
  phone.state.setState({ notificationPermission: 'granted' });
  await runAndSettle(() => phone.setForeground(true));
  await pressControl('Turn on reminders');
  expect(listTriggerTimes(phone)).toHaveLength(1);
});

test('reminders are offered to the next person who signs in on the phone', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] });
  await pressControl('No thanks');
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  phone.server.revoked.participant.accessStatus = 'active';
  phone.server.revoked.enrolments = [buildEnrolment()];
  await submitSignIn('revoked@example.com');
  expect(screen.getByText('Turn on reminders')).toBeOnTheScreen();
});

test('switching reminders on 14 hours before a course shows one reminder, at once', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment(buildInterval(14))] });
  await pressControl('Profile', 'tab');
  for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressControl('Course reminders', 'switch');
  await renderApp(phone);
  expect(phone.state.getState().shownNotifications).toMatchObject([{ title: 'Reminder: First Aid' }]);
});

test('the e-mail switch is saved without a notification permission or its banner', async () => {
  const phone = await renderSignedInApp();
  await pressControl('Profile', 'tab');
  await pressControl('Unread messages by e-mail', 'switch');
  expect(phone.account.prefs.emailMessages).toBe(false);
  await pressControl('Unread messages by e-mail', 'switch');
  expect([phone.account.prefs.emailMessages, phone.state.getState().notificationPermission]).toEqual([
    true,
    'willGrant',
  ]);
  expect(screen.queryByText('Notifications are off.')).toBeNull();
});
