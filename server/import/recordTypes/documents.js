import { createHash } from 'node:crypto';
import { extension as lookUpExtension, lookup as lookUpMimeType } from 'mime-types';
import {
  createEnumerationType,
  END_INSTANT,
  IDENTIFIER,
  MEDIUM_TEXT,
  SHORT_TEXT,
  START_INSTANT,
} from '../cells/columnTypes.js';
import { CellError, describeFileSystemError } from '../importErrors.js';
import { defineRecordType, DELETED_COLUMN } from './defineRecordType.js';
import { participants } from './participants.js';
import { runs } from './runs.js';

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
const hasNewContent = ({ record, stored }) => record.contentHash !== stored?.contentHash;

function chooseExtension({ file, name, declaredType }) {
  // A name such as "Module 1.2" ends in something that is no extension.
  const candidates = [findExtension(name), `.${lookUpExtension(declaredType)}`];
  return findExtension(file) ?? candidates.find((extension) => lookUpMimeType(extension)) ?? '';
}

export const documents = defineRecordType({
  name: 'documents',
  table: 'document',
  columns: {
    id: { type: IDENTIFIER },
    runId: { type: IDENTIFIER, references: runs },
    // Required as a column, so that a misspelt header cannot share personal documents with a whole run.
    participantId: { type: IDENTIFIER, references: participants, allowsEmpty: true },
    kind: { type: createEnumerationType(['material', 'certificate']) },
    name: { type: SHORT_TEXT },
    file: { type: MEDIUM_TEXT, isStored: false },
    publishedAt: { type: START_INSTANT, isOptional: true, defaultValue: ({ now }) => now },
    expiresAt: { type: END_INSTANT, isOptional: true },
    deleted: DELETED_COLUMN,
  },
  derivedFields: ['mimeType', 'fileExtension', 'sizeBytes', 'contentHash', 'storageKey', 'announcedHash'],

  async completeRecord({ record, stored, source }) {
    try {
      Object.assign(record, await inspectFile(source, record.file));
    } catch (error) {
      record.fileError = error instanceof CellError ? error.message : describeFileSystemError(error);
    }
    record.fileExtension = chooseExtension(record);
    record.mimeType = lookUpMimeType(record.fileExtension) || 'application/octet-stream';
    if (record.participantId !== stored?.participantId) record.announcedHash = null;
  },

  validateRecord({ record }) {
    if (record.kind === 'certificate' && !record.participantId) {
      return { column: 'participantId', message: 'is required for a certificate' };
    }
    return record.fileError && { column: 'file', message: record.fileError };
  },

  async beforeWrite(changes, { files }) {
    for (const { action, record, stored } of changes.filter(hasNewContent)) {
      if (stored) await files.releaseFile(stored.storageKey);
      if (action !== 'delete') record.storageKey = await files.addFile(record.readChunks());
    }
  },
});
