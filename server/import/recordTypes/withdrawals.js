import { hash } from 'node:crypto';
import { insertWithdrawnHashes, listWithdrawnHashes } from '../../queries/withdrawals.js';

/**
 * Creates the `reviewChanges` hook that keeps a nightly export from restoring a version of a record that staff have
 * withdrawn or replaced. A version consists of the record's id and `fields`.
 */
export function createWithdrawalGuard(fields) {
  const hashVersion = (record) =>
    hash('sha256', JSON.stringify(['externalId', ...fields].map((field) => record[field])));
  const hasNewVersion = ({ record, stored }) =>
    !record.deleted && (!stored || hashVersion(record) !== hashVersion(stored));

  return async (changes, { transaction, options, summary }) => {
    if (options.isStaffAction) {
      const hashes = changes
        .filter((change) => change.stored && (change.record.deleted || hasNewVersion(change)))
        .map(({ stored }) => hashVersion(stored));
      await insertWithdrawnHashes(transaction, hashes);
      return;
    }

    const candidates = changes.filter(hasNewVersion);
    if (candidates.length === 0) return;
    const hashes = candidates.map(({ record }) => hashVersion(record));
    const withdrawnHashes = new Set(await listWithdrawnHashes(transaction, hashes));
    for (const change of candidates.filter((_, index) => withdrawnHashes.has(hashes[index]))) {
      summary.addRecord('withdrawnRecord', change.record.externalId);
      change.record = change.stored ?? { ...change.record, deleted: true };
    }
  };
}
