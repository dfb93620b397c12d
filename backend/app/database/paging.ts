import type { Cursor, List } from '@keenwell/domain/api/common';
import type { Instant } from '@keenwell/domain/calendar';
import { sql } from 'kysely';

/** The WHERE for the next page of a list that is ordered by an instant and an id, newest first. */
export function olderThan(cursor: Cursor | undefined, atColumn: string, idColumn: string) {
  return cursor
    ? sql<boolean>`(${sql.ref(atColumn)}, ${sql.ref(idColumn)}) < (${cursor.at}::timestamptz, ${cursor.id}::uuid)`
    : sql<boolean>`true`;
}

/** Takes the rows of a query whose limit was `size + 1`. */
export function pageOf<Row extends { id: string }>(
  rows: Row[],
  size: number,
  at: (row: Row) => Instant,
): List<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return last && rows.length > size ? { items, nextCursor: `${at(last)}_${last.id}` } : { items };
}
