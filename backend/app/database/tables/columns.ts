import type { ColumnType } from 'kysely';

/** A JSON column: read as `Value`, written as `JSON.stringify` text. */
export type Json<Value> = ColumnType<Value, string, string>;
export type NullableJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;
