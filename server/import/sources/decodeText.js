import { isAscii, isUtf8 } from 'node:buffer';
import { SourceError } from '../importErrors.js';

export const CHUNK_BYTES = 2 ** 17;

const createEncodingError = (encoding, reason) =>
  new SourceError(
    `is not ${encoding.toUpperCase()} text: ${reason}. Save it as "CSV UTF-8", or name its encoding with --encoding ` +
      '(windows-1252 for Excel\'s plain "CSV", utf-16le for "Unicode Text")',
  );

/** Yields the text of `bytes` in chunks, so that a large file is never in memory as one string. */
export function* decodeText(bytes, encoding) {
  // Any bytes decode as windows-1252, so naming it for a UTF-8 file would silently garble every accent.
  if (encoding !== 'utf-8' && isUtf8(bytes) && !isAscii(bytes)) {
    throw new SourceError(
      `is UTF-8, not ${encoding}. --encoding applies to every file; use "encoding" in --mapping for a single one`,
    );
  }

  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // The last chunk is empty and ends the stream.
    for (let offset = 0; offset < bytes.length + CHUNK_BYTES; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      const text = decoder.decode(chunk, { stream: chunk.length > 0 });
      if (text.includes('\0')) throw createEncodingError(encoding, 'it contains NUL characters');
      if (text) yield text;
    }
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw createEncodingError(encoding, 'it contains invalid bytes or ends inside a character');
  }
}
