import { isAscii, isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse as createParser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { SourceError } from '../importErrors.js';
import { findHeader, MAX_HEADER_ROW_NUMBER } from './findHeader.js';
import { MAX_LINE_COUNT, packRow, ROW_LIMIT_MESSAGE } from './packedRows.js';

const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([^\r\n])"?[,;\t]*(?:\r\n|\n|\r)/i;
const CHUNK_BYTES = 2 ** 17;
const ENCODING_ADVICE =
  'Save it as "CSV UTF-8", or name its encoding with --encoding ' +
  '(windows-1252 for Excel\'s plain "CSV", utf-16le for "Unicode Text")';

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

function selectEncoding(bytes, recordTypes, { mapping, encoding: defaultEncoding = 'utf-8' }) {
  const encoding = recordTypes.map(({ name }) => mapping?.[name]?.encoding).find(Boolean) ?? defaultEncoding;
  // Any bytes decode as windows-1252, so naming it for a UTF-8 file would silently garble every accent.
  if (encoding === 'utf-8' || isAscii(bytes) || !isUtf8(bytes)) return encoding;
  throw new SourceError(
    `is UTF-8, not ${encoding}. --encoding applies to every file; use "encoding" in --mapping for a single one`,
  );
}

function* decodeChunks(bytes, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  // The last chunk is empty and ends the stream.
  for (let offset = 0; offset < bytes.length + CHUNK_BYTES; offset += CHUNK_BYTES) {
    const text = decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), {
      stream: offset < bytes.length,
    });
    if (text.includes('\0')) throw new SourceError(`contains NUL characters. ${ENCODING_ADVICE}`);
    if (text) yield text;
  }
}

/** Returns the delimiter with which `sample`, the start of a file, has the most complete header. */
function detectDelimiter(sample, recordTypes, mapping) {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const options = {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    };
    return findHeader(parse(sample, options).map(packRow), recordTypes, mapping).matches.length;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

async function parseChunks(chunks, recordTypes, mapping) {
  const firstChunk = chunks.next().value ?? '';
  const [separatorLine = '', declaredDelimiter] = firstChunk.match(SEPARATOR_LINE_PATTERN) ?? [];
  let lastChunk = firstChunk.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(lastChunk, recordTypes, mapping);

  const rows = [];
  const parser = createParser({ ...PARSER_OPTIONS, delimiter }).on('data', (cells) => {
    if (rows.push(packRow(cells)) > MAX_LINE_COUNT) parser.destroy(new SourceError(ROW_LIMIT_MESSAGE));
  });
  await pipeline(function* () {
    yield lastChunk;
    for (lastChunk of chunks) yield lastChunk;
  }, parser);
  return { rows, isDelimited: true, isUnterminated: !/[\r\n] *$/.test(lastChunk) };
}

/** Parses `bytes` into the content of a table (see readTables.js). `options` has `encoding` and `mapping`. */
export async function readCsvTable(bytes, recordTypes, options) {
  const encoding = selectEncoding(bytes, recordTypes, options);
  try {
    return await parseChunks(decodeChunks(bytes, encoding), recordTypes, options.mapping);
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new SourceError(`is not ${encoding.toUpperCase()} text, or is cut short. ${ENCODING_ADVICE}`);
    }
    if (!(error instanceof CsvError)) throw error;
    throw new SourceError(
      'has a double quote that is not closed where its cell ends. Write a quote inside a quoted cell as ""',
      error.records + 1,
    );
  }
}
