import { useEffect, useState } from 'react';
import { insertWishlistItem } from '@/utils/wishlist';
import { useAccount } from './useAccount';
import { useResource } from './useResource';
import { useServices } from './useServices';

const EMPTY_WISHLIST = { items: [] };
// Without this delay the second tap would hit the heart of the course that moves up.
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns the wishlist's `items`. A removed one stays briefly, with `isRemoved`, to keep the others in position. */
export function useWishlist() {
  const { setCourseSaved, restoreItem } = useAccount().wishlist;
  const { toasts } = useServices();
  const wishlistQuery = useResource('wishlist');
  const [removedItems, setRemovedItems] = useState([]);
  const savedItems = wishlistQuery.data?.items ?? [];

  useEffect(() => {
    if (removedItems.length === 0) return undefined;
    const timeoutId = setTimeout(() => setRemovedItems([]), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [removedItems]);

  function removeItem(item) {
    setRemovedItems([
      ...removedItems.filter(({ courseId }) => courseId !== item.courseId),
      { ...item, isRemoved: true },
    ]);
    setCourseSaved(item.course, false);
    toasts.showToast({
      messageKey: 'wishlist.removed',
      parameters: { course: item.course.title },
      tone: 'success',
      action: { labelKey: 'wishlist.undo', onPress: () => restoreItem(item) },
    });
  }

  const items = removedItems
    .filter((item) => !savedItems.some(({ courseId }) => courseId === item.courseId))
    .reduce(insertWishlistItem, savedItems);
  return { wishlistQuery, items, removeItem };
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
