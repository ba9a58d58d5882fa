import { useCallback } from 'react';
import { useAccount } from './useAccount';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function useWishlist() {
  const { store, setCourseSaved } = useAccount().wishlist;
  const { toasts } = useServices();

  const removeCourse = useCallback(
    (course) => {
      setCourseSaved(course, false);
      // The server does not take back a course that is no longer bookable.
      const action = course.bookable
        ? { label: 'Undo', onPress: () => setCourseSaved(course, true) }
        : undefined;
      toasts.showToast({ message: 'Removed from your wishlist.', tone: 'success', action });
    },
    [setCourseSaved, toasts],
  );

  return {
    wishlistQuery: useResource('wishlist'),
    courses: useStore(store).items.map((item) => item.course),
    removeCourse,
  };
}

/** Returns `[isSaved, setIsSaved]` for `course`. */
export function useIsCourseSaved(course) {
  const { store, setCourseSaved } = useAccount().wishlist;
  const isSaved = useStore(store, ({ items }) => items.some(({ courseId }) => courseId === course.id));
  return [isSaved, (shouldSave) => setCourseSaved(course, shouldSave)];
}
