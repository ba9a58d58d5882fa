// Each export takes `(dependencies, { recipient, parameters, dueAt })`. It returns null when the e-mail is
// obsolete, or else `{ renderContent(token), courseEndsAt }`, where `courseEndsAt` limits the retries, if given.

import { renderMessage } from '../notices/renderMessage.js';
import { listInvitationRuns } from '../queries/invitations.js';
import { findMessageWithCourse } from '../queries/messageEmails.js';
import { isStaffMember } from '../queries/staffMembers.js';
import { renderInvitationEmail, renderPasswordResetEmail } from '../templates/accountEmails.js';
import { renderEmail } from '../templates/emailLayout.js';
import { renderMessageEmail, renderScheduleNoticeEmail } from '../templates/messageEmails.js';
import { renderStaffSignInEmail } from '../templates/staff/signInEmail.js';

export function draftPasswordReset({ config }, { recipient }) {
  return { renderContent: (token) => renderPasswordResetEmail(config, { recipient, token }) };
}

export async function draftInvitation({ config, database }, { recipient, parameters: { runId }, dueAt }) {
  const runs = await listInvitationRuns(database, recipient.id, { runId, dueAt });
  const endInstants = runs.map((run) => run.endsAt).sort();
  return {
    courseEndsAt: endInstants.at(-1),
    renderContent: (token) => renderInvitationEmail(config, { recipient, runs, token }),
  };
}

export async function draftAutomaticInvitation(dependencies, email) {
  if (email.recipient.hasPassword) return null;
  const draft = await draftInvitation(dependencies, email);
  return draft.courseEndsAt ? draft : null;
}

export function draftProviderAlert({ config }, { parameters }) {
  return { renderContent: () => renderEmail(config, { ...parameters, hasContactLine: false }) };
}

export async function draftStaffSignIn({ config, database }, { recipient }) {
  if (!(await isStaffMember(database, recipient.email))) return null;
  return { renderContent: (token) => renderStaffSignInEmail(config, token) };
}

async function draftInboxEntry({ config, database }, { recipient, parameters }, renderTemplate) {
  const row = await findMessageWithCourse(database, recipient.id, parameters.messageId);
  if (!row) return null;
  return {
    courseEndsAt: row.courseEndsAt,
    renderContent: (token) => renderTemplate(config, { recipient, message: renderMessage(row), token }),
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
