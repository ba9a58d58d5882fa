import { enqueueMessageEmails } from '../outbox/enqueue.js';
import { publishEvents } from '../queries/events.js';
import { enqueueJobs } from '../queries/jobs.js';
import { markDueMessagesDelivered } from '../queries/messageDelivery.js';

// A NOTIFY payload holds less than 8,000 bytes.
const MAX_IDS_PER_EVENT = 150;

/** Delivers every due message to inboxes and sockets, and with `sendsPush` by push and e-mail. Returns their count. */
export async function deliverDueMessages(transaction, { sendsPush }) {
  const dueIds = await markDueMessagesDelivered(transaction);
  const batches = Array.from({ length: Math.ceil(dueIds.length / MAX_IDS_PER_EVENT) }, (_, index) => ({
    messageIds: dueIds.slice(index * MAX_IDS_PER_EVENT, (index + 1) * MAX_IDS_PER_EVENT),
  }));
  await publishEvents(
    transaction,
    batches.map((batch) => ({ type: 'messagesDelivered', ...batch })),
  );
  if (sendsPush) await enqueueJobs(transaction, 'sendMessagePushes', batches);
  await enqueueMessageEmails(transaction, dueIds, { sendsEmail: sendsPush });
  return dueIds.length;
}
