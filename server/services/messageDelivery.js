import { enqueueMessageEmails } from '../outbox/enqueue.js';
import { publishEvents, splitIntoEventBatches } from '../queries/events.js';
import { enqueueJobs } from '../queries/jobs.js';
import { markDueMessagesDelivered } from '../queries/messageDelivery.js';

/** Delivers every due message to inboxes and sockets, and with `sendsPush` by push and e-mail. Returns their count. */
export async function deliverDueMessages(transaction, { sendsPush }) {
  const dueIds = await markDueMessagesDelivered(transaction);
  const batches = splitIntoEventBatches(dueIds).map((messageIds) => ({ messageIds }));
  await publishEvents(
    transaction,
    batches.map((batch) => ({ type: 'messagesDelivered', ...batch })),
  );
  if (sendsPush) await enqueueJobs(transaction, 'sendMessagePushes', batches);
  await enqueueMessageEmails(transaction, dueIds, { sendsEmail: sendsPush });
  return dueIds.length;
}
