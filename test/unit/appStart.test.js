import { createTestPhone } from '../support/app/createTestPhone';
import { buildInterval } from '../support/instants';
import { buildEnrolment, buildMessage } from '../support/records';

const completeRequests = () => jest.advanceTimersByTimeAsync(100);
const listShownTitles = ({ state }) => state.getState().shownNotifications.map(({ title }) => title);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function signInWithNotifications(data) {
  const phone = createTestPhone(data);
  Object.assign(phone.account.prefs, { pushReminders: true, pushMessages: true });
  phone.state.setState({ notificationPermission: 'granted' });
  await phone.startAccount();
  await completeRequests();
  return phone;
}

test('the first start after version 1.0.0 does not repeat a reminder that has been shown', async () => {
  const phone = await signInWithNotifications({ enrolments: [buildEnrolment(buildInterval(14))] });
  phone.device.keyValueStore.entries.delete('courseday/account/notificationHistory#');
  const { sync } = await phone.startAccount();
  await completeRequests();
  phone.account.enrolments.push(buildEnrolment({ title: 'Welding', ...buildInterval(22) }));
  await sync.runSync();
  expect(listShownTitles(phone)).toEqual(['Reminder: First Aid', 'Reminder: Welding']);
});

test('background starts with full storage announce a message once, when it can be recorded', async () => {
  const phone = await signInWithNotifications();
  function runTask() {
    phone.startServices();
    return phone.device.backgroundTask.runTask();
  }
  phone.setForeground(false);
  phone.account.messages = [buildMessage({ title: 'Road closed' })];
  const writeSpy = jest
    .spyOn(phone.device.keyValueStore, 'multiSet')
    .mockRejectedValue(new Error('disk is full'));
  await runTask();
  await runTask();
  writeSpy.mockRestore();
  await runTask();
  expect(listShownTitles(phone)).toEqual(['Road closed']);
});

test('a start before the first unlock keeps the stored settings', async () => {
  const phone = await signInWithNotifications();
  const firstServices = phone.startServices();
  await completeRequests();
  await firstServices.settings.updateSettings({ themePreference: 'dark' });

  const readSpy = jest
    .spyOn(phone.device.keyValueStore, 'getItem')
    .mockRejectedValue(new Error('device is locked'));
  const { auth, settings } = phone.startServices();
  await completeRequests();
  readSpy.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);
  expect([auth.store.getState().status, settings.store.getState().themePreference]).toEqual([
    'signedIn',
    'dark',
  ]);
});

test('a photo that was picked before a sign-out is not uploaded for the next participant', async () => {
  const phone = createTestPhone();
  phone.device.photos.getPendingPhoto.mockImplementationOnce(phone.device.photos.pickPhoto);
  await phone.startAccount();
  await completeRequests();
  expect(phone.requests).not.toContain('PUT /me/avatar');
  expect(phone.device.files.deleteTemporaryFile).toHaveBeenCalledWith('file:///picked');
});
