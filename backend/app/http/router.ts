import type { OkResponse } from '@keenwell/domain/api/common';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

export type App = Parameters<FastifyPluginCallbackZod>[0];

/** The default export of each file in `routers/`. */
export type Router = (app: App) => void;

// Values for a route's `config`.
export const PUBLIC = { access: 'public' } as const;
export const SENIOR_ONLY = { access: ['senior'] } as const;
export const FORMAL_ONLY = { access: ['formal'] } as const;
export const INFORMAL_ONLY = { access: ['informal'] } as const;
export const CAREGIVER_ONLY = { access: ['formal', 'informal'] } as const;
export const SENIOR_OR_FORMAL = { access: ['senior', 'formal'] } as const;

/** For a service that returns no record: `request.callService(...).then(createOkResponse)`. */
export function createOkResponse(): OkResponse {
  return { ok: true };
}

/**
 * A route's `serializerCompiler` that skips response validation, for large and frequent responses. It does not
 * strip unknown fields, so the service must return exactly the fields of the schema.
 */
export function createUnvalidatedSerializer(): (body: unknown) => string {
  return (body) => JSON.stringify(body);
}
