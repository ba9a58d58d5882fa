import { renderEmail } from './emailLayout.js';
import { listStoreLinks } from './providerDetails.js';

/** Returns the parts that every e-mail about an inbox entry has, and the way into the app for those outside it. */
function buildSharedContent(context, { recipient, message: { title, body, courseTitle } }) {
  const { t } = context.i18n;
  return {
    subject: courseTitle ? `${title}: ${courseTitle}` : title,
    paragraphs: [t('emails.greeting', { name: recipient.fullName })],
    details: body.split(/\n\s*\n/),
    links: recipient.hasDevice ? [] : listStoreLinks(context),
    ...(!recipient.hasPassword && {
      closingParagraphs: [t('emails.useApp', { email: recipient.email })],
      action: { label: t('emails.choosePassword'), url: `${context.config.publicUrl}/auth/forgot` },
    }),
  };
}

export function renderScheduleNoticeEmail(context, { recipient, message }) {
  return renderEmail(context, {
    ...buildSharedContent(context, { recipient, message }),
    notes: [context.i18n.t('emails.scheduleNote')],
  });
}

export function renderMessageEmail(context, { recipient, message, token }) {
  const unsubscribeUrl = `${context.config.publicUrl}/unsubscribe?token=${token}`;
  return {
    ...renderEmail(context, {
      ...buildSharedContent(context, { recipient, message }),
      footerLink: { label: context.i18n.t('emails.unsubscribe'), url: unsubscribeUrl },
    }),
    // RFC 8058: a mail client posts to this URL, without showing a page.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
