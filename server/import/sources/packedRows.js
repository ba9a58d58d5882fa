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

const ROWS_PER_BLOCK = 64;

/**
 * Creates a list of packed rows with the `length`, `at` and `push` of an array. It holds them as UTF-8 outside the
 * heap, where one accent doubles the size of a string and the garbage collector reserves a multiple of that.
 */
export function createRowList() {
  const blocks = [];
  const pendingRows = [];
  const rowList = {
    length: 0,
    push(packedRow) {
      if (pendingRows.push(packedRow) === ROWS_PER_BLOCK) {
        const offsets = [0];
        for (const row of pendingRows) offsets.push(offsets.at(-1) + Buffer.byteLength(row));
        blocks.push({ offsets, bytes: Buffer.from(pendingRows.splice(0).join('')) });
      }
      return (rowList.length += 1);
    },
    at(index) {
      const rowIndex = index < 0 ? rowList.length + index : index;
      const [block, position] = [blocks[Math.floor(rowIndex / ROWS_PER_BLOCK)], rowIndex % ROWS_PER_BLOCK];
      if (!block) return pendingRows[position];
      return block.bytes.toString('utf8', block.offsets[position], block.offsets[position + 1]);
    },
  };
  return rowList;
}
