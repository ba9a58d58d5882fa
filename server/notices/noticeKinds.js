import { BOOKING_NOTICE_KINDS } from './bookingNotices.js';
import { CERTIFICATE_NOTICE_KINDS } from './certificateNotices.js';
import { renderScheduleNotice } from './scheduleNotices.js';
import { renderWishlistNotice } from './wishlistNotices.js';

/**
 * Every kind of automatic notice, by its stored name.
 *
 * - `render(i18n, parameters)` returns `{ title, body }`. It must accept the parameters of every released version.
 * - `emailPolicy`: `always`; `ifUnread`, like a provider's message; `ifUnreadAndSignedIn`, the same for those
 *   who have signed in before; or `never`.
 */
export const NOTICE_KINDS = {
  scheduleChanged: { emailPolicy: 'always', render: renderScheduleNotice },
  ...BOOKING_NOTICE_KINDS,
  ...CERTIFICATE_NOTICE_KINDS,
  wishlistDate: { emailPolicy: 'never', render: renderWishlistNotice },
};
