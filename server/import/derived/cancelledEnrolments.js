import { listRecordsByField } from '../../queries/importRecords.js';
import { enrolments } from '../recordTypes/enrolments.js';
import { listRecordNames } from '../summariseImport.js';
import { writeChanges } from '../writeChanges.js';

/** Cancels the enrolments of the runs that the import has cancelled, except the completed ones. */
export async function cancelEnrolmentsOfCancelledRuns(context) {
  const runIds = context.changeSet.runs
    .filter(({ before, after }) => before && after.cancelled)
    .map(({ id }) => id);
  if (runIds.length === 0) return;
  const changes = (await listRecordsByField(context.transaction, enrolments, 'runId', runIds))
    .filter(({ status }) => status !== 'completed')
    .map((stored) => ({ stored, record: { ...stored, status: 'cancelled' } }));
  const entries = await writeChanges(enrolments, changes, context);
  for (const recordName of await listRecordNames(enrolments, entries, context)) {
    context.summary.addRecord('cancelledEnrolment', recordName);
  }
}
