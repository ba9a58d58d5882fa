import { listOpenCourseSessionKeys } from '../../queries/snapshots.js';
import { END_INSTANT, IDENTIFIER, LINK, NAME, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType, DELETED_COLUMN, validateInterval } from './defineRecordType.js';
import { runs } from './runs.js';
import { venues } from './venues.js';

export const courseSessions = defineRecordType({
  name: 'sessions',
  table: 'course_session',
  columns: {
    id: { type: IDENTIFIER },
    runId: { type: IDENTIFIER, references: runs },
    venueId: { type: IDENTIFIER, references: venues, isOptional: true },
    startsAt: { type: START_INSTANT },
    endsAt: { type: END_INSTANT },
    title: { type: NAME, isOptional: true },
    room: { type: NAME, isOptional: true },
    joinUrl: { type: LINK, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  snapshot: { listStoredKeys: listOpenCourseSessionKeys, removedFields: { deleted: true } },
  validateRecord: (group) => validateInterval(group, 'startsAt', 'endsAt'),
});
