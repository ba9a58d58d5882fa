// Letters and quotes that Unicode does not decompose into a base character and an accent.
const CHARACTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŧ: 't',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents from `text`, independently of the database's locale. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?=\p{Diacritic})\p{Mark}/gu, '')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => CHARACTER_REPLACEMENTS[character])
    .normalize('NFC');
}

// A separator between two digits counts, since rooms 1.12 and 11.2 differ.
function removePunctuation(text) {
  return text.replace(/[\p{P}\p{Cf}\s]+/gu, ' ').replace(/(?<!\d) | (?!\d)/g, '');
}

/** Returns whether two texts differ at most in case, accents, spacing and punctuation. Null counts as empty. */
export function isSameText(leftText, rightText) {
  if (leftText === rightText) return true;
  const [left, right] = [leftText, rightText].map((text) => foldText(text ?? ''));
  return (
    removePunctuation(left) === removePunctuation(right) ||
    removePunctuation(left.replace(/\s/g, '')) === removePunctuation(right.replace(/\s/g, ''))
  );
}
