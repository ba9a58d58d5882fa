import { DAY_MS, MAX_OVERNIGHT_MS, MINUTE_MS } from '../../../utils/domain/durations.js';
import { getDayIndex, getInstant, getWallClock } from '../../../utils/domain/localTime.js';
import { listRecordsByField } from '../../queries/importRecords.js';
import { listGeneratingRuns } from '../../queries/importSchedules.js';
import { listWeekdayNumbers } from '../cells/sessionDays.js';
import { listAffectedRunIds, listIdsWithChangedField } from '../changeSet.js';
import { courseSessions } from '../recordTypes/courseSessions.js';
import { writeChanges } from '../writeChanges.js';

const RUN_BATCH_SIZE = 500;
const EMPTY_FIELDS = Object.fromEntries(courseSessions.storedFields.map((field) => [field, null]));

/** Returns one interval per day of `sessionDays` in the run, from its start's clock time to its end's. */
function listDailyIntervals({ startsAt, endsAt, sessionDays, timeZone }) {
  // The days are counted on wall clocks, so that a clock change shifts no course session.
  const [firstStartMs, lastEndMs] = [startsAt, endsAt].map(
    (instant) => getWallClock(instant, timeZone).getTime() + (instant % MINUTE_MS),
  );
  const durationMs = (lastEndMs - firstStartMs) % DAY_MS || DAY_MS;
  // A run from Monday 14:00 to Friday 12:00 has no daily hours.
  const hasDailyHours = (firstStartMs % DAY_MS) + durationMs <= DAY_MS || durationMs <= MAX_OVERNIGHT_MS;
  if (!sessionDays || !hasDailyHours) return [];

  const weekdayNumbers = listWeekdayNumbers(sessionDays);
  const convertToInstant = (wallClockMs) => getInstant(new Date(wallClockMs), timeZone);
  const intervals = [];
  for (let startMs = firstStartMs; startMs < lastEndMs; startMs += DAY_MS) {
    if (!weekdayNumbers.includes(new Date(startMs).getUTCDay() || 7)) continue;
    const interval = { startsAt: convertToInstant(startMs), endsAt: convertToInstant(startMs + durationMs) };
    // An interval can be empty where the clocks skip its start.
    if (interval.endsAt > interval.startsAt) intervals.push(interval);
  }
  return intervals;
}

/** Pairs a run's intervals with its `storedSessions` by local date and the rest in order, so that ids persist. */
function planRun(run, storedSessions) {
  const getDate = ({ startsAt }) => getDayIndex(getWallClock(startsAt, run.timeZone));
  const storedByDate = new Map(storedSessions.map((stored) => [getDate(stored), stored]));
  const changes = listDailyIntervals(run).map((interval) => ({
    record: { ...EMPTY_FIELDS, runId: run.id, ...interval },
    stored: storedByDate.size > 0 ? storedByDate.get(getDate(interval)) : undefined,
  }));

  const pairedSessions = new Set(changes.map(({ stored }) => stored));
  const unpairedSessions = storedSessions
    .filter((stored) => !pairedSessions.has(stored))
    .sort((left, right) => left.startsAt - right.startsAt);
  for (const change of changes) change.stored ??= unpairedSessions.shift();
  return [...changes, ...unpairedSessions.map((stored) => ({ stored, record: { deleted: true } }))];
}

/** Brings the course sessions that follow from `sessionDays` in line with the runs that the import has affected. */
export async function generateCourseSessions(context) {
  const { transaction, changeSet, summary } = context;
  const runIds = listAffectedRunIds(changeSet, ['sessions']);
  const venueIds = listIdsWithChangedField(changeSet.venues, 'timeZone');
  if (runIds.length + venueIds.length === 0) return;

  const remainingRuns = await listGeneratingRuns(transaction, runIds, venueIds);
  while (remainingRuns.length > 0) {
    const runsById = new Map(
      remainingRuns.splice(0, RUN_BATCH_SIZE).map((run) => [run.id, { ...run, storedSessions: [] }]),
    );
    for (const stored of await listRecordsByField(transaction, courseSessions, 'runId', [
      ...runsById.keys(),
    ])) {
      if (stored.externalId === null) runsById.get(stored.runId).storedSessions.push(stored);
    }
    const changes = [...runsById.values()].flatMap((run) => planRun(run, run.storedSessions));
    const entries = await writeChanges(courseSessions, changes, context);
    for (const runId of new Set(entries.map(({ before, after }) => (after ?? before).runId))) {
      summary.addRecord('generatedSchedule', runsById.get(runId).externalId);
    }
  }
}
