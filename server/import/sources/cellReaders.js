import { normaliseCell } from '../cells/normaliseCell.js';

// Databases export a date column with a time of midnight, also when the next column has the real time.
const MIDNIGHT_PATTERN = /(?<=\d)[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)$/i;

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
  if (column.type.isInstant) cells[0] = cells[0].replace(MIDNIGHT_PATTERN, '');
  return cells.filter(Boolean).join(' ');
}

/** Creates the function that reads the cell of one header match from a `row` and its `hyperlinks`. */
export function createCellReader({ column, indexes }, { values } = {}) {
  const { applyHyperlink } = column.type;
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
    const target = hyperlinks && applyHyperlink && indexes.map((index) => hyperlinks[index]).find(Boolean);
    // Excel keeps the hyperlink of a cell whose text was cleared.
    return mappedValue ?? (text && target ? applyHyperlink(text, target) : text);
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
  return (row, isMalformed) =>
    rules.some(({ index, keys }) => {
      const key = buildValueKey(row[index] ?? '');
      return keys.has(key) && !(isMalformed && key === '');
    });
}
