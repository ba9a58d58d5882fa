import { listOpenCourseSessionKeys } from '../../queries/snapshots.js';
import { END_INSTANT, IDENTIFIER, SHORT_TEXT, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType, DELETED_COLUMN, validateInterval } from './defineRecordType.js';
import { runs } from './runs.js';

export const courseSessions = defineRecordType({
  name: 'sessions',
  table: 'course_session',
  columns: {
    id: { type: IDENTIFIER },
    runId: { type: IDENTIFIER, references: runs },
    startsAt: { type: START_INSTANT },
    endsAt: { type: END_INSTANT },
    room: { type: SHORT_TEXT, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  snapshot: { listStoredKeys: listOpenCourseSessionKeys, removal: { action: 'delete' } },
  validateRecord: ({ record }) => validateInterval(record, 'startsAt', 'endsAt'),
});
