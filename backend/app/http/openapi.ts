import swagger from '@fastify/swagger';
import { ErrorResponse } from '@keenwell/domain/api/common';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PUBLIC } from './router';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Keenwell', version: '1.0.0' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          response: { ...(input.schema.response as object), default: ErrorResponse },
          security: input.route.config?.access === 'public' ? [] : [{ accessToken: [] }],
        },
      }),
  });
  app.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, () => app.swagger());
}
