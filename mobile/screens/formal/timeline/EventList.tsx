import type { TimelineEvent } from '@keenwell/domain/api/timeline';
import type { Instant } from '@keenwell/domain/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { listLoadedItems, PagedList, type PagedQuery } from '../../../components/PagedList';
import { Pill } from '../../../components/Pill';
import { Caption, Heading, Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useToday } from '../../../hooks/useNow';
import { formatDayName, formatTime } from '../../../i18n/dates';
import { useRouter } from '../../../navigation/useRouter';
import { buildEventRows, type EventRow } from './event-rows';

interface Props {
  query: PagedQuery<TimelineEvent>;
  /** True for the caseload's updates, in which each row names its senior and opens them. */
  showsSeniors: boolean;
  /** Events after this time are marked as new. */
  seenUntil?: Instant | null;
}

export function EventList({ query, showsSeniors, seenUntil }: Props) {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const today = useToday();
  const isNew = ({ occurredAt, event }: EventRow) =>
    Boolean(
      seenUntil &&
      occurredAt > seenUntil &&
      event &&
      event.payload.kind !== 'synced' &&
      event.actorId !== userId,
    );
  return (
    <PagedList
      query={query}
      items={buildEventRows(listLoadedItems(query))}
      emptyState={<EmptyState icon="pulse" title={t('events.empty')} message={t('events.emptyHint')} />}
      renderItem={(row) => (
        <Column>
          {row.dayHeading && <Heading>{formatDayName(row.dayHeading, today)}</Heading>}
          <EventCard row={row} showsSenior={showsSeniors} isNew={isNew(row)} />
        </Column>
      )}
    />
  );
}

function EventCard({
  row: { event, icon, tone, text, occurredAt },
  showsSenior,
  isNew,
}: {
  row: EventRow;
  showsSenior: boolean;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();

  function getPressHandler({ payload, seniorId }: TimelineEvent) {
    if ('reportId' in payload) return () => openScreen('FormalReport', { reportId: payload.reportId });
    if ('sessionId' in payload)
      return () => openScreen('SessionReview', { seniorId, sessionId: payload.sessionId });
    return showsSenior ? () => openScreen('SeniorDetail', { seniorId }) : undefined;
  }

  return (
    <Card onPress={event && getPressHandler(event)}>
      <Row style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible gap="none">
          <Row canWrap gap="small" style={styles.header}>
            {showsSenior && event && <Text isBold>{event.seniorName}</Text>}
            <Caption>{formatTime(occurredAt)}</Caption>
            {isNew && <Pill icon="sparkles" tone="action" label={t('events.new')} />}
          </Row>
          <Text>{text}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  header: { rowGap: 0 },
});
