import { listReferences } from '../queries/importRecords.js';

/** Creates the lookup from a provider's identifier to the stored record, filled one batch at a time. */
export function createReferenceCache(transaction) {
  const referencesByType = new Map();

  async function loadColumn({ name, type, references: referencedType }, rows) {
    if (!referencesByType.has(referencedType)) referencesByType.set(referencedType, new Map());
    const references = referencesByType.get(referencedType);
    const missingIds = [...new Set(rows.map(({ cells }) => cells[name]))].filter(
      (externalId) => !references.has(externalId) && type.schema.safeParse(externalId).success,
    );
    if (missingIds.length === 0) return;
    for (const reference of await listReferences(transaction, referencedType, missingIds)) {
      references.set(reference.externalId, reference);
    }
  }

  return {
    async loadReferences(recordType, rows) {
      for (const column of recordType.columns) if (column.references) await loadColumn(column, rows);
    },
    findReference: (referencedType, externalId) => referencesByType.get(referencedType).get(externalId),
  };
}
