import { ACTIVE_ENROLMENT_STATUSES } from '../../../utils/domain/enrolments.js';
import { getMainCourseSession, getSpan } from '../../../utils/domain/schedule.js';
import { filterNotifiableEnrolments, filterSignedInParticipants } from '../../queries/schedules.js';
import { loadRunVersions } from './loadRunVersions.js';
import { summariseCourseSession, summariseRemainingSessions } from './noticeParameters.js';

const isActive = (enrolment) => ACTIVE_ENROLMENT_STATUSES.includes(enrolment?.status);
const isBooked = (enrolment) => Boolean(enrolment) && enrolment.status !== 'cancelled';

/** Returns whether a change to an enrolment creates or restores a booking. */
export const isActivation = ({ before, after }) => !isBooked(before) && isActive(after);
const isCancellation = ({ before, after }) =>
  after ? isBooked(before) && !isBooked(after) : isActive(before);

/** Returns `{ change, participantId, previous, current }` for each of `changes` whose run has not ended. */
async function listOpenBookings(transaction, changeSet, changes) {
  const enrolmentIds = changes.map((change) => change.id);
  const notifiableIds = new Set(await filterNotifiableEnrolments(transaction, enrolmentIds));
  const getEnrolment = (change) => change.after ?? change.before;
  const runIds = new Set(changes.map((change) => getEnrolment(change).runId));
  const versionsByRunId = await loadRunVersions(transaction, changeSet, [...runIds]);
  return changes
    .filter((change) => notifiableIds.has(change.id))
    .map((change) => {
      const { participantId, runId } = getEnrolment(change);
      return { change, participantId, ...versionsByRunId.get(runId) };
    })
    .filter(({ current }) => !current.hasEnded)
    .sort((left, right) =>
      left.current.schedule[0].startsAt.localeCompare(right.current.schedule[0].startsAt),
    );
}

/** Creates the function that makes the notice of a booking. `previous` is the run that it has left, if any. */
function createNoticeBuilder(context) {
  const summariseRun = ({ schedule }) => ({
    ...summariseCourseSession(getMainCourseSession(schedule), context.config.providerTimeZone),
    ...getSpan(schedule),
    link: null,
  });
  const buildParameters = (kind, current, previous) => ({
    previous: previous && summariseRun(previous),
    ...(kind !== 'bookingCancelled' && {
      current: summariseRun(current),
      ...summariseRemainingSessions(current.schedule, context),
    }),
  });

  const parametersByKey = {};
  return (kind, { participantId, current }, previous) => {
    const key = `${kind} ${current.id} ${previous?.id}`;
    parametersByKey[key] ??= buildParameters(kind, current, previous);
    return { participantId, runId: current.id, kind, parameters: parametersByKey[key] };
  };
}

/**
 * Returns a notice per booking that `changeSet` cancels, restores, moves to another run of its course, or creates
 * for a participant who has signed in before. Anyone else learns of a new booking from their invitation.
 */
export async function listBookingNotices(changeSet, context) {
  const { transaction } = context;
  const cancellations = changeSet.enrolments.filter(isCancellation);
  const activations = changeSet.enrolments.filter(isActivation);
  const cancelledParticipantIds = new Set(cancellations.map(({ before }) => before.participantId));
  const activatedParticipantIds = new Set(activations.map(({ after }) => after.participantId));
  const signedInIds = new Set(await filterSignedInParticipants(transaction, [...activatedParticipantIds]));
  const announcedActivations = activations.filter(
    ({ before, after }) =>
      before || signedInIds.has(after.participantId) || cancelledParticipantIds.has(after.participantId),
  );
  const bookings = await listOpenBookings(transaction, changeSet, cancellations.concat(announcedActivations));

  const getCourseKey = ({ participantId, current }) => `${participantId} ${current.courseId}`;
  const cancelledByCourse = new Map(bookings.map((booking) => [getCourseKey(booking), []]));
  for (const booking of bookings.filter(({ change }) => isCancellation(change))) {
    cancelledByCourse.get(getCourseKey(booking)).push(booking);
  }

  const buildNotice = createNoticeBuilder(context);
  const activationNotices = bookings
    .filter(({ change }) => isActivation(change))
    .flatMap((booking) => {
      const replaced = cancelledByCourse.get(getCourseKey(booking)).shift();
      if (replaced) return buildNotice('bookingMoved', booking, replaced.previous);
      if (booking.change.before) return buildNotice('bookingRestored', booking);
      return signedInIds.has(booking.participantId) ? buildNotice('bookingConfirmed', booking) : [];
    });
  const cancellationNotices = [...cancelledByCourse.values()]
    .flat()
    .map((booking) => buildNotice('bookingCancelled', booking, booking.previous));
  return activationNotices.concat(cancellationNotices);
}
