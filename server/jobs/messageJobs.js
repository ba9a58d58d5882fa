import { enqueueJobs } from '../queries/jobs.js';
import { IMPORT_LOCK_NAME, tryTransactionLock } from '../queries/locks.js';
import { findNoticeWithRecipient, insertNotices } from '../queries/messageDelivery.js';
import { claimCertificateNotices, deliverDueMessages } from '../services/messageDelivery.js';
import { renderChangeNoticeEmail } from '../templates/changeNoticeEmail.js';

const LOCK_RETRY_DELAY_MS = 2000;

export function createMessageJobs({ config, database, mailer }) {
  function deliverScheduledMessages() {
    return database.runTransaction(async (transaction) => {
      // Waiting for a long import here would occupy every worker.
      if (!(await tryTransactionLock(transaction, IMPORT_LOCK_NAME))) {
        return enqueueJobs(transaction, 'deliverScheduledMessages', [{}], {
          runAt: new Date(Date.now() + LOCK_RETRY_DELAY_MS),
        });
      }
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
