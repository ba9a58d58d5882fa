import { ACTIVE_ENROLMENT_STATUSES, ENROLMENT_STATUSES } from '../../../utils/domain/enrolments.js';
import { listOpenEnrolmentKeys } from '../../queries/snapshots.js';
import { createEnumerationType, IDENTIFIER, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType, DELETED_COLUMN } from './defineRecordType.js';
import { participants } from './participants.js';
import { runs } from './runs.js';

export const enrolments = defineRecordType({
  name: 'enrolments',
  table: 'enrolment',
  keyColumns: ['participantId', 'runId'],
  columns: {
    participantId: { type: IDENTIFIER, references: participants },
    runId: { type: IDENTIFIER, references: runs },
    status: { type: createEnumerationType(ENROLMENT_STATUSES, { canceled: 'cancelled' }) },
    completedAt: { type: START_INSTANT, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  snapshot: {
    listStoredKeys: listOpenEnrolmentKeys,
    removal: { action: 'update', record: { status: 'cancelled' } },
  },
  completeRecord({ record, references }) {
    if (references.runId.cancelled) record.status = 'cancelled';
  },
  afterWrite(changes, { previousState }) {
    const isActive = ({ status }) => ACTIVE_ENROLMENT_STATUSES.includes(status);
    for (const { action, record, stored } of changes) {
      if (action === 'delete' && isActive(stored)) previousState.deletedEnrolments.push(stored);
      if (action === 'update' && stored.status === 'cancelled' && isActive(record)) {
        previousState.restoredEnrolments.push(stored);
      }
    }
  },
});
