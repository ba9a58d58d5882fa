import { listCertificateIds } from '../queries/importEnrolments.js';
import { listOutOfRangeCourseSessionIds } from '../queries/importSchedules.js';
import {
  listUnreachedDocuments,
  listUnreachedEvaluations,
  listUnreachedMessages,
} from '../queries/unreachedRecords.js';
import { listAffectedRunIds } from './changeSet.js';
import { abbreviateValue } from './createErrorLog.js';
import { MAX_NAMED_RECORD_COUNT } from './createSummary.js';
import { listImportedIds } from './groupRows.js';
import { runs } from './recordTypes/runs.js';

const MAX_IGNORED_COLUMN_COUNT = 100;

/** Returns the provider's key, as text, of each of the change set `entries` of `recordType`. */
export async function listRecordNames({ columns, formatKey }, entries, { references }) {
  const records = entries.map(({ before, after }) => after ?? before);
  const keys = records.map(() => ({}));
  for (const { name, field, references: referencedType } of columns.filter(({ isKey }) => isKey)) {
    const values = records.map((record) => record[field]);
    if (referencedType) await references.loadReferences(referencedType, 'id', values);
    for (const [index, value] of values.entries()) {
      keys[index][name] = referencedType
        ? references.findReference(referencedType, 'id', value).externalId
        : value;
    }
  }
  return records.map(({ status }, index) => formatKey(keys[index]) + (status ? ` (${status})` : ''));
}

/** Adds the `counts` of the rows of `recordType` to the report, with the first records behind each. */
export async function summariseRecordType(recordType, counts, context) {
  const { report } = context.summary;
  report[recordType.name] = counts;
  report.records[recordType.name] = {};
  for (const action of ['create', 'update', 'delete']) {
    const entries = context.changeSet[recordType.name].filter((entry) => entry.action === action);
    const recordNames = await listRecordNames(recordType, entries.slice(0, MAX_NAMED_RECORD_COUNT), context);
    report.records[recordType.name][`${action}d`] = recordNames;
  }
}

/** Covers only what the import lists or affects, so that its cost does not grow with the stored records. */
async function summariseUnreachedRecords({ transaction, sourcesByType, changeSet, references, summary }) {
  const addRecords = (subject, records) =>
    records.forEach(({ id, reason }) => summary.addRecord(subject, `${id}: ${reason}`));

  const messageIds = await listImportedIds(sourcesByType.messages);
  if (messageIds.length > 0) {
    addRecords('unreachedMessage', await listUnreachedMessages(transaction, messageIds));
  }

  const runIds = [...listAffectedRunIds(changeSet, ['evaluations']), ...references.listNamedIds(runs)];
  if (runIds.length > 0) {
    addRecords('unreachedEvaluation', await listUnreachedEvaluations(transaction, runIds));
  }

  const undoneEnrolments = changeSet.enrolments
    .filter(({ before, after }) => before?.status === 'completed' && after?.status !== 'completed')
    .map(({ before }) => before);
  const documentIds = [
    ...(await listImportedIds(sourcesByType.documents)),
    ...(undoneEnrolments.length > 0 ? await listCertificateIds(transaction, undoneEnrolments) : []),
  ];
  if (documentIds.length === 0) return;
  const documents = await listUnreachedDocuments(transaction, documentIds);
  for (const { id, reason, isHiddenCertificate } of documents) {
    if (isHiddenCertificate) summary.addRecord('hiddenCertificate', id);
    else addRecords('unreachedDocument', [{ id, reason }]);
  }
}

/** Lists the `{ email, title }` of each invitation and notice whose recipient has an address. */
export function listOutgoing({ invitations, changeNotices, certificateNotices }) {
  return [...invitations, ...changeNotices, ...certificateNotices]
    .filter(({ email }) => email)
    .map(({ email, title = 'Invitation' }) => ({ email, title }));
}

function summariseNotifications({ deliveredMessageCount, ...lists }, { changeSet, now, options, summary }) {
  for (const subject of ['invitation', 'changeNotice', 'certificateNotice']) {
    for (const { email, title } of lists[`${subject}s`].filter((recipient) => recipient.email)) {
      summary.addRecord(subject, title ? `${email}: ${title}` : email);
    }
  }
  for (const { after } of changeSet.messages) {
    if (after && !after.deliveredAt && after.sentAt <= now) {
      summary.addRecord('deliveredMessage', after.externalId);
    }
  }
  // The count also covers the messages of earlier imports that have become due.
  Object.assign(
    summary.report,
    { deliveredMessageCount },
    options.dryRun && { outgoing: listOutgoing(lists) },
  );
}

/** Returns the report of an import that has been applied. `notifications` is the result of notifyParticipants. */
export async function buildReport(notifications, context) {
  const { transaction, changeSet, sourcesByType, summary, errorLog } = context;
  summariseNotifications(notifications, context);
  await summariseUnreachedRecords(context);
  for (const id of await listOutOfRangeCourseSessionIds(
    transaction,
    listAffectedRunIds(changeSet, ['sessions']),
  )) {
    summary.addRecord('outOfRangeSession', id);
  }

  const ignoredColumns = Object.values(sourcesByType)
    .flat()
    .filter((source) => source.ignoredColumns.length > 0)
    .map((source) => ({
      file: source.name,
      columns: source.ignoredColumns.slice(0, MAX_IGNORED_COLUMN_COUNT).map(abbreviateValue),
    }));
  return { ...summary.report, ...errorLog.getReport(), ignoredColumns };
}
