/** The size of the page of messages that the app keeps offline, and that GET /me/versions describes. */
export const SYNCED_MESSAGE_COUNT = 200;

// WebSocket close codes.
export const SIGNED_OUT_CLOSE_CODE = 4401;
export const SERVICE_RESTART_CLOSE_CODE = 1012;
