import { formatDate } from '../../utils/domain/dateText.js';
import { getLocalInterval } from '../../utils/domain/localTime.js';

const formatCertificateBody = (courseTitle) =>
  `You can open your certificate for ${courseTitle} under Profile, Certificates.`;

function renderExpiryNotice({ courseTitle, expiresAt, timeZone }) {
  const { lastMinute } = getLocalInterval({ startsAt: expiresAt, endsAt: expiresAt }, timeZone);
  return {
    title: 'Your certificate expires soon',
    body: `Your certificate for ${courseTitle} is valid until ${formatDate(lastMinute)}. Contact us to book a new course.`,
  };
}

export const CERTIFICATE_NOTICE_KINDS = {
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
  certificateExpiring: { emailPolicy: 'ifUnreadAndSignedIn', render: renderExpiryNotice },
};
