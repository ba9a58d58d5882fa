import { acquireTransactionLock, IMPORT_LOCK_NAME } from '../queries/locks.js';
import { findNoticeWithRecipient, insertNotices } from '../queries/messageDelivery.js';
import { claimCertificateNotices, deliverDueMessages } from '../services/messageDelivery.js';
import { renderChangeNoticeEmail } from '../templates/changeNoticeEmail.js';

export function createMessageJobs({ config, database, mailer }) {
  function deliverScheduledMessages() {
    return database.runTransaction(async (transaction) => {
      await acquireTransactionLock(transaction, IMPORT_LOCK_NAME);
      await insertNotices(transaction, await claimCertificateNotices(transaction));
      await deliverDueMessages(transaction, { sendsPush: true });
    });
  }

  async function sendChangeNotice({ messageId }) {
    const notice = await findNoticeWithRecipient(database, messageId);
    if (notice) await mailer.sendEmail(notice, renderChangeNoticeEmail(config, notice));
  }

  // An import also enqueues deliverScheduledMessages for the exact sentAt of each scheduled message.
  return { queuedTasks: { sendChangeNotice }, periodicTasks: { deliverScheduledMessages } };
}
