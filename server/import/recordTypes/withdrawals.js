import { hash } from 'node:crypto';
import { insertWithdrawnHashes, listWithdrawnHashes } from '../../queries/withdrawals.js';

/**
 * Creates the `reviewChanges` hook that keeps a nightly export from restoring a record that staff have withdrawn,
 * while its id and `fields` are the same. `options.isWithdrawal` marks the deletion, and `options.restoresWithdrawn`
 * a deliberate publication.
 */
export function createWithdrawalGuard(fields) {
  const hashRecord = (record) =>
    hash('sha256', JSON.stringify(['externalId', ...fields].map((field) => record[field])));

  return async (changes, { transaction, options, summary }) => {
    if (options.isWithdrawal) {
      await insertWithdrawnHashes(
        transaction,
        changes.map(({ stored }) => hashRecord(stored)),
      );
    }
    const creations = changes.filter(({ stored }) => !stored);
    if (creations.length === 0 || options.restoresWithdrawn) return;

    const hashes = creations.map(({ record }) => hashRecord(record));
    const withdrawnHashes = new Set(await listWithdrawnHashes(transaction, hashes));
    for (const { record } of creations.filter((_, index) => withdrawnHashes.has(hashes[index]))) {
      record.deleted = true;
      summary.addRecord('withdrawnRecord', record.externalId);
    }
  };
}
