/** Returns the rows of `statement` (`{ name, text }`) as the text of a JSON array, built by PostgreSQL. */
export async function queryJsonList(database, { name, text }, values) {
  const listText = `SELECT coalesce(json_agg(item), '[]')::text AS items FROM (${text}) item`;
  return (await database.queryRow({ name, text: listText }, values)).items;
}
