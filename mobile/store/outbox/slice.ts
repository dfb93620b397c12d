import type { GameRound } from '@keenwell/domain/api/games';
import type { GoalInput, GoalTapInput } from '@keenwell/domain/api/goals';
import type { TestSession } from '@keenwell/domain/api/tests';
import type { Instant } from '@keenwell/domain/calendar';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Stored in every item. Changing the item format requires a new version and a migration in `loadOutbox`. */
export const OUTBOX_FORMAT_VERSION = 1;

/** `record` is the body of a PUT. The server ignores its derived fields, such as a test's score. */
export type OutboxWrite =
  | { kind: 'goal'; record: GoalInput & { id: string } }
  | { kind: 'tap'; record: GoalTapInput & { id: string } }
  | { kind: 'test'; record: TestSession & { utcOffsetMinutes: number } }
  | { kind: 'round'; record: GameRound };

export type OutboxItem = OutboxWrite & {
  version: number;
  /** Identifies the item. One record can have several items, such as a goal's creation and its edit. */
  itemId: string;
  sequence: number;
  queuedAt: Instant;
  /** The server's message, if it rejected the item. A rejected item is skipped until the user retries it. */
  rejection: string | null;
};

const initialState: OutboxItem[] = [];

/** Sorted by `sequence`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded: (_items, { payload }: PayloadAction<OutboxItem[]>) => payload,
    itemSaved(items, { payload }: PayloadAction<OutboxItem>) {
      const index = items.findIndex(({ itemId }) => itemId === payload.itemId);
      if (index === -1) items.push(payload);
      else items[index] = payload;
    },
    itemRemoved: (items, { payload }: PayloadAction<string>) =>
      items.filter(({ itemId }) => itemId !== payload),
  },
});

export const { outboxLoaded, itemSaved, itemRemoved } = outboxSlice.actions;
