import { buildInterval, formatHoursFromNow } from '../instants.js';
import {
  failRequests,
  fillField,
  importRows,
  restartApp,
  restoreRequests,
  selectTab,
  setPhoneState,
  signIn,
  waitForText,
} from './tourActions.js';

const FIRE_CERTIFICATE = { id: 'document-5.pdf', name: 'Fire marshal certificate' };
const FOLLOW_UP_EVALUATION = {
  id: 'follow-up',
  runId: 'fire-safety',
  formId: 'standard',
  title: 'Follow-up',
};

const importCertificate =
  (runId, fields) =>
  ({ server }) =>
    server.insertCertificate({ participant: { id: 'active' }, run: { id: runId } }, fields);
const importBooking = (runId) =>
  importRows({ enrolments: [{ participantId: 'active', runId, status: 'confirmed' }] });
const buildRun = (day) => ({
  id: `heights-${day}`,
  courseId: 'heights',
  venueId: 'harbour',
  ...buildInterval(24 * day),
});
const endAuthSessions = ({ server }) => server.database.query('DELETE FROM auth_session');

function corruptCredentials({ app }) {
  app.allowPageError(/"not JSON"/);
  return app.setPhoneState({ secureItems: { 'courseday.credentials': 'not JSON' } });
}

/** The TOURS of the states that the sample data does not show by itself. */
export const STATE_TOURS = {
  'evaluation screens': [
    [
      'prompts for two evaluations',
      signIn,
      importRows({
        evaluations: [
          { ...FOLLOW_UP_EVALUATION, opensAt: formatHoursFromNow(-1), closesAt: formatHoursFromNow(480) },
        ],
      }),
      waitForText('Follow-up'),
    ],
    ['course with two evaluations', selectTab('History'), /^Fire Safety/],
    ['evaluation with a skipped question', /^Evaluation/, ['4', 'radio']],
    [
      'evaluation while offline',
      fillField('What should we change?', 'More time with the extinguishers.'),
      setPhoneState({ isAirplaneMode: true }),
      waitForText(/^Your answers are saved/),
    ],
    [
      'closed evaluation with unsent text',
      importRows({ evaluations: [{ id: 'fire-safety', closesAt: formatHoursFromNow(-1) }] }),
      setPhoneState({ isAirplaneMode: false }),
      waitForText('This text was not sent'),
    ],
    ['text deletion dialog', 'Delete text'],
    ['prompt for unsent text', 'Cancel', 'Back', 'Back', waitForText('Your feedback was not sent')],
    ['submitted answers', /^Working at Height/, 'Your answers'],
  ],
  'renewal and certificate screens': [
    [
      'renewal prompt without dates',
      signIn,
      importCertificate('fire-safety', { ...FIRE_CERTIFICATE, expiresAt: formatHoursFromNow(480) }),
      waitForText('Ask about the next course dates'),
    ],
    ['renewal enquiry dialog', /^Renew your Fire/],
    [
      'catalogue course with many dates',
      'Cancel',
      importRows({ runs: [80, 90].map(buildRun) }),
      /^Renew your Working/,
      waitForText('Show all 5 dates'),
    ],
    ['ended course', 'Back', importBooking('risk'), selectTab('History'), waitForText('Ended')],
    [
      'renewed certificates',
      importBooking('heights-truro'),
      importCertificate('manual-handling', { name: 'Refresher certificate' }),
      selectTab('Profile'),
      'Certificates',
      waitForText('Renewed'),
      waitForText('Renewal booked'),
    ],
    [
      'earlier version of a certificate',
      /^Show Fire/,
      failRequests(/\/file$/),
      importCertificate('fire-safety', { ...FIRE_CERTIFICATE, content: '%PDF-1.4 corrected' }),
      waitForText(/^This is an earlier version/),
    ],
    [
      'certificate that cannot be shown',
      restoreRequests,
      importCertificate('fire-safety', { ...FIRE_CERTIFICATE, content: 'not a PDF' }),
      waitForText('This certificate cannot be shown here'),
    ],
    [
      'withdrawn certificate',
      importCertificate('fire-safety', { ...FIRE_CERTIFICATE, publishedAt: formatHoursFromNow(48) }),
      waitForText('This is no longer available'),
    ],
  ],
  'start failure screens': [
    [
      'sign-in after a changed password',
      signIn,
      endAuthSessions,
      restartApp,
      waitForText(/sign in again\.$/),
    ],
    // Without secureItems the stand-in rejects every read.
    [
      'unreadable sign-in',
      setPhoneState({ secureItems: null }),
      restartApp,
      waitForText('Waiting for your phone'),
    ],
    ['error', corruptCredentials, restartApp, waitForText('Something went wrong')],
    ['start again dialog', 'Sign out and start again'],
    ['sign-in after starting again', 'Sign out anyway', waitForText('Forgot password?')],
  ],
};
