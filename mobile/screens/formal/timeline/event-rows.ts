import type { TimelineEvent } from '@keenwell/domain/api/timeline';
import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import { calculateSum } from '@keenwell/domain/numbers';
import { t } from 'i18next';
import { toLocalDate } from '../../../services/clock';
import { describeEvent, type EventDescription, SYNC_APPEARANCE } from './event-text';

export interface EventRow extends EventDescription {
  id: string;
  occurredAt: Instant;
  /** Undefined for the row that merges the syncs of several seniors. */
  event: TimelineEvent | undefined;
  /** Set on the first row of each day. */
  dayHeading: IsoDate | undefined;
}

/** Converts `events`, sorted newest first, to rows. Each day's sync events become one row. */
export function buildEventRows(events: readonly TimelineEvent[]): EventRow[] {
  const datedEvents = events.map((event) => ({ event, date: toLocalDate(event.occurredAt) }));
  return [...new Set(datedEvents.map(({ date }) => date))].flatMap((date) => {
    const dayEvents = datedEvents.filter((dated) => dated.date === date).map(({ event }) => event);
    const syncEvents = dayEvents.filter(({ payload }) => payload.kind === 'synced');
    return dayEvents
      .filter((event) => event.payload.kind !== 'synced' || event === syncEvents[0])
      .map((event, index) => ({
        id: event.id,
        occurredAt: event.occurredAt,
        dayHeading: index === 0 ? date : undefined,
        ...(event === syncEvents[0] ? mergeSyncEvents(syncEvents) : { ...describeEvent(event), event }),
      }));
  });
}

function mergeSyncEvents(events: readonly TimelineEvent[]) {
  const seniorCount = new Set(events.map(({ seniorId }) => seniorId)).size;
  if (seniorCount > 1)
    return { ...SYNC_APPEARANCE, text: t('events.seniorsSynced', { total: seniorCount }), event: undefined };
  const count = calculateSum(
    events.map(({ payload }) => (payload.kind === 'synced' ? payload.syncCount : 0)),
  );
  return { ...SYNC_APPEARANCE, text: t('events.synced', { count }), event: events[0] };
}
