import { listCourseEvaluations } from '../../queries/courseEvaluations.js';
import { listRecordsByField } from '../../queries/importRecords.js';
import { listAffectedRunIds, listIdsWithChangedField } from '../changeSet.js';
import { evaluations, listDetachingChanges } from '../recordTypes/evaluations.js';
import { writeChanges } from '../writeChanges.js';

/**
 * Brings the evaluations that follow from `evaluationFormId` in line with the runs that the import has affected. One
 * that has responses keeps its form and is never deleted.
 */
export async function generateCourseEvaluations(context) {
  const { transaction, changeSet, summary } = context;
  const runIds = listAffectedRunIds(changeSet, ['sessions', 'evaluations']);
  const courseIds = listIdsWithChangedField(changeSet.courses, 'evaluationFormId');
  if (runIds.length + courseIds.length === 0) return;

  const rows = await listCourseEvaluations(transaction, runIds, courseIds);
  const storedIds = rows.map(({ storedId }) => storedId);
  const storedRecords = await listRecordsByField(transaction, evaluations, 'id', storedIds);
  const storedById = new Map(storedRecords.map((stored) => [stored.id, stored]));
  const changes = rows.map(({ storedId, runExternalId, ...fields }) => ({
    runExternalId,
    stored: storedById.get(storedId),
    record: { ...fields, externalId: null, title: null, deleted: fields.formId === null },
  }));

  for (const change of await listDetachingChanges(changes, transaction)) {
    change.record = change.record.deleted
      ? change.stored
      : { ...change.record, formId: change.stored.formId };
  }
  await writeChanges(evaluations, changes, context);
  for (const { action, runExternalId } of changes) {
    if (action) summary.addRecord('courseEvaluation', runExternalId);
  }
}
