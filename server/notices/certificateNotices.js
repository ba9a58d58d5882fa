import { getLocalInterval } from '../../utils/domain/localTime.js';

function defineCertificateKind(titleKey) {
  return {
    emailPolicy: 'ifUnread',
    render: ({ t }, { courseTitle }) => ({
      title: t(titleKey),
      body: t('notices.certificateBody', { course: courseTitle }),
    }),
  };
}

function renderExpiryNotice({ formatDate, t }, { courseTitle, expiresAt, timeZone }) {
  const { lastMinute } = getLocalInterval({ startsAt: expiresAt, endsAt: expiresAt }, timeZone);
  return {
    title: t('notices.certificateExpiring'),
    body: t('notices.certificateExpiringBody', { course: courseTitle, day: formatDate(lastMinute) }),
  };
}

export const CERTIFICATE_NOTICE_KINDS = {
  certificateReady: defineCertificateKind('notices.certificateReady'),
  certificateUpdated: defineCertificateKind('notices.certificateUpdated'),
  certificateExpiring: { emailPolicy: 'ifUnreadAndSignedIn', render: renderExpiryNotice },
};
