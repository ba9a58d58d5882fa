import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { SYNCED_MESSAGE_COUNT } from '@/utils/domain/sync';
import { isMessageUnread, listOlderMessages } from '@/utils/inbox';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useRecordQuery } from './useRecordQuery';
import { useResource } from './useResource';
import { useServices } from './useServices';

/** Returns the synced messages of `runId`, or of the whole inbox, followed by the older pages loaded so far. */
export function useMessages(runId) {
  const inboxQuery = useResource('messages');
  const inbox = inboxQuery.data;
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  // The pages start at the newest message, not at the inbox's nextCursor, which moves with every new message.
  const pages = usePagedQuery(
    'messages',
    { runId, limit: SYNCED_MESSAGE_COUNT },
    { enabled: Boolean(inbox?.nextCursor && (runId || hasReachedEnd)) },
  );
  const messages = useMemo(() => {
    if (!inbox) return [];
    const syncedMessages = inbox.items.filter((message) => !runId || message.runId === runId);
    return [...syncedMessages, ...listOlderMessages(inbox, pages.items)];
  }, [inbox, pages.items, runId]);

  // The first page repeats the synced messages, so it adds no row that would make the list reach its end again.
  const needsNextPage = hasReachedEnd && pages.query.data?.pages.length === 1;
  useEffect(() => {
    if (needsNextPage) pages.loadNextPage();
  });

  function loadOlderMessages() {
    setHasReachedEnd(Boolean(inbox?.nextCursor));
    pages.loadNextPage();
  }

  return { inboxQuery, olderMessagesQuery: pages.query, messages, loadOlderMessages };
}

export function useUnreadCount() {
  return useResource('messages', (inbox) => inbox.unreadCount).data ?? 0;
}

export function useIsUnread(message) {
  return useResource('messages', (inbox) => isMessageUnread(inbox, message)).data;
}

export function useMarkAllRead() {
  const { inbox } = useAccount();
  const { toasts } = useServices();
  return () => toasts.runWithRetry(inbox.markAllRead);
}

/** Returns the query of `messageId`, and marks the message read once it is shown and again after an edit. */
export function useOpenedMessage(messageId) {
  const { markMessageRead } = useAccount().inbox;
  const { data: inbox = { items: [] } } = useResource('messages');
  const messageQuery = useRecordQuery(
    'messages',
    messageId,
    inbox.items.find(({ id }) => id === messageId),
  );
  const message = messageQuery.data;
  const { lifecycle } = useServices().device;
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const isShown = useIsFocused() && isForeground && message;
  const editedAt = message?.editedAt;
  const unreadRevision = isShown && isMessageUnread(inbox, message) && `${messageId} ${editedAt}`;
  // A read that is rejected or cannot be stored makes the message unread again, which must not repeat it.
  const markedRevisionRef = useRef(null);

  useEffect(() => {
    if (!unreadRevision || unreadRevision === markedRevisionRef.current) return;
    markedRevisionRef.current = unreadRevision;
    markMessageRead(messageId, editedAt);
  }, [markMessageRead, messageId, editedAt, unreadRevision]);

  return messageQuery;
}
