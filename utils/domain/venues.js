/**
 * A regular expression, valid in JavaScript and in PostgreSQL, for a web link. Without a scheme it needs a path or
 * a subdomain, so that the address "Booking.com Campus" is none.
 */
export const LINK_PATTERN_SOURCE = String.raw`(?:(?:[Hh]ttps?|HTTPS?)://|(?:[A-Za-z0-9-]+\.)+[a-z]{2,}/|(?:[a-z0-9-]{2,}\.){2,}[a-z]{2,})\S*`;

const LEADING_LINK_PATTERN = new RegExp(`^${LINK_PATTERN_SOURCE}`);

/** Splits `address` into the `url` that it starts with, or null, and the `remainder`, such as a passcode. */
export function splitAddressLink(address) {
  const [link] = address?.match(LEADING_LINK_PATTERN) ?? [];
  if (!link) return { url: null, remainder: address ?? '' };
  const url = link.replace(/[.,;]+$/, '');
  return {
    url: /^https?:/i.test(url) ? url : `https://${url}`,
    remainder: address.slice(link.length).trim(),
  };
}

export function isOnlineVenue(venue) {
  return Boolean(venue.online || splitAddressLink(venue.address).url);
}

/** Prefixes a bare room number, such as "2.14" or "B12", with "Room". */
export function formatRoom({ t }, room) {
  return /^[A-Z]?-?\d\S*$/.test(room) ? t('location.room', { room }) : room;
}

export function formatVenueName({ t }, { venue }) {
  return venue?.name || t('location.online');
}

export function formatVenueAndRoom(i18n, { venue, room }) {
  return [formatVenueName(i18n, { venue }), room && formatRoom(i18n, room)].filter(Boolean).join(', ');
}
