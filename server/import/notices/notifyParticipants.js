import { enqueueJobs } from '../../queries/jobs.js';
import { insertNotices } from '../../queries/messageDelivery.js';
import { claimDueEvaluationPushes } from '../../queries/pushes.js';
import { enqueueDueInvitations } from '../../services/invitations.js';
import { claimCertificateNotices, deliverDueMessages } from '../../services/messageDelivery.js';
import { listChangeNotices } from './listChangeNotices.js';

/** Stores the invitations, notices and messages that follow from an import, and returns their report. */
export async function notifyParticipants(changeSet, context) {
  const { transaction, options } = context;
  const dueCertificateNotices = await claimCertificateNotices(transaction);

  if (options.notify === false) {
    // What is claimed and dropped here would otherwise be sent by the periodic jobs.
    await claimDueEvaluationPushes(transaction);
    const deliveredMessageCount = await deliverDueMessages(transaction, { sendsPush: false });
    return { invitationCount: 0, changeNoticeCount: 0, certificateNoticeCount: 0, deliveredMessageCount };
  }

  const deliveredMessageCount = await deliverDueMessages(transaction, { sendsPush: true });
  const invitations = await enqueueDueInvitations(transaction);
  const certificateNotices = await insertNotices(transaction, dueCertificateNotices);
  const changeNotices = await insertNotices(transaction, await listChangeNotices(context));
  await enqueueJobs(
    transaction,
    'sendChangeNotice',
    changeNotices.map(({ participantId, messageId }) => ({ participantId, messageId })),
  );
  await deliverDueMessages(transaction, { sendsPush: true });

  const outgoing = [...invitations, ...changeNotices, ...certificateNotices];
  return {
    invitationCount: invitations.length,
    changeNoticeCount: changeNotices.length,
    certificateNoticeCount: certificateNotices.length,
    deliveredMessageCount,
    ...(options.dryRun && {
      outgoing: outgoing.map(({ email, title = 'Invitation' }) => ({ email, title })),
    }),
  };
}
