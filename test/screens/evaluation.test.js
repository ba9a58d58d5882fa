import { fireEvent, screen } from '@testing-library/react-native';
import { dropResponse } from '../support/app/createTestPhone';
import {
  getControl,
  pressControl,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
  typeText,
} from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';
import { buildEnrolment, buildEvaluation } from '../support/records';

const THANK_YOU_TEXT = 'Thank you, your answers were submitted.';

async function openAndRateEvaluation() {
  const enrolment = buildEnrolment({ status: 'completed' });
  const evaluation = buildEvaluation(enrolment, { closesAt: '2027-03-12T23:59:59.999Z' });
  const phone = await renderSignedInApp({ enrolments: [enrolment], evaluations: [evaluation] });
  await pressControl('How was First Aid?, Answer by 12 March');
  await pressControl('4', 'radio');
  return { phone, evaluation };
}

test('half-typed answers are there after the app is killed', async () => {
  const { phone } = await openAndRateEvaluation();
  await typeText('Any comments?', 'More ti');
  await renderApp(phone);
  await pressControl(/^How was First Aid/);
  expect(getControl('4', 'radio')).toBeChecked();
  expect(screen.getByLabelText('Any comments?')).toHaveDisplayValue('More ti');
  expect(screen.getByText('7 / 2,000')).toBeOnTheScreen();
});

test('a double tap on Submit sends one response', async () => {
  const { phone, evaluation } = await openAndRateEvaluation();
  const submitButton = getControl('Submit');
  await runAndSettle(() => [fireEvent.press(submitButton), fireEvent.press(submitButton)]);
  expect(phone.requests.filter((request) => request.endsWith('/response'))).toHaveLength(1);
  expect(evaluation.response.answers).toEqual({ useful: 4 });
  expect(screen.getByText(THANK_YOU_TEXT)).toBeOnTheScreen();
});

test('retrying after a lost 201 shows the thank-you text', async () => {
  const { phone } = await openAndRateEvaluation();
  phone.interceptRequests(/response$/, dropResponse);
  await pressControl('Submit');
  phone.interceptRequests();
  await pressControl('Retry');
  expect(screen.getByText(THANK_YOU_TEXT)).toBeOnTheScreen();
});

test('Submit is disabled offline, with a notice', async () => {
  const { phone } = await openAndRateEvaluation();
  await setAirplaneMode(phone, true);
  expect(getControl('Submit')).toBeDisabled();
  expect(screen.getByText(/Go online to submit/)).toBeOnTheScreen();
});

test('a submission after closesAt says that the evaluation has closed', async () => {
  const { evaluation } = await openAndRateEvaluation();
  evaluation.closesAt = formatHoursFromNow(-0.5);
  await pressControl('Submit');
  expect(screen.getByRole('heading', { name: 'This evaluation has closed.' })).toBeOnTheScreen();
});
