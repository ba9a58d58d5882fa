import { useEffect, useMemo, useState } from 'react';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useRecordQuery } from './useRecordQuery';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns the synced messages of `runId`, or of the whole inbox, followed by the older pages loaded so far. */
export function useMessages(runId) {
  const inboxQuery = useResource('messages');
  const { items: syncedMessages, nextCursor } = inboxQuery.data ?? {};
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const olderPages = usePagedQuery(
    'messages',
    { runId, cursor: nextCursor },
    { enabled: Boolean(nextCursor && (runId || hasReachedEnd)) },
  );
  const messages = useMemo(
    () => [
      ...(syncedMessages ?? []).filter((message) => !runId || message.runId === runId),
      ...olderPages.items,
    ],
    [syncedMessages, olderPages.items, runId],
  );

  function loadOlderMessages() {
    setHasReachedEnd(true);
    olderPages.loadNextPage();
  }

  return { inboxQuery, olderMessagesQuery: olderPages.query, messages, loadOlderMessages };
}

export function useUnreadCount() {
  const { data: inbox } = useResource('messages');
  const { changes } = useStore(useAccount().inbox.store);
  if (!inbox) return 0;
  const unsentReads = changes.filter(({ messageId }) =>
    inbox.items.some(({ id, readAt }) => id === messageId && !readAt),
  );
  return Math.max(inbox.unreadCount - unsentReads.length, 0);
}

export function useIsUnread(message) {
  const hasUnsentRead = useStore(useAccount().inbox.store, ({ changes }) =>
    changes.some(({ messageId }) => messageId === message.id),
  );
  return !message.readAt && !hasUnsentRead;
}

export function useMarkAllRead() {
  const { inbox } = useAccount();
  const { toasts } = useServices();
  const newestMessageId = useResource('messages', ({ items }) => items[0]?.id).data;
  return () => toasts.runWithRetry(() => inbox.markAllRead(newestMessageId));
}

/** Returns the query of `messageId`, and marks the message read once it is shown. */
export function useOpenedMessage(messageId) {
  const { inbox } = useAccount();
  const syncedMessage = useResource('messages', ({ items }) => items.find(({ id }) => id === messageId)).data;
  const messageQuery = useRecordQuery('messages', messageId, syncedMessage);
  const isUnread = messageQuery.data?.readAt === null;

  useEffect(() => {
    if (isUnread) inbox.markMessageRead(messageId);
  }, [inbox, isUnread, messageId]);

  return messageQuery;
}
