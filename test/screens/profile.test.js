import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal, Platform } from 'react-native';
import IconTile from '@/components/IconTile';
import { failRequest, stallRequest } from '../support/app/createTestPhone';
import {
  advanceTime,
  getControl,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
} from '../support/app/renderApp';

const OVERSIZED_PHOTO = new Blob([new Uint8Array(2 ** 20 + 1)]);
const queryPhotoUri = () =>
  screen.queryByTestId('profile-photo', { includeHiddenElements: true })?.props.source.uri;

async function openProfile() {
  const phone = await renderSignedInApp();
  await pressControl('Profile', 'tab');
  return phone;
}

async function pressPhotoAction(label) {
  await pressControl('Change photo');
  await pressControl(label);
  // Only iOS reports that a modal has finished closing.
  if (Platform.OS === 'ios') await runAndSettle(screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss);
}

test('a replaced photo shows at once, and removing it asks first', async () => {
  const phone = await openProfile();
  for (const label of ['Choose from gallery', 'Take a photo']) {
    await pressPhotoAction(label);
    expect(queryPhotoUri()).toContain(phone.account.participant.avatarUrl.split('/').pop());
  }
  await pressPhotoAction('Remove photo');
  await pressControl('Cancel');
  expect(phone.requests).not.toContain('DELETE /me/avatar');
  await pressPhotoAction('Remove photo');
  await pressControl('Remove');
  expect(screen.getByText('AE')).toBeOnTheScreen();
  expect(phone.device.files.contentsByPath.size).toBe(0);
});

test('the quality is lowered until the photo is within 1 MB', async () => {
  const { device } = await openProfile();
  device.files.openTemporaryFile.mockResolvedValueOnce(OVERSIZED_PHOTO);
  await pressPhotoAction('Choose from gallery');
  expect(device.photos.savePhoto.mock.calls.map(([, { quality }]) => quality)).toEqual([0.85, 0.6]);
  expect(queryPhotoUri()).toBeDefined();
  expect(device.files.deleteTemporaryFile).toHaveBeenCalledTimes(3);
});

test('a PNG keeps its transparency, and is made smaller until it is within 1 MB', async () => {
  const { device } = await openProfile();
  device.photos.pickPhoto.mockResolvedValue({ uri: 'file:///logo', mimeType: 'image/png' });
  device.files.openTemporaryFile.mockResolvedValueOnce(OVERSIZED_PHOTO);
  await pressPhotoAction('Choose from gallery');
  expect(device.photos.savePhoto.mock.calls.map(([, encoding]) => encoding)).toMatchObject([
    { format: 'png', maxSidePixels: 1024 },
    { format: 'png', maxSidePixels: 720 },
  ]);
  expect(queryPhotoUri()).toBeDefined();
});

test('Retry after a failed upload sends the same photo without opening the camera', async () => {
  const phone = await openProfile();
  const { files, photos } = phone.device;
  phone.interceptRequests(/^PUT \/me\/avatar/, failRequest);
  await pressPhotoAction('Take a photo');
  await pressControl('Retry');
  expect(files.deleteTemporaryFile.mock.calls).toEqual([['file:///picked']]);
  phone.interceptRequests();
  await pressControl('Retry');
  expect(queryPhotoUri()).toBeDefined();
  expect(photos.pickPhoto).toHaveBeenCalledTimes(1);
  expect(files.deleteTemporaryFile).toHaveBeenLastCalledWith('file:///compressed');
});

test.each([
  [
    'That photo is too large. Choose a smaller one.',
    ({ files }) => files.openTemporaryFile.mockResolvedValue(OVERSIZED_PHOTO),
  ],
  [
    'That file cannot be used. Choose a JPEG or PNG photo.',
    ({ photos }) => photos.pickPhoto.mockResolvedValue({ mimeType: 'image/gif' }),
  ],
  ['Camera access is off.', ({ photos }) => photos.requestCameraPermission.mockResolvedValue(false)],
])('"%s" is shown and nothing is uploaded', async (expectedText, prepareDevice) => {
  const phone = await openProfile();
  prepareDevice(phone.device);
  await pressPhotoAction('Take a photo');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(phone.account.participant.avatarUrl).toBeNull();
});

test('offline, the photo still shows and changing it is disabled with a notice', async () => {
  const phone = await openProfile();
  await pressPhotoAction('Take a photo');
  await setAirplaneMode(phone, true);
  await renderApp(phone);
  await pressControl('Profile', 'tab');
  expect(queryPhotoUri()).toBeDefined();
  await pressControl('Change photo');
  expect(getControl('Take a photo')).toBeDisabled();
  expect(screen.getByText('Go online to change your photo.')).toBeOnTheScreen();
});

test("Android's back button closes a dialog", async () => {
  await openProfile();
  await pressControl('Change photo');
  await runAndSettle(() => fireEvent(screen.getByText('Profile photo'), 'requestClose'));
  expect(screen.queryByText('Profile photo')).toBeNull();
});

test('a switch that cannot be saved reverts and says so', async () => {
  const phone = await openProfile();
  phone.interceptRequests(/^PATCH/, stallRequest);
  await pressControl('Marketing and offers', 'switch');
  expect(getControl('Marketing and offers', 'switch')).toBeChecked();
  await advanceTime(10_000);
  expect(getControl('Marketing and offers', 'switch')).not.toBeChecked();
  expect(screen.getByText('Your choice could not be saved.')).toBeOnTheScreen();
});

test('the chosen appearance outlasts a sign-out and a restart', async () => {
  const phone = await openProfile();
  await pressControl('Dark', 'radio');
  await pressControl('Sign out');
  await renderApp(phone);
  expect(screen.getByText('Courseday')).toHaveStyle({ color: '#F3F6FB' });
});

test('a row leaves out its icon only when large text needs the width', async () => {
  await openProfile();
  const initialWindow = Dimensions.get('window');
  const setWindow = (fields) =>
    runAndSettle(() => Dimensions.set({ window: { ...initialWindow, ...fields } }));
  const listIcons = () => within(getControl('Course reminders', 'switch')).UNSAFE_queryAllByType(IconTile);
  await setWindow({ width: 320, fontScale: 1 });
  expect(listIcons()).toHaveLength(1);
  await setWindow({ width: 320, fontScale: 2 });
  expect(listIcons()).toHaveLength(0);
  await setWindow(initialWindow);
});
