import { listAnsweredEvaluationIds } from '../../queries/evaluations.js';
import { suspendSubmissions } from '../../services/evaluations.js';
import { END_INSTANT, IDENTIFIER, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType, validateInterval } from './defineRecordType.js';
import { questions } from './questions.js';
import { runs } from './runs.js';

const findMovedColumn = ({ record, stored }) =>
  stored && ['runId', 'formId'].find((name) => record[name] !== stored[name]);

async function rejectMovedResponses(changes, { transaction }, plan) {
  const moves = changes.filter(findMovedColumn);
  if (moves.length === 0) return;
  await suspendSubmissions(transaction);
  const answeredIds = await listAnsweredEvaluationIds(
    transaction,
    moves.map(({ stored }) => stored.id),
  );
  for (const change of moves.filter(({ stored }) => answeredIds.includes(stored.id))) {
    const message = 'cannot replace the stored value, because the evaluation has responses. Give it a new id';
    plan.rejectChange(change, { column: findMovedColumn(change), message });
  }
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
  },
  validateRecord: ({ record }) => validateInterval(record, 'opensAt', 'closesAt'),
  reviewChanges: rejectMovedResponses,
});
