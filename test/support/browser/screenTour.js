import { loadSampleData } from '../../../dev/sampleData/loadSampleData.js';
import { TEST_ACCOUNTS } from '../../../dev/testAccounts.js';
import { extractPasswordToken } from '../startTestServer.js';

const selectTab = (name) => [name, 'tab'];

// Each screen name is followed by the controls that lead to it from the previous screen.
const SIGNED_OUT_TOUR = [
  ['sign-in errors', 'Sign in'],
  ['forgot password', 'Forgot password?'],
  ['help', 'Back', 'Need help?'],
  ['sign-in', 'Back'],
];

const SIGNED_IN_TOUR = [
  ['course', /^First Aid.*Confirmed$/],
  ['course messages', 'Messages'],
  ['upcoming', 'Back', 'Back'],
  ['history', selectTab('History')],
  ['documents', /^Fire Safety/, 'Documents'],
  ['evaluation', 'Back', 'Evaluation', ['4', 'radio']],
  ['submitted answers', 'Back', 'Back', /^Working at Height/, 'Your answers'],
  ['explore', 'Back', 'Back', selectTab('Explore'), /^Save First Aid at Work/],
  ['filter dialog', 'Category'],
  ['catalogue course', ['Safety', 'radio'], /^First Aid at Work/],
  ['wishlist', 'Back', 'Wishlist'],
  ['empty wishlist with toast', /^Remove First Aid/],
  ['message', 'Undo', 'Back', selectTab(/^Messages/), /^Welcome/],
  ['messages', 'Back'],
  ['profile', selectTab('Profile'), ['Course reminders', 'switch']],
  ['photo dialog', 'Change photo'],
  ['certificates', 'Cancel', 'Certificates'],
  ['privacy', 'Back', 'Privacy'],
  ['sign-out dialog', 'Back', 'Sign out'],
];

const OFFLINE_TOUR = [['offline', 'Cancel', selectTab('Explore'), 'Location', ['Leeds', 'radio']]];

async function visitServerPages({ page }, server, inspectScreen) {
  const { email } = TEST_ACCOUNTS.empty;
  await server.runAdmin('invite', email);
  const [invitation] = await server.listEmails(email);
  const passwordUrl = `${server.url}/auth/reset?token=${extractPasswordToken(invitation)}`;

  for (const [pageName, fieldValue] of [
    ['password page', 'a new password'],
    ['expired link page', email],
  ]) {
    await page.goto(passwordUrl);
    await inspectScreen(pageName);
    await page.getByRole('textbox').fill(fieldValue);
    await page.getByRole('button').click();
    await inspectScreen(`${pageName}, submitted`);
  }
  await page.setContent(invitation.html);
  await inspectScreen('invitation e-mail');
}

/** Loads the sample data and calls `inspectScreen(name)` on every screen. `titleSuffix` lengthens each title. */
export async function visitEveryScreen({ app, server, titleSuffix = '' }, inspectScreen) {
  await loadSampleData(server.dependencies);
  for (const [table, column] of [
    ['course', 'title'],
    ['message', 'title'],
    ['document', 'name'],
    ['venue', 'name'],
    ['participant', 'full_name'],
  ]) {
    await server.database.query(`UPDATE ${table} SET ${column} = ${column} || $1`, [titleSuffix]);
  }

  async function followTour(tour) {
    for (const [screenName, ...controls] of tour) {
      for (const control of controls) {
        const closesDialog = await app.getControl('Cancel').isVisible();
        await app.pressControl(...[control].flat());
        // A dialog that has faded out restores the focus, which can scroll the next control away mid-click.
        if (closesDialog) await app.page.getByLabel('Cancel', { exact: true }).waitFor({ state: 'detached' });
      }
      await app.getControl('Loading', 'progressbar').waitFor({ state: 'hidden' });
      await inspectScreen(screenName);
    }
  }

  await app.setPhoneState({ notificationPermission: 'denied' });
  await followTour(SIGNED_OUT_TOUR);
  await app.signIn(TEST_ACCOUNTS.active);
  await followTour(SIGNED_IN_TOUR);
  await app.setPhoneState({ isAirplaneMode: true });
  await followTour(OFFLINE_TOUR);
  await visitServerPages(app, server, inspectScreen);
}
