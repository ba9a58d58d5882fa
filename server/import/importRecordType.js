import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { analyseTable } from '../queries/importRecords.js';
import { createPlan } from './createPlan.js';
import { groupRows } from './groupRows.js';
import { loadGroups } from './loadGroups.js';
import { planBatch } from './planBatch.js';
import { planSnapshot, readSnapshotBaseline } from './planSnapshot.js';
import { rejectInvalidLastLine, rejectShortenedLastLine } from './truncatedFiles.js';
import { writeChanges } from './writeChanges.js';

const MIN_ANALYSED_COUNT = 5000;

/** Reviews, writes and counts the changes in `plan`, and removes them from it. */
async function applyPlan(recordType, plan, context) {
  const changes = plan.changes.splice(0);
  if (changes.length === 0) return;
  await recordType.reviewChanges?.(changes, context, plan);
  const acceptedChanges = changes.filter((change) => !change.isRejected);
  const entries = await writeChanges(recordType, acceptedChanges, context);
  plan.counts.unchangedCount += acceptedChanges.length - entries.length;
  for (const { action } of entries) {
    const countName = `${action}dCount`;
    plan.counts[countName] = (plan.counts[countName] ?? 0) + 1;
  }
}

/** Plans each of `batches` while PostgreSQL writes the previous one and looks up the next one. */
async function importBatches(recordType, batches, plan, context) {
  const loadBatch = async (batch) =>
    batch && { ...batch, groups: await loadGroups(recordType, batch.groups, context) };

  async function planAndReadBatch({ groups, rowCount }) {
    await yieldToEventLoop();
    await planBatch(recordType, groups, plan, context);
    context.advanceProgress(rowCount);
    return batches.next().value;
  }

  let loadedBatch = await loadBatch(batches.next().value);
  let nextBatch = batches.next().value;
  while (loadedBatch) {
    const steps = [loadBatch(nextBatch), planAndReadBatch(loadedBatch), applyPlan(recordType, plan, context)];
    // A failure must not roll the transaction back while another step can still send a statement.
    [loadedBatch, nextBatch] = await Promise.all(steps).finally(() => Promise.allSettled(steps));
  }
  plan.changes = plan.changes.concat(plan.deferredChanges.splice(0));
  await applyPlan(recordType, plan, context);
}

/**
 * Imports the `sources` of one record type and returns its counts. Valid rows are written even when the import
 * will be rejected, so that the types that reference them can be checked.
 */
export async function importRecordType(recordType, sources, context) {
  await recordType.beforeRows?.(sources, context);
  const { hasRow, readBatches } = await groupRows(recordType, sources, context);
  const plan = createPlan(recordType, hasRow, context);
  for (const source of sources) await rejectShortenedLastLine(source, plan, context);
  const snapshotBaseline = await readSnapshotBaseline(recordType, plan, context);

  await importBatches(recordType, readBatches(), plan, context);
  rejectInvalidLastLine(plan, context);

  if (snapshotBaseline) {
    await planSnapshot(recordType, snapshotBaseline, plan, context);
    await applyPlan(recordType, plan, context);
  }
  await recordType.afterRows?.(plan, context);

  // Autovacuum cannot see uncommitted rows, and the rest of the import needs current statistics.
  if (plan.counts.createdCount >= MIN_ANALYSED_COUNT) await analyseTable(context.transaction, recordType);
  return plan.counts;
}
