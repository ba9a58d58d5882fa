/** Returns the wishlist `items` after `change`, which is `{ course, isSaved, changedAt }`. */
export function applyWishlistChange(items, { course, isSaved, changedAt }) {
  const otherItems = items.filter(({ courseId }) => courseId !== course.id);
  return isSaved ? [{ courseId: course.id, addedAt: changedAt, course }, ...otherItems] : otherItems;
}
