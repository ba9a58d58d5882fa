import { isDeepStrictEqual } from 'node:util';
import {
  listNewCancellations,
  listPreviouslyActiveEnrolments,
  listRunSchedules,
} from '../../queries/schedules.js';
import { describeScheduleChanges, formatInterval } from './describeScheduleChanges.js';

async function mapRunsById(transaction, runIds) {
  return new Map((await listRunSchedules(transaction, runIds)).map((run) => [run.id, run]));
}

async function listScheduleNotices({ transaction, now, previousState: { runs: previousRuns } }) {
  const currentRuns = await mapRunsById(
    transaction,
    previousRuns.map((run) => run.id),
  );
  const textsByRunId = new Map(
    previousRuns
      .filter((run) => !isDeepStrictEqual(run, currentRuns.get(run.id)))
      .map((run) => [run.id, describeScheduleChanges(run, currentRuns.get(run.id), now.getTime())])
      .filter(([, text]) => text),
  );
  const enrolments = await listPreviouslyActiveEnrolments(transaction, [...textsByRunId.keys()]);
  return enrolments.map((enrolment) => ({ ...enrolment, ...textsByRunId.get(enrolment.runId) }));
}

async function listBookingNotices({
  transaction,
  now,
  previousState: { deletedEnrolments, restoredEnrolments },
}) {
  const cancellations = await listNewCancellations(transaction, deletedEnrolments);
  const runIds = [...cancellations, ...restoredEnrolments].flatMap(({ runId, newRunId }) => [
    runId,
    newRunId,
  ]);
  const runsById = await mapRunsById(transaction, runIds);

  function formatRun(runId) {
    const run = runsById.get(runId);
    return `${formatInterval(run, run.venue)} at ${run.venue.name}`;
  }
  function buildNotice(participantId, runId, title, predicate) {
    return {
      participantId,
      runId,
      title,
      body: `Your booking for ${runsById.get(runId).courseTitle} ${predicate}.`,
    };
  }

  return [
    ...restoredEnrolments
      .filter(({ runId }) => Date.parse(runsById.get(runId).endsAt) >= now)
      .map(({ participantId, runId }) =>
        buildNotice(participantId, runId, 'Booking restored', `on ${formatRun(runId)} is confirmed again`),
      ),
    ...cancellations.map(({ participantId, runId, newRunId }) =>
      newRunId
        ? buildNotice(
            participantId,
            newRunId,
            'Booking moved',
            `is now on ${formatRun(newRunId)} (was ${formatRun(runId)})`,
          )
        : buildNotice(participantId, runId, 'Booking cancelled', `on ${formatRun(runId)} is cancelled`),
    ),
  ];
}

/** Returns one notice per participant and run that the import has changed. A move replaces a restoration. */
export async function listChangeNotices(context) {
  const notices = [...(await listScheduleNotices(context)), ...(await listBookingNotices(context))];
  return [...new Map(notices.map((notice) => [`${notice.participantId} ${notice.runId}`, notice])).values()];
}
