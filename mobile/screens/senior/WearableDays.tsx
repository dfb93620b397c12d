import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DayValues } from '../../components/DayValues';
import { QueryView } from '../../components/QueryView';
import { Heading } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useToday } from '../../hooks/useNow';
import { formatDayName } from '../../i18n/dates';
import { resultsApi } from '../../store/endpoints/results';

export function WearableDays() {
  const { t } = useTranslation();
  const query = resultsApi.useGetRecentActivityQuery(useCurrentUser().id, {
    refetchOnMountOrArgChange: true,
  });
  const today = useToday();
  return (
    <QueryView query={query}>
      {({ items }) =>
        [...items].reverse().map((day) => (
          <Card key={day.date} label={t('wearable.dayLabel', { day: formatDayName(day.date, today) })}>
            <Heading>{formatDayName(day.date, today)}</Heading>
            <DayValues day={day} />
          </Card>
        ))
      }
    </QueryView>
  );
}
