import { useCallback } from 'react';
import { useAccount } from './useAccount';
import { useResource } from './useResource';
import { useServices } from './useServices';

const EMPTY_WISHLIST = { items: [] };

export function useWishlist() {
  const { setCourseSaved } = useAccount().wishlist;
  const { toasts } = useServices();
  const wishlistQuery = useResource('wishlist');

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
    wishlistQuery,
    courses: wishlistQuery.data?.items.map((item) => item.course) ?? [],
    removeCourse,
  };
}

/** Returns `[isSaved, setIsSaved]` for `course`. */
export function useIsCourseSaved(course) {
  const { setCourseSaved } = useAccount().wishlist;
  const { data: isSaved = false } = useResource(
    'wishlist',
    ({ items }) => items.some(({ courseId }) => courseId === course.id),
    { placeholderData: EMPTY_WISHLIST },
  );
  return [isSaved, (shouldSave) => setCourseSaved(course, shouldSave)];
}
