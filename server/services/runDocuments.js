import { createHash, hash } from 'node:crypto';
import { createValidationError, requireRecord } from '../errors.js';
import { escapeCell } from '../import/cells/escapeCell.js';
import { ImportRejectedError } from '../import/importErrors.js';
import { importRecords } from '../import/importRecords.js';
import { createJsonSources } from '../import/sources/jsonSources.js';
import { listMentionedParticipants, listRunParticipants } from '../queries/staffParticipants.js';
import { findRunSummary, listRunDocuments } from '../queries/staffRuns.js';
import { matchFileNames } from './fileMatching.js';
import { contractDigraphs } from './nameMatching.js';

export async function requireRunSummary(database, externalId) {
  return requireRecord(await findRunSummary(database, externalId), `No run has the id ${externalId}.`);
}

export const buildCertificateName = (run) => `${[...run.title].slice(0, 140).join('')} certificate`;

/** Returns the `participants` of `run`, and the `matches` that matchFileNames finds for `fileNames`. */
export async function matchRunFiles(database, run, fileNames) {
  const participants = await listRunParticipants(database, run.id);
  const otherParticipants = await listMentionedParticipants(database, run.id, [
    ...fileNames,
    ...fileNames.map(contractDigraphs),
  ]);
  return { participants, matches: matchFileNames(fileNames, participants, otherParticipants) };
}

const getAudienceKey = ({ participantExternalId, isCourseWide }) =>
  JSON.stringify([participantExternalId ?? null, Boolean(isCourseWide)]);

async function hashFile({ readChunks }) {
  const contentHash = createHash('sha256');
  for await (const chunk of readChunks()) contentHash.update(chunk);
  return contentHash.digest('hex');
}

/** Returns the one of `storedDocuments` that has the audience of `document`, and its name or else its content. */
async function findReplacedDocument(storedDocuments, document, openFile) {
  const candidates = storedDocuments.filter((stored) => getAudienceKey(stored) === getAudienceKey(document));
  if (candidates.length === 0) return undefined;
  const namesake = candidates.find(({ name }) => name === document.name);
  if (namesake) return namesake;
  const contentHash = await hashFile(await openFile(document.fileName));
  return candidates.find((stored) => stored.contentHash === contentHash);
}

function buildDocumentRow({ run, kind, expiresAt, storedIdDigest }, document, replacedDocument) {
  const { fileName, name, participantExternalId = '', isCourseWide } = document;
  const scope = isCourseWide ? { courseId: run.courseExternalId } : { runId: run.externalId };
  // Derived, so that two concurrent publications of one document do not store it twice. storedIdDigest keeps it
  // apart from the id of a document that had this name before it was renamed.
  const digest = hash('sha256', JSON.stringify([scope, participantExternalId, name, storedIdDigest])).slice(
    0,
    16,
  );
  return {
    id: replacedDocument?.externalId ?? `${kind}-${digest}`,
    ...scope,
    participantId: participantExternalId,
    kind,
    name: escapeCell(name),
    file: fileName,
    ...(expiresAt && { expiresAt }),
  };
}

function assertDistinctDocuments(rows) {
  const fileNamesByKey = new Map();
  for (const { id, file, kind, name, participantId, courseId } of rows) {
    for (const key of [id, JSON.stringify([name, participantId, courseId])]) {
      if (fileNamesByKey.has(key)) {
        const conflict = kind === 'certificate' ? 'are for the same person' : 'would replace each other';
        const message = `${fileNamesByKey.get(key)} and ${file} ${conflict}. Change or leave out one of them.`;
        throw createValidationError([{ field: '', message }]);
      }
      fileNamesByKey.set(key, file);
    }
  }
}

/** Another import can cancel or delete an enrolment between the matching and the import lock. */
function assertEnrolmentsWereActive({ changeSet }) {
  if (changeSet.enrolments.every(({ before }) => before && before.status !== 'cancelled')) return;
  const message = 'A booking has just been cancelled, so nothing was published. Check the matches again.';
  throw createValidationError([{ field: '', message }]);
}

/**
 * Publishes the `documents` (`{ fileName, name, participantExternalId, isCourseWide }`) of one `kind` in `run`, and
 * returns the import's report. A certificate completes its enrolment. `openFile(fileName)` is that of a source.
 */
export async function publishRunDocuments(dependencies, { documents, openFile, dryRun, ...publication }) {
  const { run, kind } = publication;
  const storedDocuments = (await listRunDocuments(dependencies.database, run.id)).filter(
    (stored) => stored.kind === kind,
  );
  const storedIdDigest = hash('sha256', storedDocuments.map(({ externalId }) => externalId).join());
  const rows = [];
  for (const document of documents) {
    const replacedDocument = await findReplacedDocument(storedDocuments, document, openFile);
    rows.push(buildDocumentRow({ ...publication, storedIdDigest }, document, replacedDocument));
  }
  assertDistinctDocuments(rows);

  const enrolments =
    kind === 'certificate' &&
    rows.map(({ participantId, runId }) => ({ participantId, runId, status: 'completed' }));
  // A source trims and normalises its cells, which could turn one file's name into another's.
  const sources = createJsonSources(
    { enrolments, documents: rows.map((row, index) => ({ ...row, file: `${index}/${row.file}` })) },
    { openFile: (fileCell) => openFile(rows[Number.parseInt(fileCell, 10)].file) },
  );
  try {
    return await importRecords(dependencies, sources, {
      dryRun,
      isStaffAction: true,
      reviewOutcome: assertEnrolmentsWereActive,
    });
  } catch (error) {
    if (!(error instanceof ImportRejectedError)) throw error;
    const sentences = error.details.map(({ row, column, value, message }) =>
      column === 'file' ? `${rows[row - 1].file} ${message}.` : `“${value}” ${message}.`,
    );
    throw createValidationError([
      { field: '', message: ['Nothing was published.', ...new Set(sentences)].join(' ') },
    ]);
  }
}
