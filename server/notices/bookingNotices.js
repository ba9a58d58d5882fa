import { formatRemainingSessions, formatTime } from './sessionText.js';

// `previous` and `current` each span a run and have its first physical venue, if any.
const formatRun = (summary) =>
  summary.venue ? `${formatTime(summary)} at ${summary.venue.name}` : `${formatTime(summary)} online`;

function defineBookingKind(title, describeBooking) {
  return {
    emailPolicy: 'always',
    render(parameters) {
      const sessionList = parameters.sessions ? [formatRemainingSessions(parameters)] : [];
      return { title, body: [describeBooking(parameters), ...sessionList].join('\n\n') };
    },
  };
}

export const BOOKING_NOTICE_KINDS = {
  bookingConfirmed: defineBookingKind(
    'Booking confirmed',
    ({ courseTitle, current }) => `Your booking for ${courseTitle} on ${formatRun(current)} is confirmed.`,
  ),
  bookingRestored: defineBookingKind(
    'Booking restored',
    ({ courseTitle, current }) =>
      `Your booking for ${courseTitle} on ${formatRun(current)} is confirmed again.`,
  ),
  bookingMoved: defineBookingKind(
    'Booking moved',
    ({ courseTitle, previous, current }) =>
      `Your booking for ${courseTitle} is now on ${formatRun(current)} (was ${formatRun(previous)}).`,
  ),
  bookingCancelled: defineBookingKind(
    'Booking cancelled',
    ({ courseTitle, previous }) => `Your booking for ${courseTitle} on ${formatRun(previous)} is cancelled.`,
  ),
};
