import { formatRemainingSessions, formatTime, formatVenue } from './sessionText.js';

// `previous` and `current` each span a run and have its first physical venue, if any.

function defineBookingKind(titleKey, getTextKey) {
  return {
    emailPolicy: 'always',
    render(i18n, parameters) {
      const { courseTitle, previous, current } = parameters;
      const text = i18n.t(getTextKey(parameters), {
        course: courseTitle,
        ...(current && { time: formatTime(i18n, current), venue: formatVenue(current) }),
        ...(previous && { previousTime: formatTime(i18n, previous), previousVenue: previous.venue?.name }),
      });
      const sessionList = parameters.sessions ? [formatRemainingSessions(i18n, parameters)] : [];
      return { title: i18n.t(titleKey), body: [text, ...sessionList].join('\n\n') };
    },
  };
}

function getMoveKey({ previous, current }) {
  if (current.venue) return previous.venue ? 'bookingNotices.moved' : 'bookingNotices.movedFromOnline';
  return previous.venue ? 'bookingNotices.movedToOnline' : 'bookingNotices.movedOnline';
}

export const BOOKING_NOTICE_KINDS = {
  bookingConfirmed: defineBookingKind('bookingNotices.confirmedTitle', ({ current }) =>
    current.venue ? 'bookingNotices.confirmed' : 'bookingNotices.confirmedOnline',
  ),
  bookingRestored: defineBookingKind('bookingNotices.restoredTitle', ({ current }) =>
    current.venue ? 'bookingNotices.restored' : 'bookingNotices.restoredOnline',
  ),
  bookingMoved: defineBookingKind('bookingNotices.movedTitle', getMoveKey),
  bookingCancelled: defineBookingKind('bookingNotices.cancelledTitle', ({ previous }) =>
    previous.venue ? 'bookingNotices.cancelled' : 'bookingNotices.cancelledOnline',
  ),
};
