import { listAnsweredQuestionIds, listFormQuestions } from '../../queries/questions.js';
import { readAnsweredIds } from '../../services/evaluations.js';
import { hasChangedField } from '../writeChanges.js';

const MAX_QUESTION_COUNT = 100;
const ANSWERED_MESSAGE =
  'cannot replace the stored value, because the question has been answered. Give it a new id';

/** No stored question has this sortOrder, so every listed question reaches reviewForms, which assigns its own. */
export const UNASSIGNED_SORT_ORDER = 0;

/** Numbers a replaced form's questions in row order. An amended form keeps its order, with new questions last. */
function assignSortOrders(changes, storedQuestions, amendedFormIds, plan) {
  const lastSortOrders = new Map();
  for (const { formId, sortOrder } of storedQuestions.filter((stored) => amendedFormIds.has(stored.formId))) {
    lastSortOrders.set(formId, Math.max(sortOrder, lastSortOrders.get(formId) ?? 0));
  }
  for (const change of changes) {
    const { record, stored } = change;
    if (stored && amendedFormIds.has(record.formId) && (stored.sortOrder || record.isPartial)) {
      record.sortOrder = stored.sortOrder;
      continue;
    }
    record.sortOrder = (lastSortOrders.get(record.formId) ?? 0) + 1;
    lastSortOrders.set(record.formId, record.sortOrder);
    if (record.sortOrder > MAX_QUESTION_COUNT) {
      plan.rejectChange(change, {
        column: 'formId',
        message: `has more than ${MAX_QUESTION_COUNT} questions`,
      });
    }
  }
}

/** Returns the error that `change` has if its question is answered, because it alters what the answers mean. */
function findMeaningError(change, { forceLabels }) {
  const { record, stored } = change;
  if (!stored || change.isRejected) return undefined;
  const column = ['type', 'options'].find((field) => hasChangedField(change, field));
  if (column) return { column, message: ANSWERED_MESSAGE };

  const labelColumn = ['label', 'lowLabel', 'highLabel'].find(
    (field) => record[field] && stored[field] && record[field] !== stored[field],
  );
  const message = `${ANSWERED_MESSAGE}, or pass --force-labels to correct a misspelling`;
  return labelColumn && !forceLabels ? { column: labelColumn, message } : undefined;
}

/**
 * A form's rows replace it whole, unless one of them is partial, in which case they amend it. An absent question is
 * deleted, or only hidden when it has answers.
 */
export async function reviewForms(changes, { transaction, options }, plan) {
  const listFormIds = (formChanges) => new Set(formChanges.map(({ record }) => record.formId));
  const amendedFormIds = listFormIds(changes.filter(({ record }) => record.isPartial));
  const storedQuestions = await listFormQuestions(transaction, [...listFormIds(changes)]);
  assignSortOrders(changes, storedQuestions, amendedFormIds, plan);

  const absentQuestions = storedQuestions.filter(({ formId, externalId: id }) => {
    const keyCells = { formId, id };
    return !amendedFormIds.has(formId) && !plan.hasRow(keyCells) && !plan.matchesRejectedRow(keyCells);
  });
  const redefinitions = changes.filter((change) => findMeaningError(change, options));
  const affectedQuestions = [...absentQuestions, ...redefinitions.map(({ stored }) => stored)];
  const answeredIds = await readAnsweredIds(transaction, listAnsweredQuestionIds, affectedQuestions);

  for (const change of redefinitions.filter(({ stored }) => answeredIds.has(stored.id))) {
    plan.rejectChange(change, findMeaningError(change, options));
  }
  for (const change of changes.filter(
    ({ isRejected, record }) => !isRejected && plan.rejectedIds.has(record.formId),
  )) {
    plan.rejectChange(change, {
      column: 'formId',
      message: 'has another row that was skipped',
      isDependant: true,
    });
  }
  for (const stored of absentQuestions.filter(({ formId }) => !plan.rejectedIds.has(formId))) {
    changes.push({ stored, record: { ...stored, sortOrder: null, deleted: !answeredIds.has(stored.id) } });
  }
}
