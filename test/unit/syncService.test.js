import { createTestPhone, dropRequest } from '../support/app/createTestPhone';
import { buildCourse, buildDocument, buildEnrolment, buildMessage } from '../support/records';

const completeRequests = () => jest.advanceTimersByTimeAsync(100);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function startSyncedAccount(preparePhone) {
  const enrolment = buildEnrolment();
  const phone = createTestPhone({
    enrolments: [enrolment],
    documents: [buildDocument(enrolment)],
    messages: [buildMessage()],
  });
  preparePhone?.(phone);
  const account = await phone.startAccount();
  await completeRequests();
  return { phone, account, enrolment, takeRequests: () => phone.requests.splice(0) };
}

test('the first sync after sign-in fetches each resource once, without waiting for the versions', async () => {
  const { takeRequests } = await startSyncedAccount();
  expect(takeRequests().slice(1, 9).sort()).toEqual([
    'GET /documents',
    'GET /evaluations',
    'GET /me',
    'GET /me/enrolments',
    'GET /me/prefs',
    'GET /messages?limit=200',
    'GET /provider',
    'GET /wishlist',
  ]);
});

test('with nothing changed, a start or foreground makes one request, and one more for an old token', async () => {
  const { phone, account, takeRequests } = await startSyncedAccount(({ server, state }) => {
    server.provider.remotePushEnabled = true;
    state.setState({ notificationPermission: 'granted' });
  });
  await account.sync.runSync();
  takeRequests();
  await phone.startAccount();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(takeRequests()).toEqual(['GET /me/versions']);

  phone.setForeground(false);
  await jest.advanceTimersByTimeAsync(3_600_000);
  phone.server.expireAccessTokens();
  phone.setForeground(true);
  await completeRequests();
  expect(takeRequests()).toEqual(['POST /auth/refresh', 'GET /me/versions']);
});

test('sync.required fetches only the resources that have changed', async () => {
  const { phone, account, takeRequests } = await startSyncedAccount();
  const course = buildCourse();
  Object.assign(phone.account, { documents: [], wishlist: [{ courseId: course.id, course }] });
  takeRequests();
  phone.sockets.at(-1).onmessage({ data: '{"type":"sync.required"}' });
  await completeRequests();
  expect(takeRequests()).toEqual(['GET /me/versions', 'GET /documents', 'GET /wishlist']);
  expect(['documents', 'wishlist'].map((name) => account.cache.getResource(name).items.length)).toEqual([
    0, 1,
  ]);
});

test('a change that is made while the phone switches networks is fetched', async () => {
  const listeners = [];
  const { account, enrolment } = await startSyncedAccount(({ device }) => {
    device.network.subscribe = (listener) => listeners.push(listener) && jest.fn();
  });
  enrolment.run.room = '9';
  listeners.forEach((listener) => listener());
  await completeRequests();
  expect(account.cache.getResource('enrolments').items[0].run.room).toBe('9');
});

test('the foreground syncs after a second when the socket neither opens nor fails', async () => {
  const { phone, takeRequests } = await startSyncedAccount();
  phone.device.network.openSocket = () => ({ close() {} });
  takeRequests();
  phone.setForeground(true);
  await jest.advanceTimersByTimeAsync(1100);
  expect(takeRequests()).toEqual(['GET /me/versions']);
});

test.each([
  [0, 500],
  [0.9, 9950],
])(
  'after a restart of the server, the random number %d delays the reconnect by %i ms',
  async (randomNumber, expectedDelayMs) => {
    const { phone, takeRequests } = await startSyncedAccount();
    takeRequests();
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(randomNumber);
    phone.sockets[0].onclose({ code: 1012 });
    randomSpy.mockRestore();
    await jest.advanceTimersByTimeAsync(expectedDelayMs - 10);
    expect([phone.sockets.length, takeRequests()]).toEqual([1, []]);
    await completeRequests();
    expect([phone.sockets.length, takeRequests()]).toEqual([2, ['GET /me/versions']]);
  },
);

test('a long-lived socket that drops without a close code is treated as a restart', async () => {
  const { phone } = await startSyncedAccount();
  await jest.advanceTimersByTimeAsync(60_000);
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  phone.sockets[0].onclose({ code: 1006 });
  randomSpy.mockRestore();
  await jest.advanceTimersByTimeAsync(5700);
  expect(phone.sockets).toHaveLength(1);
  await completeRequests();
  expect(phone.sockets).toHaveLength(2);
});

test('a change that cannot be sent does not keep a sync from fetching', async () => {
  const { phone, account, enrolment } = await startSyncedAccount();
  phone.interceptRequests(/^PUT/, dropRequest);
  await account.inbox.markMessageRead(phone.account.messages[0].id);
  enrolment.status = 'cancelled';
  await account.sync.runSync();
  expect(account.cache.getResource('enrolments').items[0].status).toBe('cancelled');
});

test('a resource that version 1.0.0 stored is migrated offline, and fetched at the next sync', async () => {
  const { phone, takeRequests } = await startSyncedAccount();
  const data = { pushReminders: true, pushMessages: false, pushEvaluations: false, deviceTokens: [] };
  phone.device.keyValueStore.entries.set(
    'courseday/account/cache/prefs#0',
    JSON.stringify({ version: 1, data }),
  );
  phone.state.setState({ isAirplaneMode: true });
  const account = await phone.startAccount();
  expect(account.cache.getResource('prefs')).toEqual({ ...data, emailMessages: true });
  takeRequests();
  phone.state.setState({ isAirplaneMode: false });
  await completeRequests();
  expect(takeRequests()).toContain('GET /me/prefs');
});
