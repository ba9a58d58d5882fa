import { TEST_ACCOUNTS } from '../../../dev/testAccounts.js';
import { createImage } from '../images.js';
import { formatHoursFromNow } from '../instants.js';
import { SERVER_PAGE_TOUR } from './serverPageTour.js';

const selectTab = (name) => [name, 'tab'];
const signIn = ({ app }) => app.signIn(TEST_ACCOUNTS.active);
const setPhoneState =
  (state) =>
  ({ app }) =>
    app.setPhoneState(state);
const fillField =
  (label, text) =>
  ({ app }) =>
    app.getControl(label, 'textbox').fill(text);
const waitForText =
  (text) =>
  ({ app }) =>
    app.getText(text).waitFor();
const importRows =
  (records) =>
  ({ server }) =>
    server.importRows(records);
const stallRequests =
  (pattern) =>
  ({ app }) =>
    app.page.route(pattern, () => {});
const failRequests =
  (pattern) =>
  ({ app }) =>
    app.page.route(pattern, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
const restoreRequests = ({ app }) => app.page.unrouteAll({ behavior: 'ignoreErrors' });

async function uploadPhoto({ app }) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl('Choose from gallery'),
  ]);
  const buffer = await createImage(300, 300).png().toBuffer();
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await app.page.getByTestId('profile-photo').waitFor();
}

/**
 * Each step is a screen's name and the actions that lead to it from the previous step. An action is a button's
 * name, `[name, role]`, or a function of `{ app, server }`. A screen is inspected once it has loaded, unless its
 * name ends in "loading".
 */
export const TOURS = {
  'signed-out screens': [
    ['sign-in errors', 'Sign in'],
    ['forgot password', 'Forgot password?'],
    ['help', 'Back', 'Need help?'],
    ['sign-in', 'Back'],
    [
      'sign-in with toast',
      setPhoneState({ isAirplaneMode: true }),
      fillField('E-mail', 'alex@example.com'),
      fillField('Password', 'a password'),
      'Sign in',
    ],
    ...SERVER_PAGE_TOUR,
  ],
  'course screens': [
    ['upcoming', signIn, waitForText(/^Renew your/)],
    ['course with a changed session', /^First Aid.*Confirmed$/],
    ['contact dialog', 'Contact'],
    ['course messages', 'Cancel', 'Messages'],
    ['schedule notice', 'Back', /Read what changed$/],
    ['blended course', 'Back', 'Back', /^Leading Small Teams/],
    ['online course with toast', 'Back', /^Excel for Finance/, 'Add to calendar'],
    [
      'upcoming with an online session',
      'Back',
      importRows({
        venues: [
          {
            id: 'zoom',
            name: 'Zoom',
            address: 'zoom.example.com/j/5\nPasscode 8841',
            timeZone: 'America/New_York',
          },
        ],
        sessions: [
          {
            id: 'intro',
            runId: 'first-aid',
            venueId: 'zoom',
            title: 'Introduction',
            startsAt: formatHoursFromNow(-0.5),
            endsAt: formatHoursFromNow(1),
          },
        ],
      }),
      waitForText('Passcode 8841'),
    ],
    ['history', selectTab('History')],
    ['documents', /^Fire Safety/, 'Documents'],
    ['documents while downloading', setPhoneState({ hasSlowDownloads: true }), 'Download all'],
    ['evaluation', 'Back', 'Evaluation', ['4', 'radio']],
    [
      'closed evaluation with unsent text',
      fillField('What should we change?', 'More time with the extinguishers.'),
      importRows({ evaluations: [{ id: 'fire-safety', closesAt: formatHoursFromNow(-1) }] }),
      waitForText('This text was not sent'),
    ],
    ['submitted answers', 'Back', 'Back', /^Working at Height/, 'Your answers'],
  ],
  'catalogue screens': [
    ['filter dialog with error', signIn, failRequests(/\/filters/), selectTab('Explore'), 'Category'],
    ['explore', restoreRequests, 'Cancel', /^Save First Aid at Work/],
    ['filter dialog', 'Category'],
    ['catalogue course', ['Safety', 'radio'], /^Working at Height/],
    ['catalogue course with error', 'Back', failRequests(/\/courses\/[\w-]{36}/), /^First Aid at Work/],
    ['wishlist', restoreRequests, 'Back', 'Wishlist'],
    ['empty wishlist with toast', /^Remove First Aid/],
    [
      'search while loading',
      'Back',
      stallRequests(/query=/),
      fillField('Search courses', 'height'),
      ({ app }) => app.getControl('Loading', 'progressbar').waitFor(),
    ],
    ['offline', setPhoneState({ isAirplaneMode: true }), 'Location', ['Leeds', 'radio']],
  ],
  'message and profile screens': [
    ['message', signIn, selectTab(/^Messages/), /^Welcome/],
    [
      'messages',
      'Back',
      importRows({ messages: [{ id: 'lunch', body: 'Tell reception about any allergies by 10:00.' }] }),
      waitForText(/by 10:00/),
    ],
    ['profile', selectTab('Profile'), ['Course reminders', 'switch']],
    ['photo dialog', 'Change photo'],
    ['photo removal dialog', uploadPhoto, 'Change photo', 'Remove photo'],
    ['certificates', 'Cancel', 'Certificates'],
    ['certificate', /^Show Fire/],
    ['privacy', 'Back', 'Back', 'Privacy'],
    ['deletion dialog', 'Ask to delete my account'],
    ['sign-out dialog', 'Cancel', 'Back', 'Sign out'],
    ['failed sync', failRequests(/\/me\//), ({ app }) => app.page.reload(), waitForText(/last updated/i)],
  ],
};
