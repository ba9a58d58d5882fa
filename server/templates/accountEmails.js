import { getLocalInterval } from '../../utils/domain/localTime.js';
import { renderEmail } from './emailLayout.js';
import { listStoreLinks } from './providerDetails.js';

function buildPasswordAction({ config, i18n }, token) {
  return { label: i18n.t('emails.choosePassword'), url: `${config.publicUrl}/auth/reset?token=${token}` };
}

function formatRun({ formatDateRange }, run) {
  const { start, lastMinute } = getLocalInterval(run, run.timeZone);
  return `${run.courseTitle}\n${formatDateRange(start, lastMinute, { hasWeekday: true })}`;
}

export function renderInvitationEmail(context, { recipient: { fullName, email }, runs, token }) {
  const { config, i18n } = context;
  const { t } = i18n;
  return renderEmail(context, {
    subject: t('emails.invitationSubject', { provider: config.provider.name }),
    paragraphs: [
      t('emails.greeting', { name: fullName }),
      ...(runs.length > 0 ? [t('emails.invitationCourses', { count: runs.length })] : []),
    ],
    details: runs.map((run) => formatRun(i18n, run)),
    closingParagraphs: [t('emails.appDescription'), t('emails.invitationSignIn', { email })],
    action: buildPasswordAction(context, token),
    links: listStoreLinks(context),
    notes: [t('emails.invitationValidity')],
  });
}

export function renderPasswordResetEmail(context, { recipient: { fullName, email }, token }) {
  const { t } = context.i18n;
  return renderEmail(context, {
    subject: t('emails.resetSubject'),
    paragraphs: [t('emails.greeting', { name: fullName }), t('emails.resetRequest', { email })],
    action: buildPasswordAction(context, token),
    notes: [t('emails.resetValidity'), t('emails.resetUnrequested')],
  });
}
