import { BRAND } from '../../brand.js';
import { renderEmail } from './emailLayout.js';
import { listStoreLinks } from './providerDetails.js';

export function renderInvitationEmail(config, { recipient, passwordUrl }) {
  return renderEmail(config, {
    subject: `Your courses with ${config.provider.name}`,
    paragraphs: [
      `Hello ${recipient.fullName},`,
      `The ${BRAND.appName} app shows when and where your courses are, and keeps your documents, ` +
        'certificates and messages in one place.',
      `Choose a password, then sign in to the app as ${recipient.email}.`,
    ],
    action: { label: 'Choose a password', url: passwordUrl },
    links: listStoreLinks(config),
    notes: ['The link works once and is valid for 14 days.'],
  });
}

export function renderPasswordResetEmail(config, { recipient, passwordUrl }) {
  return renderEmail(config, {
    subject: `Reset your ${BRAND.appName} password`,
    paragraphs: [`Hello ${recipient.fullName},`, `You asked for a new password for ${recipient.email}.`],
    action: { label: 'Choose a password', url: passwordUrl },
    notes: [
      'The link works once and is valid for 1 hour.',
      'If you did not ask for this, ignore this e-mail. Your password stays the same.',
    ],
  });
}
