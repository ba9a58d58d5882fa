import { readdir } from 'node:fs/promises';
import { OperatorError } from '../errors.js';
import { describeFileSystemError } from '../import/importErrors.js';
import { createDocumentOpener } from '../import/sources/documentFiles.js';
import { describeMatchProblem, isSystemFile } from '../services/fileMatching.js';
import {
  buildCertificateName,
  matchRunFiles,
  publishRunDocuments,
  requireRunSummary,
} from '../services/runDocuments.js';
import { joinTerminalLines } from './terminalText.js';

const SKIPPED_FILES_EXIT_CODE = 2;

async function listDirectoryEntries(directory) {
  const entries = await readdir(directory, { withFileTypes: true }).catch((error) => {
    throw new OperatorError(`${directory} ${describeFileSystemError(error)}.`);
  });
  const listNames = (isFile) =>
    entries
      .filter((entry) => entry.isFile() === isFile && !isSystemFile(entry.name))
      .map(({ name }) => name)
      .sort();
  return { fileNames: listNames(true), otherNames: listNames(false) };
}

function formatMatch(match) {
  const { fileName, participant } = match;
  return participant
    ? `${fileName} → ${participant.fullName} (${participant.externalId})`
    : `Skipped ${fileName}: ${describeMatchProblem(match)}.`;
}

async function runImportCertificates(dependencies, directory, { run: runId, name, expiresAt, dryRun }) {
  const run = await requireRunSummary(dependencies.database, runId);
  const { fileNames, otherNames } = await listDirectoryEntries(directory);
  const { matches, participants } = await matchRunFiles(dependencies.database, run, fileNames);
  const otherLines = otherNames.map((otherName) => `Skipped ${otherName}: Not a regular file.`);
  console.log(joinTerminalLines([...matches.map(formatMatch), ...otherLines]));

  const documents = matches
    .filter(({ participant }) => participant)
    .map(({ fileName, participant }) => ({
      fileName,
      name: name?.trim() || buildCertificateName(run),
      participantExternalId: participant.externalId,
    }));
  if (documents.length === 0) {
    throw new OperatorError(`No file in ${directory} matches one participant of ${runId}.`);
  }
  const report = await publishRunDocuments(dependencies, {
    run,
    kind: 'certificate',
    documents,
    expiresAt,
    dryRun,
    openFile: createDocumentOpener(directory),
  });

  const { createdCount, updatedCount, unchangedCount } = report.documents;
  const skippedCount = matches.length + otherNames.length - documents.length;
  const lines = [
    ...participants
      .filter(({ status }) => !['cancelled', 'no_show'].includes(status))
      .filter((participant) => !matches.some((match) => match.participant === participant))
      .map(({ fullName, externalId }) => `No file for ${fullName} (${externalId}).`),
    `Certificates: ${createdCount} created, ${updatedCount} replaced, ${unchangedCount} unchanged`,
    `Enrolments completed: ${report.enrolments.updatedCount}`,
    skippedCount > 0 &&
      `Files skipped: ${skippedCount}. A file that is named exactly after an id is unambiguous.`,
    dryRun && 'Dry run: nothing was stored or sent.',
  ];
  console.log(joinTerminalLines(lines.filter(Boolean)));
  if (skippedCount > 0) process.exitCode = SKIPPED_FILES_EXIT_CODE;
}

export function addCertificateCommand(program, createAction) {
  program
    .command('import-certificates')
    .description(
      'publish certificates and complete their enrolments; exit with status 2 if a file is skipped',
    )
    .argument('<directory>', "files that are named after a participant's id, address or name")
    .requiredOption('--run <runId>', 'the run that they belong to')
    .option('--expires-at <date>', 'the last day on which they are valid, such as 2031-03-27')
    .option('--name <text>', "their name in the app; a participant's certificate of that name is replaced")
    .option('--dry-run', 'list the matches and store nothing')
    .action(createAction(runImportCertificates));
}
