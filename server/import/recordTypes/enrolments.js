import { ACTIVE_ENROLMENT_STATUSES, ENROLMENT_STATUSES } from '../../../utils/domain/enrolments.js';
import { listCertifiedEnrolmentIds } from '../../queries/importEnrolments.js';
import { listOpenEnrolmentKeys } from '../../queries/snapshots.js';
import { createEnumerationType, IDENTIFIER, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType, DELETED_COLUMN } from './defineRecordType.js';
import { keepDuplicateEnrolments, releaseListedDuplicates } from './duplicateEnrolments.js';
import { participants } from './participants.js';
import { runs } from './runs.js';

const STATUSES_BY_PROGRESS = ['cancelled', 'no_show', 'confirmed', 'attending', 'completed'];

/** Someone who books again has two rows, so a deleted row yields to any other, and a cancelled one to another status. */
function selectCurrentRows(parsedRows) {
  const undeletedRows = parsedRows.filter(({ values }) => !values.deleted);
  if (undeletedRows.length === 0) return parsedRows;
  const statuses = STATUSES_BY_PROGRESS.filter((status) =>
    undeletedRows.some(({ values }) => values.status === status),
  );
  // The provider keeps a booking under each id of a merged participant, and updates only one of them.
  const isMerged = undeletedRows.some(({ row }) => row.isSuperseded);
  const outdatedStatuses = statuses.slice(0, -1).filter((status) => isMerged || status === 'cancelled');
  return undeletedRows.filter(({ values }) => !outdatedStatuses.includes(values.status));
}

/** Rows yield only within a file. Two files may be the exports of two days, and nothing says which one is current. */
function selectRowsPerFile(parsedRows) {
  const sources = new Set(parsedRows.map(({ row }) => row.source));
  return [...sources]
    .flatMap((source) => selectCurrentRows(parsedRows.filter(({ row }) => row.source === source)))
    .map((parsed) => ({ ...parsed, values: { deleted: false, ...parsed.values } }));
}

/** An export that records no completion still lists a finished booking as confirmed, which would hide its certificate. */
async function keepCertifiedCompletions(changes, { transaction }) {
  const reversals = changes.filter(
    ({ record, stored }) =>
      stored?.status === 'completed' && ACTIVE_ENROLMENT_STATUSES.includes(record.status),
  );
  if (reversals.length === 0) return;
  const reversedIds = reversals.map(({ stored }) => stored.id);
  const certifiedIds = new Set(await listCertifiedEnrolmentIds(transaction, reversedIds));
  for (const change of reversals) if (certifiedIds.has(change.stored.id)) change.record = change.stored;
}

export const enrolments = defineRecordType({
  name: 'enrolments',
  table: 'enrolment',
  keyColumns: ['participantId', 'runId'],
  formatKey: ({ participantId, runId }) => `${participantId} in ${runId}`,
  columns: {
    participantId: { type: IDENTIFIER, references: participants },
    runId: { type: IDENTIFIER, references: runs },
    status: { type: createEnumerationType(ENROLMENT_STATUSES, { canceled: 'cancelled' }) },
    completedAt: { type: START_INSTANT, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  reportedFields: ['participantId', 'runId', 'status'],
  requiresEveryRow: true,
  snapshot: {
    listStoredKeys: listOpenEnrolmentKeys,
    selectRemovals: keepDuplicateEnrolments,
    removedFields: { status: 'cancelled' },
  },
  selectRows: selectRowsPerFile,
  completeRecord({ record, stored, references }) {
    if (!references.runId.cancelled || record.status === 'completed') return;
    // An export marks every booking of a cancelled run as cancelled, so its rows do not undo a completion either.
    if (stored?.status === 'completed') Object.assign(record, stored);
    else record.status = 'cancelled';
  },
  reviewChanges: keepCertifiedCompletions,
  afterRows: releaseListedDuplicates,
});
