import {
  deleteDuplicateEnrolments,
  insertDuplicateEnrolments,
  listDuplicateEnrolmentKeys,
  listNamedEnrolmentKeys,
} from '../../queries/duplicateEnrolments.js';
import { listNameWords } from './participantNames.js';

const buildNameKey = ({ runId, fullName }) => `${runId}\0${listNameWords(fullName).sort().join(' ')}`;

/**
 * An id that is made from a name and an address changes when the address is corrected. Records those of
 * `absentKeys` whose run lists the same name under another id as duplicates, and returns the others.
 */
export async function keepDuplicateEnrolments(absentKeys, plan, { transaction, summary }) {
  const absentIds = new Set(absentKeys.map(({ recordId }) => recordId));
  const runKeys = await listNamedEnrolmentKeys(transaction, [
    ...new Set(absentKeys.map(({ runId }) => runId)),
  ]);
  const listedKeysByName = new Map(runKeys.filter(plan.hasRow).map((key) => [buildNameKey(key), key]));

  const listedIdsByKeptId = new Map();
  for (const key of runKeys.filter(({ recordId }) => absentIds.has(recordId))) {
    const listedKey = listedKeysByName.get(buildNameKey(key));
    if (!listedKey) continue;
    listedIdsByKeptId.set(key.recordId, listedKey.recordId);
    summary.addRecord(
      'duplicateEnrolment',
      `${key.participantId} in ${key.runId}, listed as ${listedKey.participantId}`,
    );
  }
  await deleteDuplicateEnrolments(transaction, [...absentIds]);
  await insertDuplicateEnrolments(
    transaction,
    [...listedIdsByKeptId.keys()],
    [...listedIdsByKeptId.values()],
  );
  return absentKeys.filter(({ recordId }) => !listedIdsByKeptId.has(recordId));
}

/** A kept enrolment that an import lists again is an ordinary one. */
export async function releaseListedDuplicates(plan, { transaction }) {
  const listedKeys = (await listDuplicateEnrolmentKeys(transaction)).filter(plan.hasRow);
  await deleteDuplicateEnrolments(
    transaction,
    listedKeys.map(({ recordId }) => recordId),
  );
}
