import { BOOKING_NOTICE_KINDS } from './bookingNotices.js';
import { renderScheduleNotice } from './scheduleNotices.js';

const formatCertificateBody = (courseTitle) =>
  `You can open your certificate for ${courseTitle} under Profile, Certificates.`;

/**
 * Every kind of automatic notice, by its stored name.
 *
 * - `render(parameters)` returns `{ title, body }`. It must accept the parameters of every released version.
 * - `emailPolicy`: `always`; `ifUnread`, like a provider's message; `ifUnreadAndSignedIn`, the same for those
 *   who have signed in before; or `never`.
 */
export const NOTICE_KINDS = {
  scheduleChanged: { emailPolicy: 'always', render: renderScheduleNotice },
  ...BOOKING_NOTICE_KINDS,
  certificateReady: {
    emailPolicy: 'ifUnread',
    render: ({ courseTitle }) => ({
      title: 'Your certificate is ready',
      body: formatCertificateBody(courseTitle),
    }),
  },
  certificateUpdated: {
    emailPolicy: 'ifUnread',
    render: ({ courseTitle }) => ({
      title: 'Your certificate has been updated',
      body: formatCertificateBody(courseTitle),
    }),
  },
};
