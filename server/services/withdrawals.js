import { importRecords } from '../import/importRecords.js';
import { createJsonSources } from '../import/sources/jsonSources.js';

/** Deletes `externalId` of the record type `typeName`, so that later imports skip that version of it. */
export function withdrawRecord(dependencies, typeName, externalId) {
  const sources = createJsonSources({ [typeName]: [{ id: externalId, deleted: true }] });
  return importRecords(dependencies, sources, { isStaffAction: true });
}
