/** Reduces a file name, header or enumeration value to its letters and digits, in lower case. */
export function normaliseName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
