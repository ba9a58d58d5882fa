import { screen } from '@testing-library/react-native';
import * as scheduleText from '@/utils/scheduleText';
import { delayResponse, failRequest } from '../support/app/createTestPhone';
import {
  getControl,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
} from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';
import { buildEnrolment, buildMessage } from '../support/records';

const getTabLabel = () => getControl(/^Messages/, 'tab').props.accessibilityLabel;
const emitEvent = ({ sockets }, event) =>
  runAndSettle(() => sockets.at(-1).onmessage({ data: JSON.stringify(event) }));

async function openInbox(data) {
  const phone = await renderSignedInApp(data);
  await pressControl(/^Messages/, 'tab');
  return phone;
}

test('a message read offline stays read across a restart and reaches the server later', async () => {
  const phone = await openInbox({ messages: [buildMessage({ body: 'See example.com/map.' })] });
  expect(screen.getByText('Welcome')).toHaveStyle({ fontWeight: '700' });
  await setAirplaneMode(phone, true);
  await pressControl(/^Welcome, unread/);
  await pressControl('example.com/map', 'link');
  expect(phone.device.system.openUrl).toHaveBeenCalledWith('https://example.com/map');

  await renderApp(phone);
  expect([getTabLabel(), phone.account.messages[0].readAt]).toEqual(['Messages', null]);
  await setAirplaneMode(phone, false);
  expect([getTabLabel(), phone.account.messages[0].readAt]).toEqual(['Messages', expect.any(String)]);
});

test("a message links to its course, whose Messages action lists only that course's", async () => {
  const enrolment = buildEnrolment();
  await openInbox({
    enrolments: [enrolment],
    messages: [buildMessage({ title: 'General' }), buildMessage({ runId: enrolment.runId })],
  });
  await pressControl(/^Welcome,/);
  await pressControl('First Aid, Open course');
  await pressControl('Messages');
  expect(screen.getByText('Welcome')).toHaveStyle({ fontWeight: '400' });
  expect(screen.queryByText('General')).toBeNull();
});

test('events update the badge once, and a message about a course refreshes that course', async () => {
  const phone = await openInbox();
  expect(screen.getByText('No messages.')).toBeOnTheScreen();
  phone.account.enrolments = [buildEnrolment()];
  const message = buildMessage({ runId: phone.account.enrolments[0].runId });
  await emitEvent(phone, { type: 'message.new', message });
  await emitEvent(phone, { type: 'message.new', message });
  expect(getTabLabel()).toBe('Messages, 1 unread');
  expect(getControl(/^Welcome, unread, First Aid/)).toBeOnTheScreen();
  await emitEvent(phone, { type: 'message.read', messageId: message.id, unreadCount: 0 });
  expect(getTabLabel()).toBe('Messages');
});

test('a new message renders only its own row', async () => {
  const phone = await openInbox({
    messages: [-1, -2, -3].map((hour) => buildMessage({ sentAt: formatHoursFromNow(hour) })),
  });
  const rowRenderSpy = jest.spyOn(scheduleText, 'formatRecentTime');
  const message = buildMessage();
  await emitEvent(phone, { type: 'message.new', message });
  expect(rowRenderSpy.mock.calls.map(([sentAt]) => sentAt)).toEqual([message.sentAt]);
});

test('older messages load at the end of the list, and Mark all read covers them', async () => {
  await openInbox({ messages: Array.from({ length: 260 }, () => buildMessage()) });
  const getList = () => screen.getByTestId('message-list');
  expect([getList().props.data.length, getTabLabel()]).toEqual([200, 'Messages, 260 unread']);
  await runAndSettle(getList().props.onEndReached);
  await runAndSettle(getList().props.onEndReached);
  await pressControl('Mark all read');
  expect([getList().props.data.filter((message) => message.readAt).length, getTabLabel()]).toEqual([
    260,
    'Messages',
  ]);
});

test('a message that arrives between the first request and the opening of the socket is not missed', async () => {
  const phone = await renderSignedInApp({}, ({ interceptRequests }) =>
    interceptRequests(/messages/, delayResponse),
  );
  phone.account.messages = [buildMessage()];
  await runAndSettle(phone.sockets[0].onopen, 7000);
  expect(getTabLabel()).toBe('Messages, 1 unread');
});

test('a failed page is requested again only by Retry', async () => {
  const phone = await openInbox({ messages: Array.from({ length: 260 }, () => buildMessage()) });
  const reachListEnd = () => runAndSettle(screen.getByTestId('message-list').props.onEndReached);
  await reachListEnd();
  phone.interceptRequests(/cursor=250/, failRequest);
  await reachListEnd();
  await reachListEnd();
  expect(phone.requests.filter((request) => request.endsWith('cursor=250'))).toHaveLength(1);
  phone.interceptRequests();
  await pressControl('Retry');
  expect(screen.getByTestId('message-list').props.data).toHaveLength(260);
});
