import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';
import { buildInterval } from '../support/instants.js';
import { PROJECT_DIRECTORY } from '../support/processes.js';
import { extractPasswordToken } from '../support/startTestServer.js';

test('valid credentials open Home, with Upcoming sorted by start', async ({ app, server }) => {
  const { participant } = await server.insertEnrolment({ course: { title: 'Later' }, ...buildInterval(200) });
  await server.insertEnrolment({ participant, course: { title: 'Sooner' } });
  await server.insertEnrolment({ participant, course: { title: 'Past' }, ...buildInterval(-50) });
  await app.signIn(participant);
  await expect(app.getControl(/, Confirmed$/)).toHaveText([/Sooner/, /Later/]);
});

test('a participant without enrolments sees the empty message, which links to Explore', async ({
  app,
  server,
}) => {
  await app.signIn(await server.insertParticipant());
  await expect(app.getText('You have no upcoming courses')).toBeVisible();
  await app.pressControl('Explore courses');
  await expect(app.getControl('Search courses', 'textbox')).toBeVisible();
});

test('revoked access clears the data and shows Sign-in with the revoked message', async ({ app, server }) => {
  const enrolment = await server.insertEnrolment({ status: 'completed' });
  await server.insertCertificate(enrolment);
  const readDeviceData = () =>
    app.page.evaluate(async () =>
      JSON.stringify([localStorage, await window.standIns.device.files.listFiles(['account'])]),
    );
  await app.signIn(enrolment.participant);
  await expect.poll(readDeviceData).toMatch(/First Aid.*Certificate\.pdf/);

  await server.runAdmin('revoke', enrolment.participant.email);
  await expect(app.getText('Your access has been withdrawn.')).toBeVisible();
  await expect.poll(readDeviceData).not.toMatch(/First Aid|Certificate|accessToken/);
});

test('an imported participant follows the invitation, signs in and sees the course, also offline', async ({
  app,
  server,
  context,
}) => {
  await server.runAdmin('import', `${PROJECT_DIRECTORY}/docs/examples`);
  const credentials = { email: 'tom.reed@example.com', password: 'chosen in the form' };
  const [invitation] = await server.listEmails(credentials.email);

  const passwordPage = await context.newPage();
  await passwordPage.goto(`${server.url}/auth/reset?token=${extractPasswordToken(invitation)}`);
  await passwordPage.getByLabel('New password').fill(credentials.password);
  await passwordPage.getByLabel('Show what I type').check();
  await expect(passwordPage.getByLabel('New password')).toHaveAttribute('type', 'text');
  await passwordPage.getByRole('button', { name: 'Save password' }).click();
  await expect(passwordPage.getByRole('heading')).toHaveText('Your password is saved');

  await app.signIn(credentials);
  await expect(app.getControl(/^Forklift Operator, 15–16 May/)).toBeVisible();
  await app.setPhoneState({ isAirplaneMode: true });
  await app.page.reload();
  await expect(app.getText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await app.pressControl(/^Forklift Operator,/);
  await expect(app.getText('08:30–16:00 · Yard')).toBeVisible();
});

test('marketing stays on across sign-out and sign-in', async ({ app, server }) => {
  const participant = await server.insertParticipant();
  await app.signIn(participant);
  await app.pressControl('Profile', 'tab');
  await app.pressControl('Marketing and offers', 'switch');
  await expect.poll(async () => (await participant.api.get('/me')).body.marketingOptIn).toBe(true);
  // Until the app has the response, Sign out would ask about an unsent change.
  await app.runBackgroundTask();
  await app.pressControl('Sign out');
  await app.signIn(participant);
  await app.pressControl('Profile', 'tab');
  await expect(app.getControl('Marketing and offers', 'switch')).toBeChecked();
});
