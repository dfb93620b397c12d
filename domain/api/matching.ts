import * as z from 'zod';
import { LISTING_KINDS, LISTING_STATUSES, TASK_TYPES } from '../enums';
import { LIMITS } from '../limits';
import { createIntegerSchema, createTextSchema, isoDate, responseField, uuid } from './common';

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const numericText = z.string().trim().min(1).transform(Number);

const Task = z
  .object({
    kind: z.enum(LISTING_KINDS).default('offer'),
    taskType: z.enum(TASK_TYPES, 'Choose a task.'),
    from: isoDate,
    to: isoDate,
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first.' });

/** The fields that the user types. The app adds the position. */
export const ListingFields = Task.safeExtend({ note: createTextSchema(LIMITS.shortTextLength).default('') });
export const SearchFields = Task.safeExtend({
  distanceKm: createIntegerSchema(1, LIMITS.searchKm, `Enter a distance from 1 to ${LIMITS.searchKm} km.`),
});

export const ListingInput = ListingFields.safeExtend({
  lat: latitude,
  lng: longitude,
  status: z.enum(LISTING_STATUSES).optional(),
});
export type ListingInput = z.output<typeof ListingInput>;

/** Keyset cursor of a list that is ordered by distance, then id. */
const distanceCursor = z
  .string()
  .transform((value) => value.split('_'))
  .pipe(z.tuple([numericText.pipe(z.int()), uuid], 'This is not a cursor that the server gave.'))
  .transform(([distanceKm, id]) => ({ distanceKm, id }));

export const ListingSearch = SearchFields.safeExtend({
  lat: numericText.pipe(latitude),
  lng: numericText.pipe(longitude),
  cursor: distanceCursor.optional(),
});
export type ListingSearch = z.output<typeof ListingSearch>;

export const ListingStatusInput = z.object({ status: z.enum(LISTING_STATUSES) });

export const Listing = z.object({
  id: responseField.id,
  ownerId: responseField.id,
  kind: z.enum(LISTING_KINDS),
  taskType: z.enum(TASK_TYPES),
  from: responseField.date,
  to: responseField.date,
  note: z.string(),
  status: z.enum(LISTING_STATUSES),
});
export type Listing = z.output<typeof Listing>;

export const OwnListing = Listing.extend({ lat: z.number(), lng: z.number() });
export type OwnListing = z.output<typeof OwnListing>;

export const ListingMatch = Listing.extend({ ownerName: z.string(), distanceKm: z.number() });
export type ListingMatch = z.output<typeof ListingMatch>;
