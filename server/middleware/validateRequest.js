import { ApiError, createValidationError } from '../errors.js';

export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw createValidationError(error.issues.map(({ path, message }) => ({ field: path.join('.'), message })));
}

// "?runId=" means no filter, as an empty form field does.
function omitEmptyParameters(query) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Returns the `params`, `query` and `body` of `request`, parsed by the schemas that `route` declares. */
export function validateRequest(route, request) {
  const params = route.params?.safeParse(request.params);
  // A malformed identifier names no record.
  if (params?.error) throw new ApiError('not_found');
  const hasBody = request.headers['content-length'] > 0 || 'transfer-encoding' in request.headers;
  if (route.body && request.body === undefined && hasBody) {
    throw new ApiError('unsupported_media_type', {
      message: `Content-Type must be ${route.bodyType ?? 'application/json'}`,
    });
  }
  return {
    params: params?.data,
    query:
      route.query &&
      parseInput(route.query, route.method === 'get' ? omitEmptyParameters(request.query) : request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}
