import { BRAND } from '../../brand.js';
import { formatDateRange } from '../../utils/domain/dateText.js';
import { getLocalInterval } from '../../utils/domain/localTime.js';
import { renderEmail } from './emailLayout.js';
import { APP_DESCRIPTION, listStoreLinks } from './providerDetails.js';

function buildPasswordAction({ publicUrl }, token) {
  return { label: 'Choose a password', url: `${publicUrl}/auth/reset?token=${token}` };
}

function formatRun(run) {
  const { start, lastMinute } = getLocalInterval(run, run.timeZone);
  return `${run.courseTitle}\n${formatDateRange(start, lastMinute, { hasWeekday: true })}`;
}

export function renderInvitationEmail(config, { recipient, runs, token }) {
  const introduction =
    runs.length === 1 ? 'You are booked on this course:' : 'You are booked on these courses:';
  return renderEmail(config, {
    subject: `Your courses with ${config.provider.name}`,
    paragraphs: [`Hello ${recipient.fullName},`, ...(runs.length > 0 ? [introduction] : [])],
    details: runs.map(formatRun),
    closingParagraphs: [APP_DESCRIPTION, `Choose a password, then sign in to the app as ${recipient.email}.`],
    action: buildPasswordAction(config, token),
    links: listStoreLinks(config),
    notes: ['The link works once and is valid for 14 days.'],
  });
}

export function renderPasswordResetEmail(config, { recipient, token }) {
  return renderEmail(config, {
    subject: `Reset your ${BRAND.appName} password`,
    paragraphs: [`Hello ${recipient.fullName},`, `You asked for a new password for ${recipient.email}.`],
    action: buildPasswordAction(config, token),
    notes: [
      'The link works once and is valid for 1 hour.',
      'If you did not ask for this, ignore this e-mail. Your password stays the same.',
    ],
  });
}
