import { pipeline } from 'node:stream/promises';
import { CsvError, parse as createParser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { SourceError } from '../importErrors.js';
import { CHUNK_BYTES, decodeText } from './decodeText.js';
import { findHeader, MAX_HEADER_ROW_NUMBER } from './findHeader.js';
import { createRowList, MAX_LINE_COUNT, packRow, ROW_LIMIT_MESSAGE, unpackRow } from './packedRows.js';
import { rejoinEntities } from './rejoinEntities.js';

const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([^\r\n])"?[,;\t]*(?:\r\n|\n|\r)/i;
const MAX_ROW_LENGTH = 2_000_000;
const ROW_LENGTH_MESSAGE = `has a row of more than ${MAX_ROW_LENGTH.toLocaleString('en')} characters. Check it for a double quote that is not closed`;
const QUOTE_MESSAGE =
  'has a double quote that is not closed where its cell ends. Write a quote inside a quoted cell as ""';

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

/**
 * Returns the `delimiter` with which `firstChunk` has the most complete header, the `titleRows` above that header
 * and the `remainingText` from it on. The parser is four times slower on rows that are longer than its first.
 */
function locateHeader(firstChunk, recordTypes, mapping) {
  const [separatorLine = '', declaredDelimiter] = firstChunk.match(SEPARATOR_LINE_PATTERN) ?? [];
  const sample = Buffer.from(firstChunk.slice(separatorLine.length));
  const sampleOptions = {
    ...PARSER_OPTIONS,
    to: MAX_HEADER_ROW_NUMBER,
    info: true,
    skip_records_with_error: true,
  };

  const candidates = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map((delimiter) => {
    const records = parse(sample, { ...sampleOptions, delimiter });
    const rows = records.map(({ record }) => packRow(record));
    const { rowIndex, matches } = findHeader(rows, recordTypes, mapping);
    return {
      delimiter,
      matchCount: matches.length,
      headerCellCount: records[rowIndex]?.record.length ?? 0,
      titleRows: rows.slice(0, Math.max(rowIndex, 0)),
      remainingText: sample.subarray(records[rowIndex - 1]?.info.bytes).toString(),
    };
  });
  return candidates.reduce((best, candidate) => (candidate.matchCount > best.matchCount ? candidate : best));
}

async function parseChunks(chunks, recordTypes, mapping) {
  const { delimiter, headerCellCount, titleRows, remainingText } = locateHeader(
    chunks.next().value ?? '',
    recordTypes,
    mapping,
  );
  const rows = createRowList();
  for (const row of titleRows) rows.push(row);
  const cellCounts = titleRows.map((row) => unpackRow(row).length);
  let lastChunk = remainingText;
  let pendingLength = 0;

  function* supplyChunks() {
    yield remainingText;
    for (lastChunk of chunks) {
      pendingLength += lastChunk.length;
      if (pendingLength > MAX_ROW_LENGTH + CHUNK_BYTES) {
        throw new SourceError(ROW_LENGTH_MESSAGE, rows.length + 1);
      }
      yield lastChunk;
    }
  }

  const splitsEntities = delimiter === ';';
  const parser = createParser({ ...PARSER_OPTIONS, delimiter, raw: splitsEntities }).on('data', (data) => {
    const cells = splitsEntities ? rejoinEntities(data.record, data.raw, headerCellCount) : data;
    pendingLength = 0;
    cellCounts.push(cells.length);
    if (rows.push(packRow(cells)) > MAX_LINE_COUNT) parser.destroy(new SourceError(ROW_LIMIT_MESSAGE));
  });
  await pipeline(supplyChunks, parser).catch((error) => {
    throw error instanceof CsvError
      ? new SourceError(QUOTE_MESSAGE, titleRows.length + error.records + 1)
      : error;
  });
  return { rows, cellCounts, isUnterminated: !/[\r\n] *$/.test(lastChunk) };
}

/** Parses `bytes` into the content of a table (see readTables.js). */
export function readCsvTable(bytes, recordTypes, { mapping, encoding = 'utf-8' }) {
  const mappedEncoding = recordTypes.map(({ name }) => mapping?.[name]?.encoding).find(Boolean);
  return parseChunks(decodeText(bytes, mappedEncoding ?? encoding), recordTypes, mapping);
}
