import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const MAX_UNPACKED_MEGABYTES = 400;
const BUILT_IN_FORMATS = { 22: 'm/d/yy h:mm' };
// In days. It is lost in the rounding to seconds, but tells a time of 00:00 from a date without a time.
const MIDNIGHT_MARKER = 1e-6;

const readAttribute = (tag, name) => tag.match(new RegExp(`\\s${name}=["']([^"']*)`))?.[1];

function unpackEntries(bytes) {
  let unpackedSize = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedSize += originalSize;
      if (unpackedSize <= MAX_UNPACKED_MEGABYTES * 2 ** 20) return true;
      throw new Error(`it unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
    },
  });
}

/** Returns the number format code of each cell style in `stylesXml`, by style index. */
function listNumberFormats(stylesXml) {
  const formatsById = { ...BUILT_IN_FORMATS };
  for (const [tag] of stylesXml.matchAll(/<numFmt\s[^>]*>/g)) {
    formatsById[readAttribute(tag, 'numFmtId')] = readAttribute(tag, 'formatCode');
  }
  const styleTags = stylesXml.match(/<cellXfs[^]*?<\/cellXfs>/)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return styleTags.map((tag) => formatsById[readAttribute(tag, 'numFmtId')]);
}

function rewriteCell(cellXml, attributes, numberFormats) {
  const buildTextCell = (text) => `<c${attributes.replace(/\st=["']\w+["']/, '')} t="str"><v>${text}</v></c>`;
  const type = readAttribute(attributes, 't') ?? 'n';
  const value = cellXml.match(/<v>([^<]*)/)?.[1];
  if (type === 'e' || (type === 'n' && !value && cellXml.includes('<f'))) {
    return buildTextCell(value || '#N/A');
  }
  if (type !== 'n' || !/^\d+$/.test(value)) return cellXml;

  const numberFormat = numberFormats[readAttribute(attributes, 's')] ?? '';
  if (/^0+$/.test(numberFormat)) return buildTextCell(value.padStart(numberFormat.length, '0'));
  return /h\\?[:.]m/i.test(numberFormat)
    ? `<c${attributes}><v>${Number(value) + MIDNIGHT_MARKER}</v></c>`
    : cellXml;
}

/**
 * Rewrites the cells of the workbook in `bytes` whose meaning read-excel-file would lose: errors and
 * uncalculated formulas, which it reads as empty; numbers shown with leading zeros; and times of 00:00.
 */
export function prepareWorkbook(bytes) {
  const entries = unpackEntries(bytes);
  const numberFormats = listNumberFormats(strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()));
  for (const entryName of Object.keys(entries).filter((name) => /worksheets\/[^/]+\.xml$/.test(name))) {
    const sheetXml = strFromU8(entries[entryName])
      .replace(/<(\/?)\w+:(?=[cfv][\s/>])/g, '<$1')
      .replace(/<c((?:\s[^>]*[^/>])?)>[^]*?<\/c>/g, (cellXml, attributes) =>
        rewriteCell(cellXml, attributes, numberFormats),
      );
    entries[entryName] = strToU8(sheetXml);
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}
