// An `inbox` is the first page of GET /messages: `{ items, nextCursor, unreadCount }`.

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

/** Marks `messageId`, or `upToMessageId` and all older items, read. A given `unreadCount` is the server's. */
export function markRead(inbox, { messageId, upToMessageId, unreadCount }) {
  const upToIndex = inbox.items.findIndex(({ id }) => id === upToMessageId);
  const isAffected = (message, index) =>
    !message.readAt && (message.id === messageId || (upToIndex >= 0 && index >= upToIndex));
  const readAt = new Date().toISOString();
  return {
    ...inbox,
    items: inbox.items.map((message, index) =>
      isAffected(message, index) ? { ...message, readAt } : message,
    ),
    unreadCount: unreadCount ?? inbox.unreadCount - inbox.items.filter(isAffected).length,
  };
}
