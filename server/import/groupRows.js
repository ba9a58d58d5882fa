import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isIdentifier } from './referenceCache.js';

// Small enough for a batch's objects to be collected while they are young, which bounds the heap.
export const BATCH_SIZE = 1000;

export function buildRowKey({ keyColumns }, cells) {
  return keyColumns.map((name) => cells[name]).join('\0');
}

/** Returns a row of `source`, in whose `cells` an alias is replaced by the id of the participant that it reaches. */
export function readRow(source, rowIndex, { participantAliases }) {
  const { participantColumn } = source.recordType;
  const cells = source.getCells(rowIndex);
  const alias = participantAliases.get(cells[participantColumn]);
  return {
    source,
    rowIndex,
    cells: alias ? { ...cells, [participantColumn]: alias.externalId } : cells,
    isSuperseded: alias?.isSuperseded ?? false,
  };
}

/** Calls `visitRow(source, rowIndex, sourceIndex)` for every row, and yields to the event loop between batches. */
export async function forEachRow(sources, visitRow) {
  for (const [sourceIndex, source] of sources.entries()) {
    for (let rowIndex = 0; rowIndex < source.rowCount; rowIndex += 1) {
      visitRow(source, rowIndex, sourceIndex);
      if (rowIndex % BATCH_SIZE === BATCH_SIZE - 1) await yieldToEventLoop();
    }
  }
}

/** Returns the text in the id column of every row of `sources` that has one. */
export async function listImportedIds(sources) {
  const externalIds = [];
  await forEachRow(sources, (source, rowIndex) => externalIds.push(source.getCells(rowIndex).id));
  return externalIds.filter(isIdentifier);
}

/**
 * Groups the rows of `sources`, valid or not, by key. `hasRow(keyCells)` tells whether a key is present, and
 * `readBatches()` yields `{ groups, rowCount }`, where a group is an array of the rows that describe one record.
 */
export async function groupRows(recordType, sources, context) {
  // A row is kept as one integer, and in an array only when its key repeats, to bound the memory of large files.
  const positionsByKey = new Map();
  const keylessPositions = [];
  const readPosition = (position) =>
    readRow(sources[position % sources.length], Math.floor(position / sources.length), context);

  await forEachRow(sources, (source, rowIndex, sourceIndex) => {
    const { cells } = readRow(source, rowIndex, context);
    const position = rowIndex * sources.length + sourceIndex;
    if (context.isErased(cells[recordType.participantColumn])) {
      context.summary.addRecord('erasedRow', `${source.name} row ${source.getRowNumber(rowIndex)}`);
    } else if (recordType.keyColumns.some((name) => !cells[name])) {
      keylessPositions.push(position);
    } else {
      const key = buildRowKey(recordType, cells);
      const positions = positionsByKey.get(key);
      if (Array.isArray(positions)) positions.push(position);
      else positionsByKey.set(key, positions === undefined ? position : [positions, position]);
    }
  });

  function* readBatches() {
    let batch = { groups: [], rowCount: 0 };
    for (const positionsOfGroups of [positionsByKey.values(), keylessPositions]) {
      for (const positions of positionsOfGroups) {
        const rows = Array.isArray(positions) ? positions.map(readPosition) : [readPosition(positions)];
        batch.groups.push(rows);
        batch.rowCount += rows.length;
        if (batch.rowCount < BATCH_SIZE) continue;
        yield batch;
        batch = { groups: [], rowCount: 0 };
      }
    }
    if (batch.rowCount > 0) yield batch;
  }

  return { hasRow: (keyCells) => positionsByKey.has(buildRowKey(recordType, keyCells)), readBatches };
}
