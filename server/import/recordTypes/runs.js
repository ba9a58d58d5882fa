import { DAY_MS } from '../../../utils/domain/durations.js';
import { listDetachedCourseSessions } from '../../queries/importSchedules.js';
import {
  END_INSTANT,
  FLAG,
  IDENTIFIER,
  LINK,
  NAME,
  RICH_TEXT,
  SESSION_DAYS,
  START_INSTANT,
} from '../cells/columnTypes.js';
import { listImportedIds } from '../groupRows.js';
import { hasChangedField } from '../writeChanges.js';
import { courses } from './courses.js';
import { defineRecordType, validateInterval } from './defineRecordType.js';
import { venues } from './venues.js';

const MAX_GENERATED_DAY_COUNT = 1500;

function validateSessionDays({ record: { sessionDays, startsAt, endsAt } }) {
  const isTooLong = sessionDays && endsAt - startsAt > MAX_GENERATED_DAY_COUNT * DAY_MS;
  return (
    isTooLong && { column: 'sessionDays', message: `needs a run of at most ${MAX_GENERATED_DAY_COUNT} days` }
  );
}

const findMovedColumn = (change) =>
  change.stored && ['startsAt', 'endsAt'].find((field) => hasChangedField(change, field));

/** Rejects a run that moves away from all its stored course sessions, which would keep it on their dates. */
async function rejectDetachedRuns(changes, { transaction, options, sourcesByType }, plan) {
  const moves = changes.filter((change) => findMovedColumn(change) && !change.record.cancelled);
  if (moves.length === 0) return;
  const movesByRunId = new Map(moves.map((change) => [change.stored.id, change]));
  const detachedSchedules = await listDetachedCourseSessions(
    transaction,
    moves.map(({ stored: { id }, record: { startsAt, endsAt } }) => ({ id, startsAt, endsAt })),
  );
  if (detachedSchedules.length === 0) return;

  const importedIds = new Set(await listImportedIds(sourcesByType.sessions));
  const removesAbsentSessions = options.snapshot && sourcesByType.sessions.length > 0;
  for (const { runId, externalIds } of detachedSchedules) {
    if (removesAbsentSessions || externalIds.some((externalId) => importedIds.has(externalId))) continue;
    const change = movesByRunId.get(runId);
    plan.rejectChange(change, {
      column: findMovedColumn(change),
      message: `moves the run away from all its sessions, such as ${externalIds[0]}. Move or delete them in the same import`,
    });
  }
}

export const runs = defineRecordType({
  name: 'runs',
  table: 'course_run',
  columns: {
    id: { type: IDENTIFIER },
    courseId: { type: IDENTIFIER, references: courses },
    venueId: { type: IDENTIFIER, references: venues },
    startsAt: { type: START_INSTANT },
    endsAt: { type: END_INSTANT },
    sessionDays: { type: SESSION_DAYS, isOptional: true },
    room: { type: NAME, isOptional: true },
    joinUrl: { type: LINK, isOptional: true },
    instructor: { type: NAME, isOptional: true },
    practicalInfo: { type: RICH_TEXT, isOptional: true },
    documentsEnabled: { type: FLAG, isOptional: true, defaultValue: true },
    evaluationEnabled: { type: FLAG, isOptional: true, defaultValue: true },
    messagesEnabled: { type: FLAG, isOptional: true, defaultValue: true },
    bookable: { type: FLAG, isOptional: true, defaultValue: true },
    cancelled: { type: FLAG, isOptional: true, defaultValue: false },
  },
  validateRecord: (group) => validateInterval(group, 'startsAt', 'endsAt') ?? validateSessionDays(group),
  reviewChanges: rejectDetachedRuns,
});
