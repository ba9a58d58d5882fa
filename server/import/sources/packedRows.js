// A table keeps each row as one string, which takes less memory than an array of cells.

const CELL_SEPARATOR = '\0';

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
