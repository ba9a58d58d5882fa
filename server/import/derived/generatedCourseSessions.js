import { DateTime } from 'luxon';
import { listRecordsByField } from '../../queries/importRecords.js';
import { listGeneratingRuns } from '../../queries/importSchedules.js';
import { listWeekdayNumbers } from '../cells/sessionDays.js';
import { courseSessions } from '../recordTypes/courseSessions.js';
import { writeChanges } from '../writeChanges.js';
import { listAffectedRunIds, listIdsWithChangedField } from './changedRecords.js';

const RUN_BATCH_SIZE = 500;
const EMPTY_FIELDS = Object.fromEntries(courseSessions.storedFields.map((field) => [field, null]));

/** Returns one interval per day of `sessionDays` in the run, from its start's clock time to its end's. */
function listDailyIntervals({ startsAt, endsAt, sessionDays, timeZone }) {
  if (!sessionDays) return [];
  const weekdayNumbers = listWeekdayNumbers(sessionDays);
  // The days are counted on wall clocks, held as UTC, so that a clock change shifts no course session.
  const [start, end] = [startsAt, endsAt].map((instant) =>
    DateTime.fromJSDate(instant, { zone: timeZone }).setZone('utc', { keepLocalTime: true }),
  );
  const convertToInstant = (wallClock) => wallClock.setZone(timeZone, { keepLocalTime: true }).toJSDate();
  const sameDayEnd = end.set({ year: start.year, month: start.month, day: start.day });
  const firstEnd = sameDayEnd > start ? sameDayEnd : sameDayEnd.plus({ days: 1 });

  const intervals = [];
  for (let days = 0; firstEnd.plus({ days }) <= end; days += 1) {
    const dayStart = start.plus({ days });
    if (!weekdayNumbers.includes(dayStart.weekday)) continue;
    const interval = {
      startsAt: convertToInstant(dayStart),
      endsAt: convertToInstant(firstEnd.plus({ days })),
    };
    // An interval can be empty where the clocks skip its start.
    if (interval.endsAt > interval.startsAt) intervals.push(interval);
  }
  return intervals;
}

/** Pairs a run's intervals with its `storedSessions` by local date and the rest in order, so that ids persist. */
function planRun(run, storedSessions) {
  const getDate = ({ startsAt }) => DateTime.fromJSDate(startsAt, { zone: run.timeZone }).toISODate();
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
