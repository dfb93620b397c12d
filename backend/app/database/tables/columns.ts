import type { ColumnType } from 'kysely';

/** A `jsonb` column: read as a value, written as `JSON.stringify` text. */
export type Json<Value> = ColumnType<Value, string, string>;
