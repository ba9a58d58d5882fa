import { Unzip, UnzipInflate, unzipSync } from 'fflate';

const CHUNK_BYTES = 2 ** 16;
const CELL_TAG_PATTERN = /<(?:\w+:)?c[ >]/g;

export function measureUnpackedMegabytes(bytes) {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  return unpackedBytes / 2 ** 20;
}

/** Returns whether the worksheets of the xlsx file in `bytes` have more than `maxCellCount` cells, without parsing them. */
export function exceedsCellCount(bytes, maxCellCount) {
  let cellCount = 0;
  const archive = new Unzip((entry) => {
    if (!entry.name.includes('worksheets/')) return;
    let openTag = '';
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      const text = openTag + Buffer.from(chunk).toString('latin1');
      cellCount += text.match(CELL_TAG_PATTERN)?.length ?? 0;
      openTag = text.slice(-20).match(/<[\w:]*$/)?.[0] ?? '';
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length && cellCount <= maxCellCount; offset += CHUNK_BYTES) {
    archive.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return cellCount > maxCellCount;
}
