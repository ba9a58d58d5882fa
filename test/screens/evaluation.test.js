import { fireEvent, screen } from '@testing-library/react-native';
import { dropResponse, failRequest } from '../support/app/createTestPhone';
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
import { TEST_QUESTIONS } from '../support/testQuestions';

const THANK_YOU_TEXT = 'Thank you, your answers were submitted.';

async function openEvaluation(fields) {
  const enrolment = buildEnrolment({ status: 'completed' });
  const evaluation = buildEvaluation(enrolment, { closesAt: '2027-03-12T23:59:59.999Z', ...fields });
  const phone = await renderSignedInApp({ enrolments: [enrolment], evaluations: [evaluation] });
  await pressControl('How was First Aid?, Answer by 12 March');
  return { phone, evaluation };
}

async function openAndRateEvaluation() {
  const fixtures = await openEvaluation();
  await pressControl('4', 'radio');
  return fixtures;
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

test('text typed before an evaluation closes can be e-mailed, also after a restart', async () => {
  const { phone, evaluation } = await openAndRateEvaluation();
  await typeText('Any comments?', 'More time & space');
  evaluation.closesAt = formatHoursFromNow(-0.5);
  await pressControl('Submit');
  expect(screen.getByText('More time & space')).toBeOnTheScreen();

  await renderApp(phone);
  await pressControl(/^Your feedback was not sent/);
  await pressControl('Send by e-mail');
  const { pathname, searchParams } = new URL(phone.device.system.openUrl.mock.lastCall[0]);
  expect([pathname, searchParams.get('subject'), searchParams.get('body').split(/\r?\n/)]).toEqual([
    'office@example.com',
    'Feedback on First Aid',
    ['Any comments?', 'More time & space'],
  ]);

  await pressControl('Delete text');
  await pressControl('Delete');
  await renderApp(phone);
  expect(screen.queryByText('Your feedback was not sent')).toBeNull();
});

test('text typed for a withdrawn evaluation stays reachable', async () => {
  const { phone } = await openAndRateEvaluation();
  await typeText('Any comments?', 'More time');
  phone.account.evaluations = [];
  await pressControl('Submit');
  expect(screen.getByText('More time')).toBeOnTheScreen();
  expect(getControl('Send by e-mail')).toBeEnabled();
});

test('a form that changed since it was loaded says so, and keeps the text of a removed question', async () => {
  const { phone, evaluation } = await openAndRateEvaluation();
  await typeText('Any comments?', 'More time');
  evaluation.questions = evaluation.questions.filter(({ id }) => id !== 'comment');
  phone.interceptRequests(/response$/, async () =>
    Response.json({ code: 'validation_failed' }, { status: 400 }),
  );
  await pressControl('Submit');
  expect(
    screen.getByText('The questions have changed. Check your answers and submit again.'),
  ).toBeOnTheScreen();

  phone.interceptRequests();
  await pressControl('Submit');
  expect(evaluation.response.answers).toEqual({ useful: 4 });
  expect(screen.getByText('More time')).toBeOnTheScreen();
});

test('edits after a submission that was stored but answered with an error are kept as unsent', async () => {
  const { phone, evaluation } = await openAndRateEvaluation();
  phone.interceptRequests(/response$/, (forwardRequest) => forwardRequest().then(failRequest));
  await pressControl('Submit');
  phone.interceptRequests();
  await typeText('Any comments?', 'One more thing');
  await pressControl('Submit');

  expect(evaluation.response.answers).toEqual({ useful: 4 });
  expect(screen.getByText('You had already answered. Your later changes were not sent.')).toBeOnTheScreen();
  expect(screen.getByText('One more thing')).toBeOnTheScreen();
});

test('the form names the first unanswered required question, the ends of a scale and the deadline', async () => {
  const [rating] = TEST_QUESTIONS;
  const labelledRating = { ...rating, id: 'venue', lowLabel: 'Poor', highLabel: 'Excellent' };
  await openEvaluation({ questions: [rating, labelledRating] });
  await runAndSettle(() => fireEvent.press(screen.getAllByRole('radio', { name: '4' })[0]));
  for (const expectedText of [
    'Question 2 needs an answer.',
    '1 = Lowest',
    '5 = Highest',
    '1 = Poor',
    '5 = Excellent',
    'Answer by 12 March',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
  expect(screen.getByText('Your course provider sees the answers without names.')).toBeOnTheScreen();
});

test('the form says when the group is too small to hide who answered', async () => {
  await openEvaluation({ isSmallGroup: true });
  expect(screen.getByText(/This group is so small that they may be able to tell/)).toBeOnTheScreen();
});

test('two evaluations of one run have distinct names', async () => {
  const enrolment = buildEnrolment({ status: 'attending' });
  const evaluations = [buildEvaluation(enrolment, { title: 'Theory day' }), buildEvaluation(enrolment)];
  await renderSignedInApp({ enrolments: [enrolment], evaluations });
  expect(getControl(/^How was First Aid\?, Theory day/)).toBeOnTheScreen();
  await pressControl(/^First Aid.*Attending$/);
  expect(getControl('Theory day')).toBeOnTheScreen();
  await pressControl('Evaluation 2');
  expect(screen.getByText('First Aid · Evaluation 2')).toBeOnTheScreen();
});
