import { createStore } from '@/utils/createStore';
import { applyWishlistChange } from '@/utils/wishlist';
import { createChangeQueue } from './ChangeQueue';

/** The store's `items` are the server's wishlist with the unsent changes applied, so a refetch undoes none. */
export function createWishlistService(services) {
  const { api, cache, toasts } = services;
  const store = createStore({ items: [], unsentCount: 0 });

  const queue = createChangeQueue(services, {
    name: 'wishlistQueue',
    async sendChange(change) {
      await api.sendRequest(`/wishlist/${change.course.id}`, { method: change.isSaved ? 'PUT' : 'DELETE' });
      await cache.ensureResource('wishlist');
      cache.updateResource('wishlist', ({ items }) => ({ items: applyWishlistChange(items, change) }));
    },
    onRejection({ course }) {
      toasts.showToast({
        message: `${course.title} is no longer available and was not saved.`,
        tone: 'error',
      });
    },
  });

  function deriveItems() {
    const { changes } = queue.store.getState();
    const serverItems = cache.getResource('wishlist')?.items ?? [];
    store.setState({ items: changes.reduce(applyWishlistChange, serverItems), unsentCount: changes.length });
  }

  function startService() {
    deriveItems();
    return [
      ...queue.startService(),
      queue.store.subscribe(deriveItems),
      cache.subscribeToResource('wishlist', deriveItems),
    ];
  }

  return {
    store,
    startService,
    restoreState: queue.restoreState,
    setCourseSaved: (course, isSaved) =>
      queue.enqueueChange({ course, isSaved, changedAt: new Date().toISOString() }),
  };
}
