import { getWallClock } from '../../utils/domain/localTime.js';

export function renderWishlistNotice({ formatDate, t }, { courseTitle, startsAt, timeZone, city }) {
  const day = formatDate(getWallClock(startsAt, timeZone));
  return {
    title: t('notices.wishlistDate'),
    body: t('notices.wishlistDateBody', { course: courseTitle, day, city }),
  };
}
