import { listReferences } from '../queries/importRecords.js';
import { IDENTIFIER } from './cells/columnTypes.js';

export const isIdentifier = (cell) => Boolean(cell) && IDENTIFIER.schema.safeParse(cell).success;

/**
 * Creates the lookup of referenced records (`{ id, externalId }` and what referring rows need) by `field`, which
 * is 'externalId' or 'id'. It is filled one batch at a time.
 */
export function createReferenceCache(transaction) {
  const indexesByType = new Map();

  function getIndex(referencedType, field) {
    if (!indexesByType.has(referencedType)) {
      indexesByType.set(referencedType, { externalId: new Map(), id: new Map() });
    }
    return indexesByType.get(referencedType)[field];
  }

  return {
    async loadReferences(referencedType, field, values) {
      const index = getIndex(referencedType, field);
      const missingValues = [...new Set(values.filter((value) => !index.has(value)))].filter(isIdentifier);
      if (missingValues.length === 0) return;
      for (const reference of await listReferences(transaction, referencedType, field, missingValues)) {
        index.set(reference[field], reference);
      }
    },
    /** Returns the ids of the records of `referencedType` that imported rows have named. */
    listNamedIds: (referencedType) =>
      [...getIndex(referencedType, 'externalId').values()].map(({ id }) => id),
    findReference: (referencedType, field, value) => getIndex(referencedType, field).get(value),
  };
}
