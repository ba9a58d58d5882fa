export function isOnlineVenue(venue) {
  return /^https:\/\/\S+$/i.test(venue.address);
}

/** Prefixes a bare room number, such as "2.14" or "B12", with "Room". */
export function formatRoom(room) {
  return /^[A-Z]?-?\d\S*$/.test(room) ? `Room ${room}` : room;
}
