/** Sends `{ items, ...otherFields }`, where `itemsJson` is JSON text from PostgreSQL that needs no parsing. */
export function sendJsonList(response, itemsJson, otherFields) {
  const suffix = otherFields ? `,${JSON.stringify(otherFields).slice(1)}` : '}';
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(`{"items":${itemsJson}${suffix}`);
}
