// A table keeps each row as one string, which takes less memory than an array of cells.

const CELL_SEPARATOR = '\0';

export const MAX_ROW_COUNT = 1_000_000;
// A worksheet's size: Excel can save that many rows, of which most are empty.
export const MAX_LINE_COUNT = 2 ** 20;
export const ROW_LIMIT_MESSAGE = `has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows. Split it into several files`;

/** `cells` must not contain NUL, which neither decoded CSV text nor the XML of a worksheet can. */
export function packRow(cells) {
  return cells.join(CELL_SEPARATOR);
}

export function unpackRow(packedRow) {
  return packedRow.split(CELL_SEPARATOR);
}

export function hasContent(packedRow) {
  return /[^\s\0]/.test(packedRow);
}
