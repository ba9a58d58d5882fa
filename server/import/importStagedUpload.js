import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCommitHook, runRecordedAction } from '../services/staffActions.js';
import { completeUpload } from '../services/stagedUploads.js';
import { formatChangeCounts } from '../templates/statusText.js';
import { MAX_NAMED_RECORD_COUNT } from './createSummary.js';
import { hashOutcome } from './hashOutcome.js';
import { CellError } from './importErrors.js';
import { importRecords } from './importRecords.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';
import { readFileSources } from './sources/fileSources.js';
import { selectRecordTypes } from './sources/selectRecordTypes.js';
import { listOutgoing } from './summariseImport.js';

/** Thrown to roll back an import whose outcome is not that of its dry run. */
class OutcomeChanged extends Error {}

/** A mapping that reads a single file also reads a single CSV upload that has another name. */
function adaptMapping(mapping, [file, ...otherFiles]) {
  const mappedNames = new Set(Object.values(mapping ?? {}).flatMap((typeMapping) => typeMapping.file ?? []));
  const isUnnamedCsv = !/\.xlsx$/i.test(file.name) && selectRecordTypes(file.name, { mapping }).length === 0;
  if (mappedNames.size !== 1 || otherFiles.length > 0 || !isUnnamedCsv) return mapping;
  return Object.fromEntries(
    Object.entries(mapping).map(([name, typeMapping]) => [
      name,
      { ...typeMapping, file: typeMapping.file && file.name },
    ]),
  );
}

/** Reads `files` through links that have their uploaded names, from which the record types follow. */
async function readStagedSources({ fileDirectory }, files, options) {
  const directory = await mkdtemp(path.join(tmpdir(), 'courseday-import-'));
  try {
    for (const { name, storageKey } of files) {
      await symlink(path.join(fileDirectory, storageKey), path.join(directory, name));
    }
    return await readFileSources(
      files.map(({ name }) => path.join(directory, name)),
      options,
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

function rejectDocumentFile() {
  throw new CellError("cannot be imported here. Upload documents on their run's page");
}

function groupOutgoing(outgoing) {
  const groupsByTitle = new Map();
  for (const { title, email } of outgoing) {
    if (!groupsByTitle.has(title)) groupsByTitle.set(title, { title, count: 0, emails: [] });
    const group = groupsByTitle.get(title);
    group.count += 1;
    if (group.count <= MAX_NAMED_RECORD_COUNT) group.emails.push(email);
  }
  return [...groupsByTitle.values()];
}

function formatImportSummary(report) {
  const counts = RECORD_TYPES.map(({ name }) => report[name] ?? {});
  return `Applied an import: ${formatChangeCounts({ ...report, counts }).join(', ') || 'no rows'}.`;
}

/**
 * Checks or applies `upload`, as its state says, and returns the report with its `outcomeHash`. An application whose
 * hash differs from that of `upload` is rolled back, and its report has `isDryRun`.
 */
export async function importStagedUpload(dependencies, { upload, mapping, progressCounts }) {
  const { id, staffEmail, files, options, state } = upload;
  const { sources, ignoredFiles } = await readStagedSources(dependencies.storage, files, {
    ...options,
    mapping: adaptMapping(mapping, files),
  });
  for (const source of sources) source.openFile = rejectDocumentFile;

  let report;
  function reviewOutcome(outcome) {
    const outgoing = listOutgoing(outcome.notifications);
    const outcomeHash = hashOutcome({ ...outcome, outgoing, options });
    report = { ...outcome.report, ignoredFiles, outgoing: groupOutgoing(outgoing), outcomeHash };
    if (state === 'applying' && outcomeHash !== upload.outcomeHash) throw new OutcomeChanged();
  }

  const importOptions = {
    ...options,
    dryRun: state !== 'applying',
    reviewOutcome,
    onProgress: (...rowCounts) => progressCounts.set(rowCounts),
  };
  try {
    await runRecordedAction(
      addCommitHook(dependencies, (scope) => completeUpload(scope, upload, report)),
      { id, staffEmail, formatSummary: formatImportSummary },
      (recordingDependencies) => importRecords(recordingDependencies, sources, importOptions),
    );
    return report;
  } catch (error) {
    if (error instanceof OutcomeChanged) return { ...report, isDryRun: true };
    throw error;
  }
}
