import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import * as scheduleText from '@/utils/scheduleText';
import { failRequest } from '../support/app/createTestPhone';
import {
  advanceTime,
  getControl,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
} from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';
import { buildCourse, buildEnrolment, buildMessage } from '../support/records';

const getTabLabel = () => getControl(/^Messages/, 'tab').props.accessibilityLabel;
const emitEvent = ({ sockets }, event) =>
  runAndSettle(() => sockets.at(-1).onmessage({ data: JSON.stringify(event) }));

// The list renders only its first rows.
function openListedMessage(index) {
  const { data, renderItem } = screen
    .UNSAFE_getAllByType(FlatList)
    .find(({ props }) => props.testID === 'message-list').props;
  return runAndSettle(() => renderItem({ item: data[index] }).props.onOpen(data[index].id));
}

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

test('events update the badge once', async () => {
  const phone = await openInbox();
  expect(screen.getByText('No messages.')).toBeOnTheScreen();
  const message = buildMessage();
  await emitEvent(phone, { type: 'message.new', message });
  await emitEvent(phone, { type: 'message.new', message });
  expect(getTabLabel()).toBe('Messages, 1 unread');
  expect(getControl(/^Welcome, unread/)).toBeOnTheScreen();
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
  expect(rowRenderSpy.mock.calls.map(([, sentAt]) => sentAt)).toEqual([message.sentAt]);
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
  const socket = { close() {} };
  const phone = await renderSignedInApp({}, ({ device }) => (device.network.openSocket = () => socket));
  await advanceTime(3000);
  phone.account.messages = [buildMessage()];
  await runAndSettle(socket.onopen);
  expect(getTabLabel()).toBe('Messages, 1 unread');
});

test('a failed page is requested again only by Retry', async () => {
  const phone = await openInbox({ messages: Array.from({ length: 260 }, () => buildMessage()) });
  const reachListEnd = () => runAndSettle(screen.getByTestId('message-list').props.onEndReached);
  phone.interceptRequests(/cursor=200/, failRequest);
  await reachListEnd();
  await reachListEnd();
  expect(phone.requests.filter((request) => request.endsWith('cursor=200'))).toHaveLength(1);
  phone.interceptRequests();
  await pressControl('Retry');
  expect(screen.getByTestId('message-list').props.data).toHaveLength(260);
});

test('the older messages stay listed, without a gap, when a message arrives and one is opened', async () => {
  const messages = Array.from({ length: 500 }, (_, index) =>
    buildMessage({ title: `Message ${index + 1}`, sentAt: formatHoursFromNow(-index - 1) }),
  );
  const phone = await openInbox({ messages });
  const getList = () => screen.getByTestId('message-list');
  await runAndSettle(getList().props.onEndReached);
  await runAndSettle(getList().props.onEndReached);

  messages.unshift(buildMessage());
  await emitEvent(phone, { type: 'message.new', message: messages[0] });
  await emitEvent(phone, { type: 'sync.required' });
  await openListedMessage(420);
  await pressControl('Back');
  expect(getList().props.data.map(({ id }) => id)).toEqual(messages.map(({ id }) => id));
  expect(getList().props.data[420]).toMatchObject({ title: 'Message 420', readAt: expect.any(String) });
  expect(getTabLabel()).toBe('Messages, 500 unread');
});

test('reading a message beyond the synced page offline lowers the badge once', async () => {
  const phone = await openInbox({ messages: Array.from({ length: 260 }, () => buildMessage()) });
  await runAndSettle(screen.getByTestId('message-list').props.onEndReached);
  await setAirplaneMode(phone, true);
  for (let openCount = 0; openCount < 2; openCount += 1) {
    await openListedMessage(230);
    await pressControl('Back');
    expect([getTabLabel(), phone.state.getState().badgeCount]).toEqual(['Messages, 259 unread', 259]);
  }
  await setAirplaneMode(phone, false);
  expect([getTabLabel(), phone.account.messages[230].readAt]).toEqual([
    'Messages, 259 unread',
    expect.any(String),
  ]);
});

test('Mark all read succeeds after the newest message was deleted, and leaves an unseen one unread', async () => {
  const phone = await openInbox({ messages: [buildMessage(), buildMessage()] });
  phone.account.messages[0] = buildMessage({ title: 'Unseen' });
  await pressControl('Mark all read');
  expect(phone.account.messages.map(({ readAt }) => readAt)).toEqual([null, expect.any(String)]);
  expect(getTabLabel()).toBe('Messages, 1 unread');
});

test('the read of a deleted message is sent once', async () => {
  const phone = await openInbox({ messages: [buildMessage()] });
  phone.account.messages = [];
  await pressControl(/^Welcome, unread/);
  expect(phone.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(1);
});

test('a corrected message is unread again and marked as edited', async () => {
  const message = buildMessage({ readAt: formatHoursFromNow(0) });
  const phone = await openInbox({ messages: [message] });
  Object.assign(message, { body: 'Corrected', editedAt: '2027-03-01T08:40:00.000Z', readAt: null });
  await emitEvent(phone, { type: 'sync.required' });
  expect(screen.getByText('Edited')).toBeOnTheScreen();
  await pressControl(/^Welcome, unread, edited/);
  expect(screen.getByText('Edited · Monday 1 March, 08:40')).toBeOnTheScreen();
  expect(message.readAt).not.toBeNull();
});

test('a message that is corrected while the app shows it in the background stays unread', async () => {
  const message = buildMessage();
  const phone = await openInbox({ messages: [message] });
  await pressControl(/^Welcome, unread/);
  await runAndSettle(() => phone.setForeground(false));
  Object.assign(message, { editedAt: formatHoursFromNow(0), readAt: null });
  await runAndSettle(phone.device.backgroundTask.runTask);
  expect([message.readAt, phone.state.getState().badgeCount]).toEqual([null, 1]);
  await runAndSettle(() => phone.setForeground(true));
  expect(message.readAt).not.toBeNull();
});

test('a notice about a course without a run links to the catalogue', async () => {
  const course = buildCourse({ description: 'Arc and gas welding.' });
  const phone = await openInbox({
    messages: [buildMessage({ catalogueCourseId: course.id })],
    wishlist: [{ courseId: course.id, course }],
  });
  phone.server.courses = [course];
  await pressControl(/^Welcome,/);
  await pressControl('About this course');
  expect(screen.getByText('Arc and gas welding.')).toBeOnTheScreen();
});
