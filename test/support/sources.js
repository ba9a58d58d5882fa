import { readFileSources } from '../../server/import/sources/fileSources.js';
import { createTemporaryDirectory } from './temporaryFiles.js';

/** Reads the files in `contentsByPath` without importing them, and returns their sources by record type name. */
export async function readSources(contentsByPath, options) {
  const { sources } = await readFileSources([createTemporaryDirectory(contentsByPath)], options);
  return Object.fromEntries(sources.map((source) => [source.recordType.name, source]));
}

export function listCells(source) {
  return Array.from({ length: source.rowCount }, (_, rowIndex) => source.getCells(rowIndex));
}
