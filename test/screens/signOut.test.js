import { screen } from '@testing-library/react-native';
import { delayResponse } from '../support/app/createTestPhone';
import {
  advanceTime,
  getControl,
  pressControl,
  renderSignedInApp,
  runAndSettle,
} from '../support/app/renderApp';
import { buildDocument, buildEnrolment } from '../support/records';

function returnFromCamera({ device, setForeground }) {
  device.photos.getPendingPhoto.mockImplementationOnce(device.photos.pickPhoto);
  return runAndSettle(() => setForeground(true));
}

test.each([
  ['a marketing opt-out', () => pressControl('Marketing and offers', 'switch')],
  ['a photo', returnFromCamera],
])('signing out while %s is being sent warns until it has arrived', async (_, startChange) => {
  const phone = await renderSignedInApp({}, ({ account }) => (account.participant.marketingOptIn = true));
  await pressControl('Profile', 'tab');
  phone.interceptRequests(/^(PATCH|PUT)/, delayResponse);
  await startChange(phone);
  await pressControl('Sign out');
  expect(screen.getByText(/have not been sent yet/)).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText('All your changes have been sent.')).toBeOnTheScreen();
});

test('signing out with downloads asks first, and then removes them', async () => {
  const enrolment = buildEnrolment({ status: 'completed' });
  const phone = await renderSignedInApp({
    enrolments: [enrolment],
    documents: [buildDocument(enrolment, { kind: 'certificate' })],
  });
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  expect(screen.getByText(/^Your downloads will be removed/)).toBeOnTheScreen();
  expect(phone.device.files.contentsByPath.size).toBe(1);
  await pressControl('Sign out anyway');
  expect(getControl('Sign in')).toBeOnTheScreen();
  expect(phone.device.files.contentsByPath.size).toBe(0);
});
