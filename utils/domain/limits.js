export const MAX_SEARCH_LENGTH = 200;
export const MAX_AVATAR_BYTES = 2 ** 20;
export const MAX_AVATAR_SIDE_PIXELS = 1024;

/** How long before a certificate expires its participant is asked to renew it. */
export const RENEWAL_PERIOD_DAYS = 60;
