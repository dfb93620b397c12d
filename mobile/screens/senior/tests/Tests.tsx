import { countDaysBetween } from '@keenwell/domain/calendar';
import type { TestSchedule } from '@keenwell/domain/tests/schedule';
import { useTranslation } from 'react-i18next';
import { SCOPE_APPEARANCES } from '../../../components/appearances';
import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { TestResultPill } from '../../../components/TestResultPill';
import { Caption, Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import { useRouter } from '../../../navigation/useRouter';
import { PendingBadge } from '../PendingBadge';
import { useOwnTests } from '../useSeniorData';

export function Tests() {
  const { t } = useTranslation();
  const query = useOwnTests();
  return (
    <Screen isTab title={t('titles.Tests')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ schedule }) => schedule.map((test) => <TestCard key={test.testType} test={test} />)}
      </QueryView>
      <Caption>{t('tests.disclaimer')}</Caption>
    </Screen>
  );
}

function TestCard({ test: { testType, isDue, isRequested, dueOn, lastResult } }: { test: TestSchedule }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const title = t(`tests.titles.${testType}`);
  const daysUntilDue = countDaysBetween(useToday(), dueOn);
  return (
    <Card label={title}>
      <CardHeader {...SCOPE_APPEARANCES.tests} title={title} subtitle={t(`tests.summaries.${testType}`)} />
      {isDue ? (
        <Pill icon="time" tone="action" label={t(isRequested ? 'tests.requested' : 'tests.dueNow')} />
      ) : (
        <Text>{t('tests.dueIn', { count: daysUntilDue })}</Text>
      )}
      {lastResult && (
        <Row canWrap gap="small">
          <Caption>{t('tests.lastTime')}</Caption>
          <TestResultPill result={lastResult} />
          <PendingBadge recordId={lastResult.id} />
        </Row>
      )}
      <Button
        variant={isDue ? 'primary' : 'secondary'}
        label={t(isDue ? 'tests.take' : 'tests.takeEarly')}
        onPress={() => openScreen('TestRunner', { testType })}
      />
    </Card>
  );
}
