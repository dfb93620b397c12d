import type { SeniorOverview } from '@keenwell/domain/api/caseload';
import type { TestSession } from '@keenwell/domain/api/tests';
import { type Band, TEST_TYPES, type TestType } from '@keenwell/domain/enums';
import { BAND_THRESHOLDS } from '@keenwell/domain/tests/bands';
import {
  buildTestSchedule,
  listTestResults,
  type TestResult,
  type TestSchedule,
} from '@keenwell/domain/tests/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BAND_APPEARANCES, SCOPE_APPEARANCES, STATUS_APPEARANCES } from '../../../components/appearances';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { TrendChart } from '../../../components/charts/TrendChart';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Caption, Text } from '../../../components/Text';
import { formatShortDate } from '../../../i18n/dates';
import { useRouter } from '../../../navigation/useRouter';
import { resultsApi } from '../../../store/endpoints/results';
import { SessionPill } from '../SessionPill';

const COLLAPSED_SESSION_COUNT = 2;

export function TestsCard({ senior: { id: seniorId, badges } }: { senior: SeniorOverview }) {
  const { t } = useTranslation();
  const query = resultsApi.useGetTestsQuery(seniorId);
  const [selectedType, setSelectedType] = useState<TestType>();
  const testType =
    selectedType ??
    badges.find((badge) => badge.testType)?.testType ??
    query.data?.items[0]?.testType ??
    'recall';
  return (
    <Card label={t('titles.Tests')}>
      <CardHeader {...SCOPE_APPEARANCES.tests} title={t('titles.Tests')} />
      <SegmentedControl
        label={t('titles.Tests')}
        options={TEST_TYPES.map((value) => ({ value, label: t(`tests.names.${value}`) }))}
        value={testType}
        onChange={setSelectedType}
      />
      <QueryView query={query}>
        {(list) => (
          <>
            <TestTrend results={listTestResults(list.items, testType).reverse()} />
            <SessionLinks
              key={testType}
              sessions={list.items.filter((session) => session.testType === testType)}
            />
            <TestRequestButton
              seniorId={seniorId}
              schedule={buildTestSchedule(list.items, list.requests, list.today).find(
                (test) => test.testType === testType,
              )}
            />
          </>
        )}
      </QueryView>
    </Card>
  );
}

/** `results` is sorted oldest first. */
function TestTrend({ results }: { results: TestResult[] }) {
  const { t } = useTranslation();
  const [first] = results;
  if (!first) return <Text color="secondary">{t('detail.noTests')}</Text>;
  // Fluency is charted uncapped, so the scale can extend beyond the maximum score.
  const scaleMax = Math.max(
    first.maxScore,
    ...results.map(({ uncappedScore }) => Math.min(uncappedScore ?? 0, 1.5 * first.maxScore)),
  );
  const normalFrom = (BAND_THRESHOLDS.normal * first.maxScore) / scaleMax;
  const borderlineFrom = (BAND_THRESHOLDS.borderline * first.maxScore) / scaleMax;
  const createZone = (band: Band, from: number, to: number) => ({
    from,
    to,
    label: t(`tests.bands.${band}`),
    tone: BAND_APPEARANCES[band].tone,
  });
  return (
    <TrendChart
      color="mind"
      description={t('detail.testTrend', {
        scores: results.map(({ uncappedScore }) => uncappedScore).join(', '),
      })}
      points={results.map(({ date, uncappedScore }) => ({
        date,
        ratio: Math.min(1, (uncappedScore ?? 0) / scaleMax),
      }))}
      zones={[
        createZone('normal', normalFrom, 1),
        createZone('borderline', borderlineFrom, normalFrom),
        createZone('concern', 0, borderlineFrom),
      ]}
    />
  );
}

function SessionLinks({ sessions }: { sessions: TestSession[] }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  const displayedSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_SESSION_COUNT);
  if (sessions.length === 0) return null;
  return (
    <Column gap="none">
      {displayedSessions.map((session) => (
        <LinkRow
          key={session.id}
          onPress={() => openScreen('SessionReview', { seniorId: session.seniorId, sessionId: session.id })}
        >
          <Text>{formatShortDate(session.date)}</Text>
          <SessionPill session={session} />
        </LinkRow>
      ))}
      {displayedSessions.length < sessions.length && (
        <Button
          variant="quiet"
          label={t('detail.showAllSessions', { total: sessions.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

function TestRequestButton({ seniorId, schedule }: { seniorId: string; schedule: TestSchedule | undefined }) {
  const { t } = useTranslation();
  const [requestTest, request] = resultsApi.useRequestTestMutation();
  if (!schedule) return null;
  if (schedule.isRequested) return <Pill {...STATUS_APPEARANCES.waiting} label={t('detail.testRequested')} />;
  return (
    <>
      <Caption>
        {schedule.isDue
          ? t('tests.dueNow')
          : t('detail.testDueOn', { date: formatShortDate(schedule.dueOn) })}
      </Caption>
      <ErrorBanner error={request.error} />
      <Button
        variant="secondary"
        label={t('detail.requestTest')}
        isBusy={request.isLoading}
        onPress={() => void requestTest({ seniorId, testType: schedule.testType })}
      />
    </>
  );
}
