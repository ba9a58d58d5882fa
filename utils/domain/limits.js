export const MAX_SEARCH_LENGTH = 200;
export const MAX_AVATAR_BYTES = 2 ** 20;
export const MAX_AVATAR_SIDE_PIXELS = 1024;
