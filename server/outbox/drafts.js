// Each export takes `(dependencies, { recipient, parameters, dueAt })`. It returns null when the e-mail is
// obsolete, or else `{ renderContent(token), courseEndsAt }`, where `courseEndsAt` limits the retries, if given.

import { getI18n, STAFF_I18N } from '../i18n.js';
import { renderMessage } from '../notices/renderMessage.js';
import { listInvitationRuns } from '../queries/invitations.js';
import { findMessageWithCourse } from '../queries/messageEmails.js';
import { isStaffMember } from '../queries/staffMembers.js';
import { renderInvitationEmail, renderPasswordResetEmail } from '../templates/accountEmails.js';
import { renderEmail } from '../templates/emailLayout.js';
import { renderMessageEmail, renderScheduleNoticeEmail } from '../templates/messageEmails.js';
import { renderStaffSignInEmail } from '../templates/staff/signInEmail.js';

const createContext = (config, recipient) => ({ config, i18n: getI18n(config, recipient.locale) });

export function draftPasswordReset({ config }, { recipient }) {
  const context = createContext(config, recipient);
  return { renderContent: (token) => renderPasswordResetEmail(context, { recipient, token }) };
}

export async function draftInvitation({ config, database }, { recipient, parameters: { runId }, dueAt }) {
  const runs = await listInvitationRuns(database, recipient.id, { runId, dueAt });
  const endInstants = runs.map((run) => run.endsAt).sort();
  return {
    courseEndsAt: endInstants.at(-1),
    renderContent: (token) =>
      renderInvitationEmail(createContext(config, recipient), { recipient, runs, token }),
  };
}

export async function draftAutomaticInvitation(dependencies, email) {
  if (email.recipient.hasPassword) return null;
  const draft = await draftInvitation(dependencies, email);
  return draft.courseEndsAt ? draft : null;
}

export function draftProviderAlert({ config }, { parameters }) {
  return {
    renderContent: () => renderEmail({ config, i18n: STAFF_I18N }, { ...parameters, hasContactLine: false }),
  };
}

export async function draftStaffSignIn({ config, database }, { recipient }) {
  if (!(await isStaffMember(database, recipient.email))) return null;
  return { renderContent: (token) => renderStaffSignInEmail(config, token) };
}

async function draftInboxEntry({ config, database }, { recipient, parameters }, renderTemplate) {
  const row = await findMessageWithCourse(database, recipient.id, parameters.messageId);
  if (!row) return null;
  const context = createContext(config, recipient);
  return {
    courseEndsAt: row.courseEndsAt,
    renderContent: (token) =>
      renderTemplate(context, { recipient, message: renderMessage(row, context.i18n), token }),
  };
}

export function draftScheduleNotice(dependencies, email) {
  return draftInboxEntry(dependencies, email, renderScheduleNoticeEmail);
}

export function draftMessage(dependencies, email) {
  return draftInboxEntry(dependencies, email, renderMessageEmail);
}

export async function draftCertificateNotice(dependencies, email) {
  const draft = await draftMessage(dependencies, email);
  // A certificate matters after its course has ended.
  return draft && { ...draft, courseEndsAt: null };
}
