/** Inserts `item` into `items`, which are ordered latest first, by its `addedAt`. */
export function insertWishlistItem(items, item) {
  const laterCount = items.filter(({ addedAt }) => addedAt > item.addedAt).length;
  return [...items.slice(0, laterCount), item, ...items.slice(laterCount)];
}

/**
 * Returns the wishlist `items` after `change`, which is `{ course, isSaved, changedAt }`. An undone removal also
 * has the item's previous `addedAt`.
 */
export function applyWishlistChange(items, { course, isSaved, changedAt, addedAt }) {
  const otherItems = items.filter(({ courseId }) => courseId !== course.id);
  if (!isSaved) return otherItems;
  const item = { courseId: course.id, addedAt: addedAt ?? changedAt, course };
  return addedAt ? insertWishlistItem(otherItems, item) : [item, ...otherItems];
}
