/**
 * @typedef {object} Inbox The first page of GET /messages.
 * @property {object[]} items
 * @property {string | null} nextCursor
 * @property {number} unreadCount Covers the later pages too.
 * @property {string[]} [olderReadIds] Messages of later pages that have been read since it was fetched.
 */

export function addMessage(inbox, message) {
  if (inbox.items.some(({ id }) => id === message.id)) return inbox;
  const newerItems = inbox.items.filter(({ sentAt }) => sentAt > message.sentAt);
  const olderItems = inbox.items.slice(newerItems.length);
  const belongsToLaterPage = olderItems.length === 0 && inbox.nextCursor !== null;
  return {
    ...inbox,
    items: belongsToLaterPage ? inbox.items : [...newerItems, message, ...olderItems],
    unreadCount: inbox.unreadCount + 1,
  };
}

/**
 * Marks `messageId` read, unless it has changed since `editedAt`, or else `upToMessageId` and all older items. A given
 * `unreadCount` is the server's.
 */
export function markRead(
  inbox,
  { messageId, editedAt, upToMessageId, unreadCount, readAt = new Date().toISOString() },
) {
  const { items, olderReadIds = [] } = inbox;
  const upToIndex = items.findIndex(({ id }) => id === upToMessageId);
  const isReadText = (message) => editedAt === undefined || message.editedAt === editedAt;
  const isAffected = (message, index) =>
    !message.readAt &&
    ((message.id === messageId && isReadText(message)) || (upToIndex >= 0 && index >= upToIndex));
  const isOnLaterPage = messageId && inbox.nextCursor !== null && !items.some(({ id }) => id === messageId);
  const addedIds = isOnLaterPage && !olderReadIds.includes(messageId) ? [messageId] : [];
  return {
    ...inbox,
    items: items.map((message, index) => (isAffected(message, index) ? { ...message, readAt } : message)),
    olderReadIds: [...olderReadIds, ...addedIds],
    unreadCount:
      unreadCount ?? Math.max(inbox.unreadCount - items.filter(isAffected).length - addedIds.length, 0),
  };
}

/** Returns those of `pagedMessages`, which were fetched apart from `inbox`, that follow its items. */
export function listOlderMessages(inbox, pagedMessages) {
  if (inbox.nextCursor === null) return [];
  const syncedIds = new Set(inbox.items.map(({ id }) => id));
  const oldestSentAt = inbox.items.at(-1).sentAt;
  return pagedMessages.filter(({ id, sentAt }) => !syncedIds.has(id) && sentAt <= oldestSentAt);
}

export function isMessageUnread(inbox, { id, readAt }) {
  return !readAt && !inbox.olderReadIds?.includes(id);
}

// More than two lines can show. The u flag keeps an emoji whole.
const PREVIEW_PATTERN = /^[^]{0,240}/u;

export function getMessagePreview({ body }) {
  return body.match(PREVIEW_PATTERN)[0].replace(/\s+/g, ' ');
}
