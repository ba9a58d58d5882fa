import { applyWishlistChange } from '@/utils/wishlist';

export function createWishlistService({ api, createQueue, toasts }) {
  const { enqueueChange, sendChanges, restoreState } = createQueue({
    name: 'wishlistQueue',
    resourceName: 'wishlist',
    applyChange: ({ items }, change) => ({ items: applyWishlistChange(items, change) }),
    sendChange: ({ course, isSaved }) =>
      api.sendRequest(`/wishlist/${course.id}`, { method: isSaved ? 'PUT' : 'DELETE' }),
    onRejection({ course }) {
      toasts.showToast({
        message: `${course.title} is no longer available and was not saved.`,
        tone: 'error',
      });
    },
  });

  return {
    sendChanges,
    restoreState,
    setCourseSaved: (course, isSaved) =>
      enqueueChange({ course, isSaved, changedAt: new Date().toISOString() }),
  };
}
