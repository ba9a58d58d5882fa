import { listAnsweredEvaluationIds } from '../../queries/evaluations.js';
import { readAnsweredIds } from '../../services/evaluations.js';
import { END_INSTANT, IDENTIFIER, NAME, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType, DELETED_COLUMN, validateInterval } from './defineRecordType.js';
import { questions } from './questions.js';
import { runs } from './runs.js';

/** Returns the column by which `change` would separate an evaluation from its responses. */
function findDetachingColumn({ record, stored }) {
  if (!stored) return undefined;
  return record.deleted ? 'deleted' : ['runId', 'formId'].find((name) => record[name] !== stored[name]);
}

/** Returns those of `changes` that delete an evaluation with responses, or give it another run or form. */
export async function listDetachingChanges(changes, transaction) {
  const candidates = changes.filter(findDetachingColumn);
  const storedRecords = candidates.map(({ stored }) => stored);
  const answeredIds = await readAnsweredIds(transaction, listAnsweredEvaluationIds, storedRecords);
  return candidates.filter(({ stored }) => answeredIds.has(stored.id));
}

export const evaluations = defineRecordType({
  name: 'evaluations',
  table: 'evaluation',
  columns: {
    id: { type: IDENTIFIER },
    runId: { type: IDENTIFIER, references: runs },
    formId: { type: IDENTIFIER, references: questions },
    opensAt: { type: START_INSTANT },
    closesAt: { type: END_INSTANT },
    title: { type: NAME, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  validateRecord: (group) => validateInterval(group, 'opensAt', 'closesAt'),
  async reviewChanges(changes, { transaction }, plan) {
    for (const change of await listDetachingChanges(changes, transaction)) {
      const message = change.record.deleted
        ? 'cannot be applied, because the evaluation has responses. Close it with closesAt'
        : 'cannot replace the stored value, because the evaluation has responses. Give it a new id';
      plan.rejectChange(change, { column: findDetachingColumn(change), message });
    }
  },
});
