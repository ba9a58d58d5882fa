import { ImportRejectedError } from '../import/importErrors.js';
import { importRecords } from '../import/importRecords.js';
import { readFileSources } from '../import/sources/fileSources.js';
import { formatImportError, formatImportReport } from './formatImportReport.js';

async function runImport(dependencies, paths, options) {
  try {
    const { sources } = await readFileSources(paths, options);
    console.log(formatImportReport(await importRecords(dependencies, sources, options)));
  } catch (error) {
    if (error instanceof ImportRejectedError) console.error(error.details.map(formatImportError).join('\n'));
    throw error;
  }
}

export function addImportCommand(program, createAction) {
  program
    .command('import')
    .description('add and update records from CSV files, in one transaction')
    .argument('<path...>', 'files, or directories of files, named after their record type')
    .action(createAction(runImport));
}
