import type { Cursor, List } from '@keenwell/domain/api/common';
import type { Instant } from '@keenwell/domain/calendar';
import { sql } from 'kysely';

/** Returns the WHERE condition for the next page of a list that is ordered by timestamp and id, descending. */
export function isBeforeCursor(cursor: Cursor | undefined, timestampColumn: string, idColumn: string) {
  return cursor
    ? sql<boolean>`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)}) < (${cursor.timestamp}::timestamptz, ${cursor.id}::uuid)`
    : sql<boolean>`true`;
}

/** `rows` is the result of a query with a limit of `pageSize + 1`. */
export function buildPage<Row extends { id: string }>(
  rows: Row[],
  pageSize: number,
  getTimestamp: (row: Row) => Instant,
): List<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return lastItem && rows.length > pageSize
    ? { items, nextCursor: `${getTimestamp(lastItem)}_${lastItem.id}` }
    : { items };
}
