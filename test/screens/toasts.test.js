import { screen } from '@testing-library/react-native';
import { createTestPhone, failRequest } from '../support/app/createTestPhone';
import {
  advanceTime,
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  setAirplaneMode,
  submitSignIn,
} from '../support/app/renderApp';
import { buildEnrolment } from '../support/records';

const queryToast = () => screen.queryByTestId('toast', { includeHiddenElements: true });

test('a toast goes with its screen, or after its time', async () => {
  await renderSignedInApp({ enrolments: [buildEnrolment()] });
  await pressControl(/^First Aid,/);
  await pressControl('Add to calendar');
  await advanceTime(4000);
  expect(queryToast()).toBeNull();
  await pressControl('Add to calendar');
  expect(queryToast()).toHaveTextContent(/Added to your calendar/);
  await pressControl('Documents');
  expect(queryToast()).toBeNull();
  await pressControl('Back');
  expect(queryToast()).toBeNull();
});

test('the toast of a failed refresh goes when the connection returns', async () => {
  const phone = await renderSignedInApp();
  await setAirplaneMode(phone, true);
  await pullToRefresh();
  expect(queryToast()).toHaveTextContent(/No connection/);
  await setAirplaneMode(phone, false);
  expect(queryToast()).toBeNull();
});

test('the toast of a failed sign-in goes with the next attempt', async () => {
  const phone = createTestPhone();
  await renderApp(phone);
  phone.interceptRequests(/login/, failRequest);
  await submitSignIn();
  expect(queryToast()).toHaveTextContent(/Something went wrong/);
  phone.interceptRequests();
  await submitSignIn('active@example.com', 'a wrong password');
  expect(screen.getByText('Incorrect e-mail or password.')).toBeOnTheScreen();
  expect(queryToast()).toBeNull();
});
