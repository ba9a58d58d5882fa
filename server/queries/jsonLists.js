/** Returns the query for the rows of the query `text` as the text of a JSON array. */
export function buildJsonListQuery(text) {
  return `SELECT coalesce(json_agg(item), '[]')::text AS items FROM (${text}) item`;
}

/** Returns the rows of `statement` (`{ name, text }`) as the text of a JSON array, built by PostgreSQL. */
export async function queryJsonList(database, { name, text }, values) {
  return (await database.queryRow({ name, text: buildJsonListQuery(text) }, values)).items;
}
