import { isAscii, isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { SourceError } from '../importErrors.js';
import { findHeader, MAX_HEADER_ROW_NUMBER } from './findHeader.js';
import { packRow } from './packedRows.js';
import { ROW_LIMIT_MESSAGE } from './tableSource.js';

const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([^\r\n])"?[,;\t]*(?:\r\n|\n|\r)/i;
const HEADER_SAMPLE_LENGTH = 100_000;
// A worksheet's size: Excel can save that many rows, of which most are empty.
const MAX_LINE_COUNT = 2 ** 20;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  on_record: packRow,
};

function decodeText(bytes, encoding) {
  // Any bytes decode as windows-1252, so naming it for a UTF-8 file would silently garble every accent.
  if (encoding !== 'utf-8' && isUtf8(bytes) && !isAscii(bytes)) {
    throw new SourceError(
      `is UTF-8, not ${encoding}. --encoding applies to every file; use "encoding" in --mapping for a single one`,
    );
  }
  let failureReason = 'it contains invalid bytes';
  try {
    // Without `stream`, Node 20 decodes windows-1252 as ISO 8859-1 and loses characters such as € and ’.
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes, {
      stream: encoding === 'windows-1252',
    });
    if (!text.includes('\0')) return text;
    failureReason = 'it contains NUL characters';
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
  }
  throw new SourceError(
    `is not ${encoding.toUpperCase()} text: ${failureReason}. Save it as "CSV UTF-8", or name its encoding with --encoding ` +
      '(windows-1252 for Excel\'s plain "CSV", utf-16le for "Unicode Text")',
  );
}

/** Returns the delimiter with which the start of `text` has the most complete header. */
function detectDelimiter(text, recordType, mapping) {
  const sample = text.slice(0, HEADER_SAMPLE_LENGTH);
  const columnCounts = DELIMITERS.map((delimiter) => {
    const options = {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    };
    return findHeader(parse(sample, options), recordType, mapping).columns.length;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

/** Parses `bytes` into packed rows whose index + 1 is the row number that a spreadsheet shows. */
export function readCsvRows(bytes, { recordType, mapping, encoding = 'utf-8' }) {
  const fileText = decodeText(bytes, mapping?.encoding ?? encoding);
  const [separatorLine = '', declaredDelimiter] = fileText.match(SEPARATOR_LINE_PATTERN) ?? [];
  const text = fileText.slice(separatorLine.length);
  try {
    const delimiter = declaredDelimiter ?? detectDelimiter(text, recordType, mapping);
    const rows = parse(text, { ...PARSER_OPTIONS, delimiter, to: MAX_LINE_COUNT + 1 });
    if (rows.length > MAX_LINE_COUNT) throw new SourceError(ROW_LIMIT_MESSAGE);
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SourceError(
      'has a double quote that is not closed where its cell ends. Write a quote inside a quoted cell as ""',
      error.records + 1,
    );
  }
}
