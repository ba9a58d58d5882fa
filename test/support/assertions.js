import assert from 'node:assert/strict';

export async function assertApiError(pendingRequest, expectedStatus, expectedCode) {
  const { status, body } = await pendingRequest;
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
  return body;
}

/** Asserts that `pendingImport` is rejected and returns its errors. */
export async function getImportErrors(pendingImport) {
  let errors;
  await assert.rejects(pendingImport, (error) => Array.isArray((errors = error.details)));
  return errors;
}

/** Requests the list at `path` as `participant` and returns its items, or their `field`. */
export async function listItems(participant, path, field) {
  const { body } = await participant.api.get(path).expect(200);
  return field ? body.items.map((item) => item[field]) : body.items;
}
