import type { Badge, Handling, SeniorOverview } from '@keenwell/domain/api/caseload';
import { getBadgeTriage } from '@keenwell/domain/tracking/triage';
import { useTranslation } from 'react-i18next';
import { getAlertAppearance } from '../../../components/appearances';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmButton, DialogButton } from '../../../components/Dialog';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Caption, Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { formatShortDate } from '../../../i18n/dates';
import type { StackParams } from '../../../navigation/params';
import { useRouter } from '../../../navigation/useRouter';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { describeAlert, formatSteps, getAlertName } from '../caseload-text';
import { CallButton } from './CallButton';
import { HandlingDialog } from './HandlingDialog';

interface Props {
  senior: SeniorOverview;
  badge: Badge;
}

export function AlertCard({ senior, badge }: Props) {
  const { t } = useTranslation();
  const [handleAlert] = caseloadApi.useHandleAlertMutation();
  const [undoHandling] = caseloadApi.useUndoHandlingMutation();
  const alertKey = { seniorId: senior.id, id: badge.id };
  const isSettled = getBadgeTriage(badge, senior.today).group === 'rest';
  const toggle = useAction(() => (isSettled ? undoHandling(alertKey) : handleAlert(alertKey)).unwrap());
  return (
    <Card label={getAlertName(badge)}>
      <Row canWrap gap="small">
        <Pill {...getAlertAppearance(badge)} label={getAlertName(badge)} />
        <Caption>{t('alerts.since', { date: formatShortDate(badge.startedOn) })}</Caption>
      </Row>
      <AlertExplanation senior={senior} badge={badge} />
      {badge.handling && <HandlingBanner badge={badge} handling={badge.handling} isSettled={isSettled} />}
      <ErrorBanner error={toggle.error} />
      <ButtonRow>
        {!isSettled && <CallButton phone={senior.phone} />}
        {isSettled && (
          <DialogButton
            label={t('alerts.addDetails')}
            renderDialog={(onClose) => (
              <HandlingDialog alertKey={alertKey} handling={badge.handling} onClose={onClose} />
            )}
          />
        )}
        <Button
          variant={isSettled ? 'quiet' : 'secondary'}
          icon={isSettled ? undefined : 'checkmark'}
          label={t(isSettled ? 'common.undo' : 'alerts.handled')}
          isBusy={toggle.isRunning}
          onPress={toggle.run}
        />
        {badge.kind === 'low_steps' && <AcceptLevelButton senior={senior} badge={badge} />}
        {badge.figures.sessionId && (
          <ReviewSessionButton seniorId={senior.id} sessionId={badge.figures.sessionId} />
        )}
      </ButtonRow>
    </Card>
  );
}

function AlertExplanation({ senior, badge }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { weekMean = 0, usual = 0, daysRecorded = 0 } = badge.figures;
  if (badge.kind === 'no_sync' && senior.lastDataAt === null) return <Text>{t('alerts.neverSynced')}</Text>;
  if (badge.kind !== 'low_steps') return <Text>{describeAlert(badge, badge.figures, now)}</Text>;
  return (
    <Text>
      <Text isBold>{t('alerts.stepsADay', { mean: formatSteps(weekMean) })}</Text>
      {t('alerts.lowStepsDetail', {
        percent: Math.round(100 * (1 - weekMean / usual)),
        usual: formatSteps(usual),
        days: daysRecorded,
      })}
    </Text>
  );
}

function HandlingBanner({
  badge,
  handling,
  isSettled,
}: {
  badge: Badge;
  handling: Handling;
  isSettled: boolean;
}) {
  const { t } = useTranslation();
  const { handledByName, handledAt, outcome, note, followUpOn } = handling;
  const lines = [
    t('alerts.handledBy', {
      name: handledByName ?? t('common.formerMember'),
      date: formatShortDate(handledAt),
    }),
    outcome && t(`alerts.outcomes.${outcome}`),
    note,
  ];
  const followUpTitle = isSettled
    ? t('alerts.followUpOn', { date: formatShortDate(followUpOn) })
    : t('alerts.followUpDue');
  return (
    <Banner
      tone={badge.handled ? 'action' : 'watch'}
      icon={badge.handled ? 'calendar' : 'trending-down'}
      title={badge.handled ? followUpTitle : t('alerts.worsened')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

function AcceptLevelButton({ senior, badge }: Props) {
  const { t } = useTranslation();
  const [acceptNewLevel] = caseloadApi.useAcceptNewLevelMutation();
  return (
    <ConfirmButton
      variant="quiet"
      isDestructive={false}
      label={t('alerts.acceptLevel')}
      title={t('alerts.acceptLevelTitle')}
      message={t('alerts.acceptLevelMessage', {
        name: senior.displayName,
        mean: formatSteps(badge.figures.weekMean ?? 0),
      })}
      confirmLabel={t('goals.accept')}
      onConfirm={() => acceptNewLevel({ seniorId: senior.id, id: badge.id }).unwrap()}
    />
  );
}

function ReviewSessionButton(params: StackParams['SessionReview']) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  return (
    <Button
      variant="quiet"
      label={t('alerts.seeAnswers')}
      onPress={() => openScreen('SessionReview', params)}
    />
  );
}
