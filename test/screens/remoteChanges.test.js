import { screen } from '@testing-library/react-native';
import { dropResponse } from '../support/app/createTestPhone';
import { pressControl, renderApp, renderSignedInApp, runAndSettle, typeText } from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';
import { buildEnrolment, buildEvaluation, buildMessage } from '../support/records';

const emitSyncRequired = ({ sockets }) =>
  runAndSettle(() => sockets.at(-1).onmessage({ data: '{"type":"sync.required"}' }));

async function typeEvaluation() {
  const enrolment = buildEnrolment({ status: 'completed' });
  const phone = await renderSignedInApp({
    enrolments: [enrolment],
    evaluations: [buildEvaluation(enrolment)],
  });
  await pressControl(/^How was First Aid/);
  await pressControl('4', 'radio');
  await typeText('Any comments?', 'More time');
  return phone;
}

test('a message that is deleted while it is open goes at once', async () => {
  const phone = await renderSignedInApp({ messages: [buildMessage({ body: 'Meant for another class' })] });
  await pressControl(/^Messages/, 'tab');
  await pressControl(/^Welcome, unread/);
  phone.account.messages = [];
  await emitSyncRequired(phone);
  expect(screen.queryByText('Meant for another class')).toBeNull();
  expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
});

test.each([
  ['has closed', () => ({ closesAt: formatHoursFromNow(-0.5) })],
  ['was answered on another phone', () => ({ response: { id: 'other', answers: { useful: 2 } } })],
])('signing out warns of the text typed for an evaluation that %s', async (_, buildChange) => {
  const phone = await typeEvaluation();
  Object.assign(phone.account.evaluations[0], buildChange());
  await renderApp(phone);
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  expect(screen.getByText(/have not been sent yet/)).toBeOnTheScreen();
});

test('text whose submission lost its response is not called unsent when the evaluation is withdrawn', async () => {
  const phone = await typeEvaluation();
  phone.interceptRequests(/response$/, dropResponse);
  await pressControl('Submit');
  await emitSyncRequired(phone);
  expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
  expect(screen.queryByTestId('toast')).toBeNull();
  phone.account.evaluations = [];
  await renderApp(phone);
  expect(screen.queryByText('Your feedback was not sent')).toBeNull();
});

test('a chosen option of a withdrawn evaluation is not shown as unsent text', async () => {
  const phone = await typeEvaluation();
  await pressControl('Fast', 'radio');
  phone.account.evaluations = [];
  await emitSyncRequired(phone);
  expect(screen.getByText('More time')).toBeOnTheScreen();
  expect(screen.queryByText('Fast')).toBeNull();
});
