import {
  deleteDuplicateEnrolments,
  insertDuplicateEnrolments,
  listDuplicateEnrolmentKeys,
  listNamedEnrolmentKeys,
} from '../../queries/duplicateEnrolments.js';
import { forEachRow } from '../groupRows.js';
import { listNameWords } from './participantNames.js';
import { participants } from './participants.js';

const normaliseFullName = (fullName) => listNameWords(fullName).sort().join(' ');
const buildNameKey = ({ runId, fullName }) => `${runId}\0${normaliseFullName(fullName)}`;

/** Creates the function that tells whether a `runId` lists a `fullName` under the id of a skipped participant. */
async function createSkippedNameCheck(plan, { sourcesByType, rejectedIdsByType }) {
  const rejectedIds = rejectedIdsByType.get(participants);
  const idsByName = new Map();
  await forEachRow(rejectedIds?.size ? sourcesByType.participants : [], (source, rowIndex) => {
    const { id, fullName } = source.getCells(rowIndex);
    if (!rejectedIds.has(id) || typeof fullName !== 'string') return;
    const name = normaliseFullName(fullName);
    idsByName.set(name, (idsByName.get(name) ?? new Set()).add(id));
  });
  return ({ runId, fullName }) =>
    [...(idsByName.get(normaliseFullName(fullName)) ?? [])].some((participantId) =>
      plan.hasRow({ participantId, runId }),
    );
}

/**
 * An id that is made from a name and an address changes when the address is corrected. Records those of
 * `absentKeys` whose run lists the same name under another id as duplicates, and returns the others.
 */
export async function keepDuplicateEnrolments(absentKeys, plan, context) {
  const { transaction, summary } = context;
  const absentIds = new Set(absentKeys.map(({ recordId }) => recordId));
  const runKeys = await listNamedEnrolmentKeys(transaction, [
    ...new Set(absentKeys.map(({ runId }) => runId)),
  ]);
  const listedKeysByName = new Map(runKeys.filter(plan.hasRow).map((key) => [buildNameKey(key), key]));
  const isListedInSkippedRow = await createSkippedNameCheck(plan, context);

  const listedIdsByKeptId = new Map();
  const removedKeys = [];
  for (const key of runKeys.filter(({ recordId }) => absentIds.has(recordId))) {
    const listedKey = listedKeysByName.get(buildNameKey(key));
    const recordName = `${key.participantId} in ${key.runId}`;
    if (listedKey) {
      listedIdsByKeptId.set(key.recordId, listedKey.recordId);
      summary.addRecord('duplicateEnrolment', `${recordName}, listed as ${listedKey.participantId}`);
    } else if (isListedInSkippedRow(key)) summary.addRecord('retainedRecord', recordName);
    else removedKeys.push(key);
  }
  await deleteDuplicateEnrolments(transaction, [
    ...listedIdsByKeptId.keys(),
    ...removedKeys.map(({ recordId }) => recordId),
  ]);
  await insertDuplicateEnrolments(
    transaction,
    [...listedIdsByKeptId.keys()],
    [...listedIdsByKeptId.values()],
  );
  return removedKeys;
}

/** A kept enrolment that an import lists again is an ordinary one. */
export async function releaseListedDuplicates(plan, { transaction }) {
  const listedKeys = (await listDuplicateEnrolmentKeys(transaction)).filter(plan.hasRow);
  await deleteDuplicateEnrolments(
    transaction,
    listedKeys.map(({ recordId }) => recordId),
  );
}
