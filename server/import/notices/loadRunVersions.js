import { buildSchedule } from '../../../utils/domain/schedule.js';
import { listStoredCourseSessions, listStoredRuns, listStoredVenues } from '../../queries/schedules.js';

const mapById = (records) => new Map(records.map((record) => [record.id, record]));

/** Returns `records` as they were before `changes`, the deleted ones included. */
function revertChanges(records, changes) {
  const recordsById = mapById(records);
  for (const { id, before } of changes) {
    if (before) recordsById.set(id, { ...before, id });
    else recordsById.delete(id);
  }
  return [...recordsById.values()];
}

/** Returns, by id, the runs `runIds` of one version of the stored records, each with its `schedule`. */
function buildRuns(runIds, { runs, sessions, venues }) {
  const [runsById, venuesById] = [mapById(runs), mapById(venues)];
  const sessionsByRunId = new Map(runIds.map((runId) => [runId, []]));
  const resolveFields = (record) => ({
    ...record,
    startsAt: record.startsAt.toISOString(),
    endsAt: record.endsAt.toISOString(),
    venue: venuesById.get(record.venueId),
  });
  for (const courseSession of sessions) {
    sessionsByRunId.get(courseSession.runId)?.push(resolveFields(courseSession));
  }

  return mapById(
    runIds.map((runId) => {
      const run = resolveFields(runsById.get(runId));
      return { ...run, schedule: buildSchedule({ ...run, sessions: sessionsByRunId.get(runId) }) };
    }),
  );
}

/** Returns, by id, the `{ previous, current }` versions of the runs `runIds`: before and after `changeSet`. */
export async function loadRunVersions(transaction, changeSet, runIds) {
  if (runIds.length === 0) return new Map();
  const runs = await listStoredRuns(transaction, runIds);
  const sessions = await listStoredCourseSessions(transaction, runIds);
  const previousRecords = {
    runs: revertChanges(runs, changeSet.runs),
    sessions: revertChanges(sessions, changeSet.sessions),
  };
  const venueIds = [runs, sessions, ...Object.values(previousRecords)].flat().map((record) => record.venueId);
  const venues = await listStoredVenues(transaction, [...new Set(venueIds)]);

  const previousRunsById = mapById(previousRecords.runs);
  const previousRuns = buildRuns(
    runIds.filter((runId) => previousRunsById.has(runId)),
    { ...previousRecords, venues: revertChanges(venues, changeSet.venues) },
  );
  const currentRuns = buildRuns(runIds, { runs, sessions, venues });
  return new Map(runIds.map((id) => [id, { previous: previousRuns.get(id), current: currentRuns.get(id) }]));
}
