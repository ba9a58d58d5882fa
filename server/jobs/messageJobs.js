import { enqueueEmails } from '../outbox/enqueue.js';
import { findRecipient } from '../queries/emailRecipients.js';
import { enqueueJobs } from '../queries/jobs.js';
import { IMPORT_LOCK_NAME, tryTransactionLock } from '../queries/locks.js';
import { insertNotices } from '../queries/messageDelivery.js';
import { claimCertificateNotices, deliverDueMessages } from '../services/messageDelivery.js';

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
      await insertNotices(transaction, await claimCertificateNotices(transaction));
      await deliverDueMessages(transaction, { sendsPush: true });
    });
  }

  async function sendChangeNotice({ participantId, messageId }) {
    const recipient = await findRecipient(database, participantId);
    if (recipient?.email) await enqueueEmails(database, 'scheduleNotice', [recipient], { messageId });
  }

  // An import also enqueues deliverScheduledMessages for the exact sentAt of each scheduled message.
  return { queuedTasks: { sendChangeNotice }, periodicTasks: { deliverScheduledMessages } };
}
