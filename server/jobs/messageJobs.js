import { enqueueJobs } from '../queries/jobs.js';
import { IMPORT_LOCK_NAME, tryTransactionLock } from '../queries/locks.js';
import { insertNotices } from '../queries/messageDelivery.js';
import { claimCertificateNotices, claimWishlistNotices } from '../services/dueNotices.js';
import { deliverDueMessages } from '../services/messageDelivery.js';

const LOCK_RETRY_DELAY_MS = 2000;

export function createMessageJobs({ database }) {
  function deliverScheduledMessages() {
    return database.runTransaction(async (transaction) => {
      // Waiting for a long import here would occupy every worker.
      if (!(await tryTransactionLock(transaction, IMPORT_LOCK_NAME))) {
        return enqueueJobs(transaction, 'deliverScheduledMessages', [{}], {
          runAt: new Date(Date.now() + LOCK_RETRY_DELAY_MS),
        });
      }
      await insertNotices(transaction, [
        ...(await claimCertificateNotices(transaction)),
        ...(await claimWishlistNotices(transaction)),
      ]);
      await deliverDueMessages(transaction, { sendsPush: true });
    });
  }

  // An import also enqueues deliverScheduledMessages for the exact sentAt of each scheduled message.
  return { periodicTasks: { deliverScheduledMessages } };
}
