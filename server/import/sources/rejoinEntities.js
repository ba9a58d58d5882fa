import { decodeHTMLStrict } from 'entities';

function endsWithEntityName(cell) {
  const entity = cell.includes('&') && `${cell.slice(cell.lastIndexOf('&'))};`;
  return Boolean(entity) && /^&#?\w+;$/.test(entity) && decodeHTMLStrict(entity) !== entity;
}

/**
 * Exports write "Tea &amp; Cake" without quotes even where the semicolon separates cells. This joins such `cells`
 * again when the row, whose text is `line`, has more than `headerCellCount`.
 */
export function rejoinEntities(cells, line, headerCellCount) {
  if (cells.length <= headerCellCount) return cells;
  const joinedCells = [cells[0]];
  let offset = 0;
  for (let index = 1; index < cells.length; index += 1) {
    const previousText = `${cells[index - 1]};`;
    const previousOffset = endsWithEntityName(cells[index - 1]) ? line.indexOf(previousText, offset) : -1;
    if (previousOffset === -1) {
      joinedCells.push(cells[index]);
    } else {
      offset = previousOffset + previousText.length;
      // The parser has trimmed the spaces after the semicolon.
      joinedCells[joinedCells.length - 1] += `;${line.slice(offset).match(/^ */)[0]}${cells[index]}`;
    }
  }
  return joinedCells.length >= headerCellCount ? joinedCells : cells;
}
