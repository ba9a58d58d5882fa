import { formatDate } from '../../utils/domain/dateText.js';
import { getWallClock } from '../../utils/domain/localTime.js';

export function renderWishlistNotice({ courseTitle, startsAt, timeZone, city }) {
  return {
    title: 'A course on your wishlist has a date',
    body: `${courseTitle} starts on ${formatDate(getWallClock(startsAt, timeZone))} (${city}). Contact us to book it.`,
  };
}
