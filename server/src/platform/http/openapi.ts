import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { type RouteSpec, refusalSchema } from '@fitness/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

function successOf({ response, download }: RouteSpec): Record<number, unknown> {
  if (download) return { 200: z.file().describe(download) };
  return response ? { 200: response } : { 204: z.undefined().describe('Done') };
}

export function documentationOf(operationId: string, spec: RouteSpec): FastifySchema {
  return {
    operationId,
    summary: spec.summary,
    tags: [spec.path.split('/')[1] ?? ''],
    security: spec.public ? [] : [{ token: [] }],
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.upload && { consumes: ['multipart/form-data'], body: z.object({ [spec.upload]: z.file() }) }),
    response: { ...successOf(spec), '4xx': refusalSchema },
  };
}

/** Call before any route is added. The page is `/api/docs`, and the document `/api/docs/json`. */
export async function serveDocumentation(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fitness Accountability', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
}
