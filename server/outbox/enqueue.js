import { NOTICE_KINDS } from '../notices/noticeKinds.js';
import { insertMessageEmails, setScheduledMessageEmails } from '../queries/messageEmails.js';
import { insertEmails } from '../queries/outbox.js';
import { deleteUndeliverableAddresses } from '../queries/outboxStatus.js';
import { EMAIL_KINDS } from './emailKinds.js';

// How long a participant with a signed-in device has to read a message in the app.
const UNREAD_SECONDS = 15 * 60;

/** The e-mail that accompanies a notice, by the `emailPolicy` of its kind. */
const RULES_BY_EMAIL_POLICY = {
  always: { kind: 'scheduleNotice', unreadSeconds: 0 },
  ifUnread: { kind: 'certificateNotice', unreadSeconds: UNREAD_SECONDS },
  ifUnreadAndSignedIn: { kind: 'certificateNotice', unreadSeconds: UNREAD_SECONDS, requiresSignIn: true },
};

const MESSAGE_EMAIL_RULES = [
  { noticeKind: null, kind: 'message', unreadSeconds: UNREAD_SECONDS },
  ...Object.entries(NOTICE_KINDS)
    .filter(([, { emailPolicy }]) => emailPolicy !== 'never')
    .map(([noticeKind, { emailPolicy }]) => ({ noticeKind, ...RULES_BY_EMAIL_POLICY[emailPolicy] })),
].map((rule) => ({ ...rule, priority: EMAIL_KINDS[rule.kind].priority }));

/** Enqueues the e-mails of the delivered `messageIds`. `sendsEmail` also decides for those just scheduled. */
export async function enqueueMessageEmails(transaction, messageIds, { sendsEmail }) {
  if (messageIds.length > 0) {
    await insertMessageEmails(transaction, { messageIds, rules: MESSAGE_EMAIL_RULES, sendsEmail });
  }
  await setScheduledMessageEmails(transaction, sendsEmail);
}

/**
 * Enqueues an e-mail of `kind`, a key of EMAIL_KINDS, for each of `recipients` (`{ id, email }`, without `id` for
 * an address that is no participant's).
 */
export async function enqueueEmails(database, kind, recipients, parameters = {}) {
  if (recipients.length === 0) return;
  const { priority, retriesAddress } = EMAIL_KINDS[kind];
  const addresses = recipients.map(({ email }) => email);
  if (retriesAddress) await deleteUndeliverableAddresses(database, addresses);
  await insertEmails(database, { kind, priority, parameters }, recipients);
}

/** Enqueues an e-mail to PROVIDER_EMAIL. `paragraphs` is an array of plain text. */
export function enqueueProviderAlert(database, { provider }, { subject, paragraphs }) {
  return enqueueEmails(database, 'providerAlert', [{ email: provider.email }], { subject, paragraphs });
}
