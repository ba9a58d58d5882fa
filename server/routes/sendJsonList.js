import { hash } from 'node:crypto';

// The version of a resource is the MD5 of its JSON, or of its items alone where PostgreSQL builds them.

function sendWithEtag(response, json, version) {
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('ETag', `"${version}"`)
    .end(json);
}

export function getVersion(body) {
  return hash('md5', JSON.stringify(body));
}

/** Sends `body` as JSON, with its version as the ETag. */
export function sendVersionedJson(response, body) {
  const json = JSON.stringify(body);
  sendWithEtag(response, json, hash('md5', json));
}

/** Sends `{ items, ...otherFields }` with its version as the ETag. `itemsJson` is JSON text that needs no parsing. */
export function sendJsonList(response, itemsJson, otherFields) {
  const fieldsJson = otherFields ? `${itemsJson},${JSON.stringify(otherFields).slice(1, -1)}` : itemsJson;
  sendWithEtag(response, `{"items":${fieldsJson}}`, hash('md5', fieldsJson));
}
