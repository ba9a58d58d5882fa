import { screen } from '@testing-library/react-native';
import {
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  runAndSettle,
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
