import { addMessage, markRead } from '@/utils/inbox';

/** Applies reads and realtime events to the cached inbox. */
export function createInboxService({ api, cache, createQueue }) {
  const listCachedIds = () => cache.getResource('messages')?.items.map(({ id }) => id) ?? [];

  async function refetchOlderPages({ messageId }) {
    if (!listCachedIds().includes(messageId)) await cache.refetchOnlineQueries('messages', 'pages');
  }

  const { enqueueChange, sendChanges, restoreState } = createQueue({
    name: 'messageReadQueue',
    resourceName: 'messages',
    applyChange: markRead,
    async sendChange(read) {
      await api.sendRequest(`/messages/${read.messageId}/read`, {
        method: 'PUT',
        body: { editedAt: read.editedAt },
      });
      await refetchOlderPages(read);
    },
  });

  function applyRead(read) {
    cache.updateResource('messages', (inbox) => markRead(inbox, read));
    return refetchOlderPages(read);
  }

  // Not queued: sent later, it would also mark backdated messages that the participant has never seen.
  async function markListedMessagesRead([upToMessageId, ...olderIds]) {
    if (!upToMessageId) return;
    try {
      await api.sendRequest('/messages/read', { method: 'PUT', body: { upToMessageId } });
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      // upToMessageId has been deleted since the last sync.
      await cache.fetchResource('messages');
      return markListedMessagesRead(listCachedIds().filter((id) => olderIds.includes(id)));
    }
    await Promise.all([applyRead({ upToMessageId }), cache.fetchResource('messages')]);
  }

  function applyEvent(event) {
    if (event.type === 'message.read') applyRead(event);
    if (event.type === 'message.new') {
      cache.updateResource('messages', (inbox) => addMessage(inbox, event.message));
    }
  }

  return {
    sendChanges,
    restoreState,
    applyEvent,
    markMessageRead: (messageId, editedAt) =>
      enqueueChange({ messageId, editedAt, readAt: new Date().toISOString() }),
    markAllRead: () => markListedMessagesRead(listCachedIds()),
  };
}
