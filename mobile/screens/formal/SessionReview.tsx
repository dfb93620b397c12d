import type { ScoredItem, TestSessionDetail } from '@keenwell/domain/api/tests';
import type { TestType } from '@keenwell/domain/enums';
import type { OrientationQuestion } from '@keenwell/domain/tests/orientation';
import { t } from 'i18next';
import { SCOPE_APPEARANCES } from '../../components/appearances';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardHeader, Divider } from '../../components/Card';
import { DialogButton } from '../../components/Dialog';
import { ReasonDialog } from '../../components/forms/ReasonDialog';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { formatWeekdayDate } from '../../i18n/dates';
import { formatOrientationAnswer } from '../../i18n/test-text';
import type { ScreenProps } from '../../navigation/params';
import { caseloadApi } from '../../store/endpoints/caseload';
import { resultsApi } from '../../store/endpoints/results';
import { SessionPill } from './SessionPill';

export function SessionReview({ route: { params } }: ScreenProps<'SessionReview'>) {
  const query = resultsApi.useGetTestSessionQuery(params);
  const seniorName = caseloadApi.useGetSeniorQuery(params.seniorId).data?.displayName;
  return (
    <Screen title={t('titles.SessionReview')} subtitle={seniorName}>
      <QueryView query={query}>
        {(session) => (
          <>
            <Card>
              <CardHeader
                {...SCOPE_APPEARANCES.tests}
                title={t(`tests.titles.${session.testType}`)}
                subtitle={formatWeekdayDate(session.date)}
              />
              <SessionPill session={{ ...session, setAside: false }} />
              {session.items.map((item, index) => (
                <ItemRow key={index} testType={session.testType} item={item} />
              ))}
            </Card>
            {session.status === 'completed' && <SetAsideControls session={session} />}
            <Caption>{t('session.disclaimer')}</Caption>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function describeItem(
  testType: TestType,
  { prompt, expected, points }: ScoredItem,
): { question?: string; correction: string } {
  if (testType === 'fluency')
    return { correction: points > 0 ? '' : t(expected ? 'session.repeated' : 'session.notAnAnimal') };
  const isOrientation = testType === 'orientation';
  return {
    question: isOrientation
      ? t(`tests.orientation.questions.${prompt as OrientationQuestion}`)
      : t('tests.recall.question', { cue: prompt }),
    correction:
      points > 0
        ? ''
        : t('session.expected', {
            answer: isOrientation ? formatOrientationAnswer(expected ?? '') : (expected ?? ''),
          }),
  };
}

function ItemRow({ testType, item }: { testType: TestType; item: ScoredItem }) {
  const { question, correction } = describeItem(testType, item);
  const answer = testType === 'orientation' ? formatOrientationAnswer(item.answer) : item.answer;
  return (
    <>
      <Divider />
      <Row accessible>
        <Column isFlexible gap="none">
          {question ? <Caption>{question}</Caption> : null}
          <Text isBold>{answer || t('session.noAnswer')}</Text>
          {correction ? <Caption color="concern">{correction}</Caption> : null}
        </Column>
        <Pill
          icon={item.points > 0 ? 'checkmark' : 'close'}
          tone={item.points > 0 ? 'good' : 'concern'}
          label={t('games.points', { count: item.points })}
        />
      </Row>
    </>
  );
}

function SetAsideControls({
  session: { id: sessionId, seniorId, setAsideReason },
}: {
  session: TestSessionDetail;
}) {
  const [setSessionAside] = resultsApi.useSetSessionAsideMutation();
  const [restoreTestSession, restoration] = resultsApi.useRestoreTestSessionMutation();
  if (setAsideReason === null) {
    return (
      <DialogButton
        label={t('session.setAside')}
        renderDialog={(onClose) => (
          <ReasonDialog
            title={t('session.setAsideTitle')}
            hint={t('session.setAsideHint')}
            submitLabel={t('session.setAside')}
            onSubmit={(reason) => setSessionAside({ seniorId, sessionId, reason }).unwrap()}
            onClose={onClose}
          />
        )}
      />
    );
  }
  return (
    <>
      <Banner tone="watch" title={t('session.isSetAside')} message={setAsideReason}>
        <Button
          variant="secondary"
          label={t('session.restore')}
          isBusy={restoration.isLoading}
          onPress={() => void restoreTestSession({ seniorId, sessionId })}
        />
      </Banner>
      <ErrorBanner error={restoration.error} />
    </>
  );
}
