import { BRAND } from '../../brand.js';
import { renderEmail } from './emailLayout.js';
import { listStoreLinks } from './providerDetails.js';

/** Returns the parts that every e-mail about an inbox entry has, and the way into the app for those outside it. */
function buildSharedContent(config, { recipient, message: { title, body, courseTitle } }) {
  return {
    subject: courseTitle ? `${title}: ${courseTitle}` : title,
    paragraphs: [`Hello ${recipient.fullName},`],
    details: body.split(/\n\s*\n/),
    links: recipient.hasDevice ? [] : listStoreLinks(config),
    ...(!recipient.hasPassword && {
      closingParagraphs: [
        `To use the ${BRAND.appName} app, choose a password and sign in as ${recipient.email}.`,
      ],
      action: { label: 'Choose a password', url: `${config.publicUrl}/auth/forgot` },
    }),
  };
}

export function renderScheduleNoticeEmail(config, { recipient, message }) {
  return renderEmail(config, {
    ...buildSharedContent(config, { recipient, message }),
    notes: [`The ${BRAND.appName} app always shows the current times and places.`],
  });
}

export function renderMessageEmail(config, { recipient, message, token }) {
  const unsubscribeUrl = `${config.publicUrl}/unsubscribe?token=${token}`;
  return {
    ...renderEmail(config, {
      ...buildSharedContent(config, { recipient, message }),
      footerLink: { label: 'Unsubscribe from messages by e-mail', url: unsubscribeUrl },
    }),
    // RFC 8058: a mail client posts to this URL, without showing a page.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
