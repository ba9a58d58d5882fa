import { normaliseCell } from '../cells/normaliseCell.js';
import { normaliseDateAndTime } from './dateTimeColumns.js';

// Punctuation is significant, except between words: "-1" is not "1", but "No-show" is "no show".
export const buildValueKey = (value) =>
  normaliseCell(String(value))
    .toLowerCase()
    .replace(/(?<=\p{L})[\s_-]+(?=\p{L})/gu, '');

/** Converts `value`, from a file, JSON or a mapping's constants, to a cell of `column`. */
export function convertToCell({ type }, value) {
  const text = normaliseCell(String(value ?? ''));
  return type.normaliseText ? type.normaliseText(text) : text;
}

/** Returns the cells that the `constants` of a mapping give to every row of `recordType`. */
export function buildConstantCells(recordType, { constants = {} } = {}) {
  return Object.fromEntries(
    recordType.columns
      .filter(({ name }) => name in constants)
      .map((column) => [column.name, convertToCell(column, constants[column.name])]),
  );
}

function joinCells(column, row, indexes) {
  const cells = indexes.map((index) => convertToCell(column, row[index]));
  return (column.type.isInstant ? normaliseDateAndTime(cells) : cells).filter(Boolean).join(' ');
}

// A substring keeps its whole row in memory, and an import holds these cells until it ends.
const RETAINED_COLUMN_NAMES = ['id', 'email'];
const copyText = (text) => Buffer.from(text).toString();

/** Creates the function that reads the cell of one header match from a `row` and its `hyperlinks`. */
export function createCellReader({ column, indexes }, { values } = {}) {
  const { applyHyperlink } = column.type;
  const isRetained = RETAINED_COLUMN_NAMES.includes(column.name);
  const mappedValues = new Map(
    Object.entries(values?.[column.name] ?? {}).map(([value, mappedValue]) => [
      buildValueKey(value),
      String(mappedValue),
    ]),
  );
  return (row, hyperlinks) => {
    const text =
      indexes.length === 1 ? convertToCell(column, row[indexes[0]]) : joinCells(column, row, indexes);
    const mappedValue = mappedValues.size > 0 ? mappedValues.get(buildValueKey(text)) : undefined;
    if (mappedValue !== undefined) return mappedValue;
    if (isRetained) return copyText(text);
    const target = hyperlinks && applyHyperlink && indexes.map((index) => hyperlinks[index]).find(Boolean);
    // Excel keeps the hyperlink of a cell whose text was cleared.
    return text && target ? applyHyperlink(text, target) : text;
  };
}

/** Creates the function that tells whether a `row` has a value that one of the header `matches` skips. */
export function createSkipCheck(matches) {
  const rules = matches
    .filter((match) => match.skippedValues)
    .map(({ indexes: [index], skippedValues }) => ({
      index,
      keys: new Set(skippedValues.map(buildValueKey)),
    }));
  return (row, mayHaveShifted) =>
    rules.some(({ index, keys }) => {
      const key = buildValueKey(row[index] ?? '');
      return keys.has(key) && !(mayHaveShifted && key === '');
    });
}
