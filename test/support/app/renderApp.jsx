import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import App from '@/app/App';
import { FAKE_PASSWORD } from '../fakeServer';
import { createTestPhone } from './createTestPhone';

let launchCount = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T08:42:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Runs `action`, then lets `durationMs` of fake time pass, which completes the requests that it causes. */
export async function runAndSettle(action, durationMs = 400) {
  await act(async () => void action?.());
  // Each round commits the renders that the previous one caused.
  for (const stepMs of [durationMs, 10, 10]) await act(() => jest.advanceTimersByTimeAsync(stepMs));
  // The test renderer accepts a string outside <Text>, which is an error on a phone.
  expect(
    screen.root.findAll(
      ({ type, children }) => type === 'View' && children.some((child) => typeof child === 'string'),
    ).length,
  ).toBe(0);
}

export const advanceTime = (durationMs) => runAndSettle(undefined, durationMs);
export const getControl = (name, role = 'button') =>
  screen.getByRole(role === 'tab' && Platform.OS === 'ios' ? 'button' : role, { name });
export const pressControl = (name, role) => runAndSettle(() => fireEvent.press(getControl(name, role)));
export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const setAirplaneMode = (phone, isAirplaneMode) =>
  runAndSettle(() => phone.state.setState({ isAirplaneMode }));

export function pullToRefresh() {
  const list = screen.getByTestId('enrolment-list', { includeHiddenElements: true });
  return runAndSettle(list.props.refreshControl.props.onRefresh);
}

/** Starts the app on `phone`, killing it first if it is running. */
export async function renderApp(phone) {
  const app = <App key={++launchCount} services={phone.startServices()} />;
  if (screen.isDetached) render(app, { wrapper: View });
  else screen.rerender(app);
  await runAndSettle();
}

export async function submitSignIn(email = 'active@example.com', password = FAKE_PASSWORD) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}

/** Renders the app on a new phone, signed in to an account that has `data`. */
export async function renderSignedInApp(data, preparePhone) {
  const phone = createTestPhone(data);
  preparePhone?.(phone);
  await renderApp(phone);
  await submitSignIn();
  return phone;
}
