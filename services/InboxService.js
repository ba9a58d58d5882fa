import { coalesceCalls } from '@/utils/concurrency';
import { addMessage, markRead } from '@/utils/inbox';
import { createChangeQueue } from './ChangeQueue';

/** Applies reads and realtime events to the cached inbox. The store's `changes` are the unsent reads. */
export function createInboxService(services) {
  const { api, cache, sync } = services;
  const refreshCourseData = coalesceCalls(() =>
    sync.fetchResources(['enrolments', 'documents', 'evaluations']),
  );
  const isCached = (messageId) => cache.getResource('messages')?.items.some(({ id }) => id === messageId);

  function applyRead(read) {
    cache.updateResource('messages', (inbox) => markRead(inbox, read));
    return isCached(read.messageId) ? undefined : cache.refetchOnlineQueries('messages');
  }

  const readQueue = createChangeQueue(services, {
    name: 'messageReadQueue',
    async sendChange({ messageId }) {
      await api.sendRequest(`/messages/${messageId}/read`, { method: 'PUT' });
      await applyRead({ messageId });
      if (!isCached(messageId)) await sync.fetchResources(['messages']);
    },
  });

  function markMessageRead(messageId) {
    const isQueued = readQueue.store.getState().changes.some((change) => change.messageId === messageId);
    if (!isQueued) readQueue.enqueueChange({ messageId });
  }

  // Not queued: replayed later, it would also mark backdated messages that the participant has never seen.
  async function markAllRead(upToMessageId) {
    await api.sendRequest('/messages/read', { method: 'PUT', body: { upToMessageId } });
    await Promise.all([applyRead({ upToMessageId }), sync.fetchResources(['messages'])]);
  }

  function applyEvent(event) {
    if (event.type === 'message.read') applyRead(event);
    if (event.type !== 'message.new') return;
    cache.updateResource('messages', (inbox) => addMessage(inbox, event.message));
    if (event.message.runId) refreshCourseData();
  }

  return { ...readQueue, markMessageRead, markAllRead, applyEvent };
}
