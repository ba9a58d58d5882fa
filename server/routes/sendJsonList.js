/** Sends `{ items }` from `itemsJson`, the text of a JSON array built by PostgreSQL, without parsing it. */
export function sendJsonList(response, itemsJson) {
  response.type('json').send(`{"items":${itemsJson}}`);
}
