/** Returns the SQL condition that each word of the text array `wordsParameter` occurs in one of `columns`. */
export function buildSearchCondition(columns, wordsParameter) {
  const searchedText = `concat_ws(' ', ${columns.map((column) => `fold_text(${column})`)})`;
  return String.raw`(cardinality(${wordsParameter}::text[]) = 0 OR replace(${searchedText}, '&', ' and ') LIKE ALL (ARRAY(
    SELECT '%' || regexp_replace(fold_text(word), '[\\%_]', '\\\&', 'g') || '%' FROM unnest(${wordsParameter}::text[]) word
  )))`;
}
