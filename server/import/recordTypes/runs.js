import { cancelEnrolmentsOfRuns } from '../../queries/importEnrolments.js';
import { listRunSchedules } from '../../queries/schedules.js';
import { END_INSTANT, FLAG, IDENTIFIER, RICH_TEXT, SHORT_TEXT, START_INSTANT } from '../cells/columnTypes.js';
import { courses } from './courses.js';
import { defineRecordType, validateInterval } from './defineRecordType.js';
import { venues } from './venues.js';

export const runs = defineRecordType({
  name: 'runs',
  table: 'course_run',
  columns: {
    id: { type: IDENTIFIER },
    courseId: { type: IDENTIFIER, references: courses },
    venueId: { type: IDENTIFIER, references: venues },
    startsAt: { type: START_INSTANT },
    endsAt: { type: END_INSTANT },
    instructor: { type: SHORT_TEXT, isOptional: true },
    practicalInfo: { type: RICH_TEXT, isOptional: true },
    documentsEnabled: { type: FLAG, isOptional: true, defaultValue: true },
    evaluationEnabled: { type: FLAG, isOptional: true, defaultValue: true },
    messagesEnabled: { type: FLAG, isOptional: true, defaultValue: true },
    bookable: { type: FLAG, isOptional: true, defaultValue: true },
    cancelled: { type: FLAG, isOptional: true, defaultValue: false },
  },
  validateRecord: ({ record }) => validateInterval(record, 'startsAt', 'endsAt'),
  async beforeWrite(changes, { transaction, now, previousState }) {
    // A run that had ended and is now postponed is not among the runs read before the import.
    const postponedRuns = changes.filter(
      ({ record, stored }) => stored?.endsAt < now && record.endsAt >= now,
    );
    previousState.runs.push(
      ...(await listRunSchedules(
        transaction,
        postponedRuns.map(({ stored }) => stored.id),
      )),
    );
  },
  async afterWrite(changes, { transaction, changeSet }) {
    const runIds = changes
      .filter(({ record, stored }) => stored && record.cancelled)
      .map(({ stored }) => stored.id);
    for (const before of await cancelEnrolmentsOfRuns(transaction, runIds)) {
      const after = { ...before, status: 'cancelled' };
      changeSet.enrolments.push({ action: 'update', id: before.id, before, after });
    }
  },
});
