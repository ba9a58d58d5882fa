/** Escapes typed `text` for a column that accepts HTML, so that an import stores it exactly as it is. */
export function escapeCell(text) {
  // A leading "#" or "=" would be read as a spreadsheet's error or formula.
  return text.replace(/[&<]|^[#=]/g, (character) => `&#${character.codePointAt(0)};`);
}
