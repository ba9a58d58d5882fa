import pLimit from 'p-limit';
import { CancelledError, rethrowAsStorageError } from '@/utils/errors';

const FORMAT_VERSION = 1;
// At most 3 UTF-8 bytes per code unit, which keeps an entry under 1 MB. Android cannot read one over 2 MB.
const MAX_CHUNK_LENGTH = 300_000;

function splitIntoChunks(text) {
  const chunks = [];
  for (let startIndex = 0; startIndex < text.length;) {
    // A surrogate pair must stay in one chunk to survive the conversion to UTF-8.
    const isPairSplit = text.codePointAt(startIndex + MAX_CHUNK_LENGTH - 1) > 0xffff;
    const endIndex = startIndex + MAX_CHUNK_LENGTH + (isPairSplit ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/**
 * Stores JSON values of any size under `scope`: 'device' for what outlives a sign-out, 'account' for the rest.
 * A value is a header entry, `{ version, chunkCount }`, and that many entries of JSON text.
 */
export function createStorage(keyValueStore, scope) {
  const keyPrefix = `courseday/${scope}/`;
  const runSerially = pLimit(1);
  const listChunkKeys = (name, chunkCount) =>
    Array.from({ length: chunkCount }, (_, index) => `${keyPrefix}${name}#${index}`);

  async function readChunks(name) {
    const header = JSON.parse(await keyValueStore.getItem(`${keyPrefix}${name}#`));
    if (header?.version !== FORMAT_VERSION) return undefined;
    const entries = await keyValueStore.multiGet(listChunkKeys(name, header.chunkCount));
    return JSON.parse(entries.map(([, chunk]) => chunk).join(''));
  }

  async function removeKeys(namePrefix, keptKeys = []) {
    const keys = (await keyValueStore.getAllKeys()).filter(
      (key) => key.startsWith(keyPrefix + namePrefix) && !keptKeys.includes(key),
    );
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }

  async function writeChunks(name, value) {
    const chunks = splitIntoChunks(JSON.stringify(value));
    const entries = [
      ...listChunkKeys(name, chunks.length).map((key, index) => [key, chunks[index]]),
      [`${keyPrefix}${name}#`, JSON.stringify({ version: FORMAT_VERSION, chunkCount: chunks.length })],
    ];
    await keyValueStore.multiSet(entries);
    await removeKeys(
      `${name}#`,
      entries.map(([key]) => key),
    );
  }

  const runWrite = (operation) => runSerially(operation).catch(rethrowAsStorageError);

  return {
    /** Resolves with undefined when `name` is absent or corrupt. Rejects when storage cannot be read. */
    readValue: (name) =>
      runSerially(() => readChunks(name)).catch((error) => {
        if (!(error instanceof SyntaxError)) rethrowAsStorageError(error);
      }),
    writeValue: (name, value) => runWrite(() => writeChunks(name, value)),
    removeValue: (name) => runWrite(() => removeKeys(`${name}#`)),
    removeAllValues: () => runWrite(() => removeKeys('')),
  };
}

/** Returns a view of `storage` that refuses every operation once `signal` has aborted. */
export function restrictStorage(storage, signal) {
  const guardOperation =
    (operation) =>
    (...operationArguments) =>
      signal.aborted ? Promise.reject(new CancelledError()) : operation(...operationArguments);
  return Object.fromEntries(
    Object.entries(storage).map(([name, operation]) => [name, guardOperation(operation)]),
  );
}
