import { applyWishlistChange } from '@/utils/wishlist';

export function createWishlistService({ api, createQueue, toasts }) {
  const { enqueueChange, sendChanges, restoreState } = createQueue({
    name: 'wishlistQueue',
    resourceName: 'wishlist',
    applyChange: ({ items }, change) => ({ items: applyWishlistChange(items, change) }),
    sendChange: ({ course, isSaved, addedAt }) =>
      api.sendRequest(`/wishlist/${course.id}`, {
        method: isSaved ? 'PUT' : 'DELETE',
        // The server takes back a course that is no longer bookable only by undoing its removal.
        query: { restore: isSaved && Boolean(addedAt || !course.bookable) },
      }),
    onRejection({ course }) {
      toasts.showToast({
        messageKey: 'wishlist.rejected',
        parameters: { course: course.title },
        tone: 'error',
      });
    },
  });

  return {
    sendChanges,
    restoreState,
    setCourseSaved: (course, isSaved) =>
      enqueueChange({ course, isSaved, changedAt: new Date().toISOString() }),
    restoreItem: ({ course, addedAt }) => enqueueChange({ course, isSaved: true, addedAt }),
  };
}
