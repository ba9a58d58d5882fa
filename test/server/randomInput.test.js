import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { RECORD_TYPES } from '../../server/import/recordTypes/recordTypes.js';
import { listRoutes } from '../../server/routes/listRoutes.js';
import { startTestServer } from '../support/startTestServer.js';
import { createValidRequests } from '../support/validRequests.js';

const server = await startTestServer();
after(server.stop);

const { builders, participant, run, message } = await createValidRequests(server);
const evaluation = await server.insertEvaluation(run);
const agentsByAccess = {
  public: server.api,
  participant: participant.api,
  apiKey: await server.createAdminApi(),
};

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
  undefined,
  [],
  {},
  [['a']],
  { toString: 1 },
];
const REPLACEMENT_VALUES = [
  ...INVALID_VALUES,
  // Valid, but for another field.
  ...[run.id, run.uuid, message.uuid, 'a@example.com', '2091-01-01T00:00:00.000Z', true, 3],
  ...fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), { seed: 20270108, numRuns: 6 }),
];
const CONTENT_TYPES = [
  'multipart/form-data',
  'multipart/form-data; boundary=b',
  'application/json; charset=x',
  'application/x-www-form-urlencoded',
];

const convertToText = (value) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
// A lone "%" stays as it is, to be an invalid escape sequence.
const encodeUrlPart = (value) => (value === '%' ? value : encodeURIComponent(convertToText(value)));

function encodeQueryEntry([name, value]) {
  const isSortKey = name === 'cursor' && Array.isArray(value);
  return `${name}=${isSortKey ? Buffer.from(JSON.stringify(value)).toString('base64url') : encodeUrlPart(value)}`;
}

let requestCount = 0;

function sendRequest(route, { params, query = {}, body, files, contentType = 'application/json' }) {
  const path = route.path.replace(/:(\w+)/g, (match, name) => encodeUrlPart(params[name]));
  const queryText = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(encodeQueryEntry)
    .join('&');
  // Each request comes from its own network, so that no rate limit answers in place of the route.
  const request = agentsByAccess[route.access]
    [route.method](`${path}?${queryText}`)
    .set('X-Forwarded-For', `2001:db8:${(++requestCount).toString(16)}::1`);
  if (!files) return body === undefined ? request : request.type(contentType).send(JSON.stringify(body));

  for (const [name, value] of Object.entries(body ?? {})) request.field(name, convertToText(value));
  for (const [fieldName, { name, content }] of Object.entries(files)) {
    request.attach(fieldName, Buffer.isBuffer(content) ? content : Buffer.from(convertToText(content)), {
      filename: convertToText(name),
    });
  }
  return request;
}

/** Returns the key path of everything that `value` contains, at any depth. */
function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listKeyPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

/** Returns the paths of the fields in `validRequest`, and of those that `route` declares and it leaves out. */
function listFieldPaths(route, validRequest) {
  const addDeclaredFields = (part) => ({
    ...Object.fromEntries(Object.keys(route[part]?.shape ?? {}).map((name) => [name, undefined])),
    ...validRequest[part],
  });
  const fields = { ...validRequest, query: addDeclaredFields('query'), body: addDeclaredFields('body') };
  const paths = listKeyPaths(fields).filter(([part, ...keys]) => keys.length > (part === 'files' ? 1 : 0));
  return route.body && !validRequest.files ? [['body'], ...paths] : paths;
}

function replaceField(container, [key, ...otherKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = otherKeys.length > 0 ? replaceField(copy[key], otherKeys, value) : value;
  return copy;
}

/** Sends `request` and asserts that the response is no server error, and as documented if it is a success. */
async function sendCheckedRequest(route, request) {
  const response = await sendRequest(route, request);
  const description = `${JSON.stringify(request).slice(0, 500)} gave ${response.status}`;
  if (response.serverError) {
    assert.fail(`${description}: ${server.logLines.findLast((line) => line.includes('request failed'))}`);
  }
  // An empty parameter turns the path into that of another route.
  if (response.ok && Object.values(request.params ?? {}).every(convertToText)) {
    const { error } = route.responses[response.status]?.safeParse?.(response.body) ?? {};
    assert.ok(
      response.status in route.responses && !error,
      `${description}, which is undocumented: ${error}`,
    );
  }
  return response;
}

async function checkMutations(route, buildValidRequest, listMutations) {
  const { ok, status, text } = await sendCheckedRequest(route, await buildValidRequest());
  assert.ok(ok, `the request from validRequests.js must succeed, but gave ${status}: ${text}`);

  let validRequest = await buildValidRequest();
  for (const [path, value] of listMutations(validRequest)) {
    const response = await sendCheckedRequest(route, replaceField(validRequest, path, value));
    if (response.ok) validRequest = await buildValidRequest();
  }
}

const pairWithValues = (path, values = REPLACEMENT_VALUES) => values.map((value) => [path, value]);
const routes = listRoutes(server.dependencies);

for (const route of routes) {
  const routeName = `${route.method} ${route.path}`;
  test(`${routeName} accepts a valid request, and gives no 500 with one field replaced`, () =>
    checkMutations(route, builders[routeName] ?? (() => ({})), (validRequest) => [
      ...listFieldPaths(route, validRequest).flatMap((path) => pairWithValues(path)),
      ...(route.body ? [[['files'], undefined], ...pairWithValues(['contentType'], CONTENT_TYPES)] : []),
    ]));
}

const { startsAt, endsAt, courseId, venueId } = run;
const { formId, opensAt, closesAt } = evaluation;
const VALID_ROWS = {
  participants: { id: 'new', email: 'new@example.com', fullName: 'Name' },
  venues: { id: 'new', name: 'Name', address: 'Address' },
  courses: { id: 'new', title: 'Title', category: 'Category', city: 'City' },
  runs: { id: run.id, courseId, venueId, startsAt, endsAt },
  sessions: { id: 'new', runId: run.id, startsAt, endsAt },
  enrolments: { participantId: participant.id, runId: run.id, status: 'completed' },
  documents: { id: 'uploaded', deleted: true },
  questions: { formId: 'new', id: 'new', type: 'choice', label: 'Label', options: 'a|b' },
  evaluations: { id: 'new', runId: run.id, formId, opensAt, closesAt },
  messages: {
    id: 'new',
    audience: 'participant',
    participantId: participant.id,
    title: 'Title',
    body: 'Body',
  },
};
const importRoute = routes.find(({ path }) => path === '/admin/import');

for (const { name, columns } of RECORD_TYPES) {
  test(`a valid row of ${name} is imported, and gives no 500 with one cell replaced`, () =>
    checkMutations(
      importRoute,
      () => ({ query: { dryRun: true }, body: { [name]: [VALID_ROWS[name]] } }),
      () => columns.flatMap((column) => pairWithValues(['body', name, 0, column.name])),
    ));
}
