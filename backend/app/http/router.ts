import type { Done } from '@keenwell/domain/api/common';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

export type App = Parameters<FastifyPluginCallbackZod>[0];

/** The default export of each file in `routers/`. */
export type Router = (app: App) => void;

export const forAnyone = { access: 'anyone' } as const;
export const forSeniors = { access: ['senior'] } as const;
export const forFormal = { access: ['formal'] } as const;
export const forInformal = { access: ['informal'] } as const;
export const forCaregivers = { access: ['formal', 'informal'] } as const;
export const forSeniorsAndFormal = { access: ['senior', 'formal'] } as const;

/** The answer of a call that has no record to give back: `request.run(...).then(done)`. */
export const done = (): Done => ({ ok: true });
