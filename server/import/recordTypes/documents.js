import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { extension as lookUpExtension, lookup as lookUpMimeType } from 'mime-types';
import {
  createEnumerationType,
  END_INSTANT,
  IDENTIFIER,
  MEDIUM_TEXT,
  NAME,
  START_INSTANT,
} from '../cells/columnTypes.js';
import { CellError, describeFileSystemError } from '../importErrors.js';
import { courses } from './courses.js';
import { defineRecordType, DELETED_COLUMN, hasFilledCell } from './defineRecordType.js';
import { participants } from './participants.js';
import { runs } from './runs.js';
import { createWithdrawalGuard } from './withdrawals.js';

export const MAX_DOCUMENT_MEGABYTES = 200;

async function inspectFile(source, fileCell) {
  const { sizeBytes, readChunks, declaredType } = await source.openFile(fileCell);
  if (sizeBytes === 0) throw new CellError('is an empty file');
  if (sizeBytes > MAX_DOCUMENT_MEGABYTES * 2 ** 20) {
    throw new CellError(`is larger than ${MAX_DOCUMENT_MEGABYTES} MB`);
  }

  const hash = createHash('sha256');
  for await (const chunk of readChunks()) hash.update(chunk);
  return { sizeBytes, readChunks, declaredType, contentHash: hash.digest('hex') };
}

const findExtension = (fileName) => fileName.match(/\.[a-z0-9]{1,10}$/i)?.[0].toLowerCase();

function chooseExtension({ file, name, declaredType }) {
  // A name such as "Module 1.2" ends in something that is no extension.
  const candidates = [findExtension(name), `.${lookUpExtension(declaredType)}`];
  return findExtension(file) ?? candidates.find((extension) => lookUpMimeType(extension)) ?? '';
}

function hasStoredFile({ storageKey, sizeBytes }, { fileDirectory }) {
  return statSync(path.join(fileDirectory, storageKey), { throwIfNoEntry: false })?.size === sizeBytes;
}

async function completeFileFields({ record, stored, rows }, { storage }) {
  try {
    const { source } = rows.find(({ cells }) => cells.file);
    Object.assign(record, await inspectFile(source, record.file));
  } catch (error) {
    record.fileError = error instanceof CellError ? error.message : describeFileSystemError(error);
  }
  record.fileExtension = chooseExtension(record);
  record.mimeType = lookUpMimeType(record.fileExtension) || 'application/octet-stream';
  // beforeWrite stores the file of a record that has no storageKey.
  if (record.contentHash !== stored?.contentHash || !hasStoredFile(stored, storage)) record.storageKey = null;
}

const RECIPIENT_HEADER_PATTERN = /particip|attendee|customer|delegate|learner|student/i;

const isCourseMaterial = ({ cells, source }) =>
  cells.courseId &&
  !cells.runId &&
  !source.ignoredColumns.some((name) => RECIPIENT_HEADER_PATTERN.test(name));

function findAudienceError({ record: { kind, runId, courseId, participantId }, stored }) {
  if (!runId && !courseId) return { column: 'runId', message: 'is required, unless there is a courseId' };
  if (kind === 'certificate' && !participantId) {
    return { column: 'participantId', message: 'is required for a certificate' };
  }
  if (stored?.participantId && !participantId) {
    const message = 'is required, because the stored document is personal. To share it, give it a new id';
    return { column: 'participantId', message };
  }
  if (participantId && !runId) return { column: 'runId', message: 'is required for a personal document' };
  return undefined;
}

export const documents = defineRecordType({
  name: 'documents',
  table: 'document',
  columns: {
    id: { type: IDENTIFIER },
    runId: { type: IDENTIFIER, references: runs, isOptional: true },
    courseId: { type: IDENTIFIER, references: courses, isOptional: true },
    // Required as a column, so that a misspelt header cannot share personal documents with a whole run.
    participantId: {
      type: IDENTIFIER,
      references: participants,
      allowsEmpty: true,
      isRequiredIn: (row) => !isCourseMaterial(row),
    },
    kind: { type: createEnumerationType(['material', 'certificate']) },
    name: { type: NAME },
    file: { type: MEDIUM_TEXT, isStored: false },
    publishedAt: { type: START_INSTANT, isOptional: true, defaultValue: ({ now }) => now },
    expiresAt: { type: END_INSTANT, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  derivedFields: ['mimeType', 'fileExtension', 'sizeBytes', 'contentHash', 'storageKey', 'announcedHash'],
  requiresEveryRow: true,

  async completeRecord(group, context) {
    const { record, stored } = group;
    // A row that names both a run and its course gets the narrower audience.
    if (hasFilledCell(group, 'runId')) record.courseId = null;
    else if (hasFilledCell(group, 'courseId')) record.runId = null;
    if (record.participantId !== stored?.participantId) record.announcedHash = null;
    if (record.file) await completeFileFields(group, context);
  },

  validateRecord(group) {
    const { fileError } = group.record;
    return findAudienceError(group) ?? (fileError && { column: 'file', message: fileError });
  },

  reviewChanges: createWithdrawalGuard(['kind', 'runId', 'courseId', 'participantId', 'contentHash']),

  async beforeWrite(changes, { files }) {
    for (const { action, record, stored } of changes.filter((change) => !change.record.storageKey)) {
      if (stored) await files.releaseFile(stored.storageKey);
      if (action !== 'delete') record.storageKey = await files.addFile(record.readChunks());
    }
  },
});
