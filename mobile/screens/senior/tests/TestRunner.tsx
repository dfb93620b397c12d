import type { Instant } from '@keenwell/domain/calendar';
import type { TestType } from '@keenwell/domain/enums';
import { MAX_SCORES } from '@keenwell/domain/tests/bands';
import { getNextForm } from '@keenwell/domain/tests/forms';
import { scoreSession, type TestScore } from '@keenwell/domain/tests/scoring';
import { randomUUID } from 'expo-crypto';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BAND_APPEARANCES } from '../../../components/appearances';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Pill } from '../../../components/Pill';
import { Page, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Caption, Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../navigation/params';
import { getNow, getToday, getUtcOffsetMinutes } from '../../../services/clock';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueWrite } from '../../../store/outbox/upload';
import { PendingBadge } from '../PendingBadge';
import { Prompt } from '../Prompt';
import { useOwnTests } from '../useSeniorData';
import { FluencyTest } from './FluencyTest';
import { OrientationTest } from './OrientationTest';
import { RecallTest } from './RecallTest';
import type { TestProps } from './types';

const TEST_COMPONENTS: Record<TestType, ComponentType<TestProps>> = {
  orientation: OrientationTest,
  recall: RecallTest,
  fluency: FluencyTest,
};

interface Attempt {
  id: string;
  form: string;
  startedAt: Instant;
}

export function TestRunner({ route, navigation }: ScreenProps<'TestRunner'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { testType } = route.params;
  const { id: seniorId } = useCurrentUser();
  const query = useOwnTests();
  const [attempt, setAttempt] = useState<Attempt>();
  const [answers, setAnswers] = useState<string[]>([]);
  const [result, setResult] = useState<TestScore>();
  const Test = TEST_COMPONENTS[testType];

  function startAttempt() {
    const previousForm = query.data?.sessions.find((session) => session.testType === testType)?.form;
    setAttempt({ id: randomUUID(), form: getNextForm(previousForm), startedAt: getNow() });
  }

  async function saveSession(status: 'completed' | 'abandoned', finalAnswers: string[]) {
    if (!attempt) return;
    const session = {
      ...attempt,
      seniorId,
      testType,
      status,
      answers: finalAnswers,
      finishedAt: getNow(),
      utcOffsetMinutes: getUtcOffsetMinutes(),
    };
    const score = status === 'completed' ? scoreSession(session) : undefined;
    const unscored = { score: null, uncappedScore: null, band: null, maxScore: MAX_SCORES[testType] };
    await dispatch(
      enqueueWrite({
        kind: 'test',
        record: { ...session, ...(score ?? unscored), date: getToday(), setAside: false },
      }),
    );
    setResult(score);
  }

  const completion = useAction((finalAnswers: string[]) => {
    setAnswers(finalAnswers);
    return saveSession('completed', finalAnswers);
  });
  const isRunning = attempt && !result && !completion.isRunning && !completion.error;

  return (
    <Page>
      <ScreenHeader title={t(`tests.titles.${testType}`)} />
      {isRunning ? (
        <Test form={attempt.form} answers={answers} onAnswersChange={setAnswers} onFinish={completion.run} />
      ) : (
        <ScrollContent>
          {!attempt && (
            <Card>
              <Text>{t(`tests.introductions.${testType}`)}</Text>
              <Text>{t('tests.advice')}</Text>
              <Button label={t('common.start')} isBusy={!query.data} onPress={startAttempt} />
            </Card>
          )}
          <ErrorBanner error={completion.error} onRetry={() => completion.run(answers)} />
          {attempt && result && (
            <ResultCard sessionId={attempt.id} result={result} onClose={() => navigation.goBack()} />
          )}
        </ScrollContent>
      )}
      <LeaveGuard
        isActive={attempt !== undefined && !result}
        title={t('tests.leaveTitle')}
        message={t('tests.leaveMessage')}
        onLeave={() => saveSession('abandoned', answers)}
      />
    </Page>
  );
}

function ResultCard({
  sessionId,
  result: { score, maxScore, band },
  onClose,
}: {
  sessionId: string;
  result: TestScore;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Prompt text={t('tests.resultTitle')} />
      <Text variant="display">{t('common.countOf', { value: score, total: maxScore })}</Text>
      <Row canWrap gap="small">
        <Pill {...BAND_APPEARANCES[band]} label={t(`tests.bands.${band}`)} />
        <PendingBadge recordId={sessionId} />
      </Row>
      <Text>{t(`tests.meanings.${band}`)}</Text>
      <Caption>{t('tests.disclaimer')}</Caption>
      <Button label={t('common.done')} onPress={onClose} />
    </Card>
  );
}
