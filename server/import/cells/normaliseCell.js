const PLAIN_CELL_PATTERN = /^(?!=)[ -~]*$/;

/** Removes from `text` the differences that depend only on the program that saved it. */
export function normaliseCell(text) {
  if (PLAIN_CELL_PATTERN.test(text)) return text.trim();
  return (
    text
      // Exports write ="007" to stop a spreadsheet from dropping the zeros.
      .replace(/^="([^"]*)"$/, '$1')
      .replace(/\r\n?/g, '\n')
      .replace(/[\u200B\u2060\uFEFF]/g, '')
      .replace(/[\u00A0\u202F]/g, ' ')
      .normalize('NFC')
      .trim()
  );
}
