import type { TimelineEvent } from '@keenwell/domain/api/timeline';
import type { Instant, IsoDate } from '@keenwell/domain/calendar';
import { calculateSum } from '@keenwell/domain/numbers';
import { t } from 'i18next';
import { SCOPE_APPEARANCES } from '../../../components/appearances';
import { toLocalDate } from '../../../services/clock';
import { describeEvent, type EventDescription, SYNC_APPEARANCE } from './event-text';

/** A day with this many game rounds or more shows them as one row, so that they do not bury its alerts. */
const MIN_ROUNDS_TO_MERGE = 4;

interface RowContent extends EventDescription {
  /** Undefined for a row that merges events of several seniors. */
  event: TimelineEvent | undefined;
}

export interface EventRow extends RowContent {
  id: string;
  occurredAt: Instant;
  /** Set on the first row of each day. */
  dayHeading: IsoDate | undefined;
}

/** Converts `events`, sorted newest first, to rows. Each day's routine events are merged. */
export function buildEventRows(events: readonly TimelineEvent[]): EventRow[] {
  const dates = events.map(({ occurredAt }) => toLocalDate(occurredAt));
  return [...new Set(dates)].flatMap((date) =>
    buildDayRows(
      date,
      events.filter((_, index) => dates[index] === date),
    ),
  );
}

function buildDayRows(date: IsoDate, events: readonly TimelineEvent[]): EventRow[] {
  const syncs = events.filter(({ payload }) => payload.kind === 'synced');
  const rounds = events.filter(({ payload }) => payload.kind === 'round_played');
  const mergedRounds = rounds.length >= MIN_ROUNDS_TO_MERGE ? rounds : [];
  const hiddenEvents = new Set([...syncs.slice(1), ...mergedRounds.slice(1)]);

  function buildContent(event: TimelineEvent): RowContent {
    if (event === syncs[0]) return mergeSyncs(syncs);
    if (event === mergedRounds[0])
      return {
        ...SCOPE_APPEARANCES.games,
        text: t('events.roundsPlayed', { total: rounds.length }),
        event: countSeniors(rounds) > 1 ? undefined : event,
      };
    return { ...describeEvent(event), event };
  }

  return events
    .filter((event) => !hiddenEvents.has(event))
    .map((event, index) => ({
      ...buildContent(event),
      id: event.id,
      occurredAt: event.occurredAt,
      dayHeading: index === 0 ? date : undefined,
    }));
}

function countSeniors(events: readonly TimelineEvent[]): number {
  return new Set(events.map(({ seniorId }) => seniorId)).size;
}

function mergeSyncs(events: readonly TimelineEvent[]): RowContent {
  const seniorCount = countSeniors(events);
  if (seniorCount > 1)
    return { ...SYNC_APPEARANCE, text: t('events.seniorsSynced', { total: seniorCount }), event: undefined };
  const count = calculateSum(
    events.map(({ payload }) => (payload.kind === 'synced' ? payload.syncCount : 0)),
  );
  return { ...SYNC_APPEARANCE, text: t('events.synced', { count }), event: events[0] };
}
