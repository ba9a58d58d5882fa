import { getMainCourseSession } from './domain/schedule.js';
import { formatVenueName, splitAddressLink } from './domain/venues.js';

// Every `courseSession` here is an entry of buildSchedule.

/** Returns the address of the venue. For an online venue that is the text beside its link, such as a passcode. */
export function formatVenueAddress({ venue, joinUrl }) {
  const { url, remainder } = splitAddressLink(venue?.address);
  return url === null || url === joinUrl ? remainder : '';
}

/** Returns "Link follows" for an online course session without a link, and otherwise null. */
export function formatLinkStatus(i18n, { isOnline, joinUrl }) {
  return isOnline && !joinUrl ? i18n.t('location.linkFollows') : null;
}

export function getLocationIcon({ hasDirections }) {
  return hasDirections ? 'location-outline' : 'videocam-outline';
}

/** Returns the first course session at each venue of `schedule`. */
export function listFirstPerVenue(schedule) {
  const getVenueId = ({ venue }) => venue?.id;
  const venueIds = schedule.map(getVenueId);
  return schedule.filter((courseSession, index) => venueIds.indexOf(getVenueId(courseSession)) === index);
}

/** Returns whether every course session of `schedule` has the same venue and link. */
export function hasOneLocation(schedule) {
  return new Set(schedule.map(({ venue, joinUrl }) => `${venue?.id} ${joinUrl}`)).size === 1;
}

/** Returns the `icon` and `text` that sum up the venues of `schedule`, a physical one first. */
export function describeVenues(i18n, schedule) {
  const mainCourseSession = getMainCourseSession(schedule);
  const names = [...new Set([mainCourseSession, ...schedule].map((entry) => formatVenueName(i18n, entry)))];
  return {
    icon: getLocationIcon(mainCourseSession),
    text:
      names.length > 2
        ? i18n.t('location.otherVenues', { venue: names[0], count: names.length - 1 })
        : names.join(' · '),
  };
}
