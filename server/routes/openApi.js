import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { BRAND } from '../../brand.js';
import { ERROR_CATALOGUE } from '../errors.js';

const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_CATALOGUE)),
    message: z.string(),
    details: z.array(z.looseObject({ message: z.string() })).optional(),
    accessStatus: z.literal('revoked').optional(),
  })
  .meta({ id: 'Error' });

function describeResponse(description, body) {
  if (body === null) return { description };
  const isMediaType = typeof body === 'string';
  return {
    description,
    content: isMediaType ? { [body]: { schema: z.string() } } : { 'application/json': { schema: body } },
  };
}

function describeRoute({ method, path, summary, access, params, query, responses, ...route }) {
  const bodySchema = route.documentedBody ?? route.body;
  const body = bodySchema && {
    required: true,
    content: { [route.bodyType ?? 'application/json']: { schema: bodySchema } },
  };
  const successEntries = Object.entries(responses).map(([status, responseBody]) => [
    status,
    describeResponse(STATUS_CODES[status], responseBody),
  ]);
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    tags: [access === 'apiKey' ? 'Provider' : 'Participant'],
    security: access === 'public' ? [] : [{ [access]: [] }],
    request: { params, query, body },
    responses: { ...Object.fromEntries(successEntries), default: describeResponse('Error', errorSchema) },
  };
}

/** Creates the route that serves the OpenAPI document of `routes` and of itself. */
export function createOpenApiRoute(routes, { publicUrl }) {
  let document;

  function generateDocument() {
    const registry = new OpenAPIRegistry();
    for (const access of ['participant', 'apiKey']) {
      registry.registerComponent('securitySchemes', access, { type: 'http', scheme: 'bearer' });
    }
    for (const route of [...routes, openApiRoute]) registry.registerPath(describeRoute(route));
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
      openapi: '3.1.0',
      info: { title: `${BRAND.appName} API`, version: '1' },
      servers: [{ url: publicUrl }],
    });
  }

  const openApiRoute = {
    method: 'get',
    path: '/openapi.json',
    summary: 'Get this document',
    access: 'public',
    responses: { 200: z.looseObject({}) },
    handle: (input, response) => response.json((document ??= generateDocument())),
  };
  return openApiRoute;
}
