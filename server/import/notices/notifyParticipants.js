import { STAFF_I18N } from '../../i18n.js';
import { NOTICE_KINDS } from '../../notices/noticeKinds.js';
import { insertNotices } from '../../queries/messageDelivery.js';
import { claimDueEvaluationPushes } from '../../queries/pushes.js';
import { claimCertificateNotices, claimWishlistNotices } from '../../services/dueNotices.js';
import { enqueueDueInvitations } from '../../services/invitations.js';
import { deliverDueMessages } from '../../services/messageDelivery.js';
import { listCertificateHolderIds, listIdsWithChangedField } from '../changeSet.js';
import { listBookingNotices } from './listBookingNotices.js';
import { listScheduleNotices } from './listScheduleNotices.js';

/** Returns `{ participantId, email, title }` for each of `notices`. Shared parameters are rendered once. */
function summariseNotices(notices) {
  const titles = new Map();
  return notices.map(({ participantId, email, kind, parameters }) => {
    const key = parameters ?? kind;
    if (!titles.has(key)) titles.set(key, NOTICE_KINDS[kind].render(STAFF_I18N, { ...parameters }).title);
    return { participantId, email, title: titles.get(key) };
  });
}

/** Stores the invitations, notices and messages that follow from `changeSet`, and returns them. */
export async function notifyParticipants(changeSet, context) {
  const { transaction, options, config } = context;
  const dueCertificateNotices = await claimCertificateNotices(
    transaction,
    listCertificateHolderIds(changeSet),
  );
  const dueWishlistNotices = await claimWishlistNotices(transaction);

  if (options.notify === false) {
    // What is claimed and dropped here would otherwise be sent by the periodic jobs.
    await claimDueEvaluationPushes(transaction);
    const deliveredMessageCount = await deliverDueMessages(transaction, { sendsPush: false });
    return { invitations: [], changeNotices: [], certificateNotices: [], deliveredMessageCount };
  }

  // A participant's invitation precedes their other e-mail. The search for them would dominate a document's upload.
  const { documents, ...otherSources } = context.sourcesByType;
  const hasOnlyDocuments = documents.length > 0 && Object.values(otherSources).flat().length === 0;
  const invitations =
    options.isStaffAction || hasOnlyDocuments
      ? []
      : await enqueueDueInvitations(
          transaction,
          config,
          listIdsWithChangedField(changeSet.participants, 'email'),
        );
  const deliveredMessageCount = await deliverDueMessages(transaction, { sendsPush: true });
  const certificateNotices = await insertNotices(transaction, dueCertificateNotices);
  const changeNotices = await insertNotices(transaction, [
    ...(await listScheduleNotices(changeSet, context)),
    ...(await listBookingNotices(changeSet, context)),
  ]);
  await insertNotices(transaction, dueWishlistNotices);
  await deliverDueMessages(transaction, { sendsPush: true });

  return {
    invitations,
    changeNotices: summariseNotices(changeNotices),
    certificateNotices: summariseNotices(certificateNotices),
    deliveredMessageCount,
  };
}
