import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { RECORD_TYPES } from '../../server/import/recordTypes/recordTypes.js';
import { listRoutes } from '../../server/routes/listRoutes.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const { participant, run } = await server.insertEnrolment({ status: 'attending' });
const evaluation = await server.insertEvaluation(run);
const message = await server.insertMessage({ participantId: participant.id });
const agentsByAccess = {
  public: server.api,
  participant: participant.api,
  apiKey: await server.createAdminApi(),
};

const VALID_VALUES = [
  run.id,
  run.uuid,
  run.course.uuid,
  evaluation.uuid,
  message.uuid,
  'a@example.com',
  '2031-01-01T00:00:00.000Z',
  'true',
  true,
  3,
];
const INVALID_VALUES = [
  '',
  '\0',
  '\ud800',
  '__proto__',
  '%',
  '0000-01-01T00:00:00Z',
  '9999-99-99',
  'x'.repeat(3000),
  1e30,
  -1.5,
  null,
  [],
  {},
  [['a']],
  { toString: 1 },
];
const valueArbitrary = fc.oneof(
  fc.constantFrom(...VALID_VALUES),
  fc.constantFrom(...INVALID_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
);

const urlPartArbitrary = fc.oneof(
  valueArbitrary.map((value) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()),
  ),
  fc
    .array(valueArbitrary, { minLength: 2, maxLength: 3 })
    .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url')),
  fc.constantFrom('%', '%ED%A0%80', '%00', 'a&limit=1&limit=2', evaluation.uuid),
);

const createRecordArbitrary = (names, arbitrary) =>
  fc.record(Object.fromEntries(names.map((name) => [name, arbitrary])), { requiredKeys: [] });
const listFieldNames = (schema) => Object.keys(schema?.shape ?? {});

function assertNoServerError(inputArbitrary, sendRequest) {
  const property = fc.asyncProperty(inputArbitrary, async (input) => {
    const { status } = await sendRequest(input);
    assert.ok(
      status < 500,
      server.logLines.findLast((line) => line.includes('request failed')),
    );
  });
  return fc.assert(property, { seed: 20270108, numRuns: 120, endOnFailure: true });
}

for (const route of listRoutes(server.dependencies)) {
  test(`random input to ${route.method} ${route.path} never gives a 500`, () => {
    const fieldArbitrary = fc.oneof(
      valueArbitrary,
      createRecordArbitrary(['useful', 'comment', '\0'], valueArbitrary),
    );
    const inputArbitrary = fc.record({
      parameter: urlPartArbitrary,
      query: createRecordArbitrary(listFieldNames(route.query), urlPartArbitrary),
      body: fc.oneof(
        { weight: 4, arbitrary: createRecordArbitrary(listFieldNames(route.body), fieldArbitrary) },
        valueArbitrary,
      ),
      contentType: fc.oneof(
        { weight: 4, arbitrary: fc.constant('application/json') },
        fc.constantFrom(
          'multipart/form-data',
          'multipart/form-data; boundary=b',
          'application/json; charset=x',
          'application/x-www-form-urlencoded',
        ),
      ),
    });
    return assertNoServerError(inputArbitrary, ({ parameter, query, body, contentType }) => {
      const url = `${route.path.replace(/:\w+/, () => parameter)}?${Object.entries(query)
        .map((entry) => entry.join('='))
        .join('&')}`;
      return agentsByAccess[route.access][route.method](url).type(contentType).send(JSON.stringify(body));
    });
  });
}

// Valid for every record type, so that one random cell reaches the deepest code.
const VALID_ROW = {
  ...run,
  ...evaluation,
  id: 'random',
  participantId: participant.id,
  email: 'random@example.com',
  status: 'confirmed',
  kind: 'material',
  audience: 'participant',
  type: 'choice',
  ...Object.fromEntries(
    ['fullName', 'name', 'address', 'title', 'category', 'city', 'body', 'label', 'file', 'options'].map(
      (name) => [name, 'a|b'],
    ),
  ),
};

for (const { name, columns } of RECORD_TYPES) {
  test(`a random cell in ${name} never gives a 500`, () =>
    assertNoServerError(
      fc.tuple(fc.constantFrom(...columns.map((column) => column.name)), valueArbitrary),
      ([columnName, value]) =>
        agentsByAccess.apiKey
          .post('/admin/import?dryRun')
          .send({ [name]: [{ ...VALID_ROW, [columnName]: value }] }),
    ));
}
