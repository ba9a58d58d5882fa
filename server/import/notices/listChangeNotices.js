import { listNewCancellations, listRunSchedules, listStandingEnrolments } from '../../queries/schedules.js';
import { describeScheduleChanges, formatInterval } from './describeScheduleChanges.js';

async function mapRunsById(transaction, runIds) {
  return new Map((await listRunSchedules(transaction, runIds)).map((run) => [run.id, run]));
}

async function listScheduleNotices({ transaction, now }, previousRuns) {
  const currentRuns = await mapRunsById(
    transaction,
    previousRuns.map((run) => run.id),
  );
  const textsByRunId = new Map(
    previousRuns
      .map((run) => [run.id, describeScheduleChanges(run, currentRuns.get(run.id), now.getTime())])
      .filter(([, text]) => text),
  );
  const enrolments = await listStandingEnrolments(transaction, [...textsByRunId.keys()]);
  return enrolments.map((enrolment) => ({ ...enrolment, ...textsByRunId.get(enrolment.runId) }));
}

async function listCancellationNotices({ transaction }) {
  const cancellations = await listNewCancellations(transaction);
  const runsById = await mapRunsById(
    transaction,
    cancellations.flatMap(({ runId, newRunId }) => [runId, newRunId]),
  );
  const formatRun = (run) => `${formatInterval(run, run.venue)} at ${run.venue.name}`;

  return cancellations.map(({ participantId, runId, newRunId }) => {
    const run = runsById.get(runId);
    const booking = `Your booking for ${run.courseTitle}`;
    if (!newRunId) {
      return {
        participantId,
        runId,
        title: 'Booking cancelled',
        body: `${booking} on ${formatRun(run)} is cancelled.`,
      };
    }
    const body = `${booking} is now on ${formatRun(runsById.get(newRunId))} (was ${formatRun(run)}).`;
    return { participantId, runId: newRunId, title: 'Booking moved', body };
  });
}

/** Returns at most one notice per participant and run for what the import has changed since `previousRuns`. */
export async function listChangeNotices(context, previousRuns) {
  return [...(await listScheduleNotices(context, previousRuns)), ...(await listCancellationNotices(context))];
}
