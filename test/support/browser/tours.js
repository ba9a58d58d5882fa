import { formatHoursFromNow } from '../instants.js';
import { SERVER_PAGE_TOUR } from './serverPageTour.js';
import { STATE_TOURS } from './stateTours.js';
import {
  failRequests,
  fillField,
  importRows,
  restartApp,
  restoreRequests,
  selectTab,
  setPhoneState,
  signIn,
  stallRequests,
  uploadPhoto,
  waitForText,
} from './tourActions.js';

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
  ],
  'catalogue screens': [
    ['filter dialog with error', signIn, failRequests(/\/filters/), selectTab('Explore'), 'Category'],
    ['explore', restoreRequests, 'Cancel', /^Save First Aid at Work/],
    ['filter dialog', 'Category'],
    ['catalogue course', ['Safety', 'radio'], /^Working at Height/],
    ['catalogue course with error', 'Back', failRequests(/\/courses\/[\w-]{36}/), /^First Aid at Work/],
    ['wishlist', restoreRequests, 'Back', 'Wishlist'],
    ['empty wishlist with toast', /^Remove First Aid/, waitForText('Your wishlist is empty')],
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
    ['language dialog', /^Language/],
    ['photo dialog', 'Cancel', 'Change photo'],
    ['photo removal dialog', uploadPhoto, 'Change photo', 'Remove photo'],
    ['certificates', 'Cancel', 'Certificates'],
    ['certificate', /^Show Fire/],
    ['privacy', 'Back', 'Back', 'Privacy'],
    ['deletion dialog', 'Ask to delete my account'],
    ['sign-out dialog', 'Cancel', 'Back', 'Sign out'],
    ['failed sync', failRequests(/\/me\//), restartApp, waitForText(/last updated/i)],
  ],
  ...STATE_TOURS,
};
