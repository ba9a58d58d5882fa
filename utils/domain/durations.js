export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The longest interval that can cross midnight and still count as one day's course session. */
export const MAX_OVERNIGHT_MS = 12 * HOUR_MS;
