import { importRecords } from './importRecords.js';
import { readFileSources } from './sources/fileSources.js';

/** Imports the files and directories in `paths`. `options` are those of readFileSources and importRecords. */
export async function importPaths(dependencies, paths, options) {
  const { sources, ignoredFiles } = await readFileSources(paths, options);
  return { ...(await importRecords(dependencies, sources, options)), ignoredFiles };
}
