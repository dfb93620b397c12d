import type { SeniorOverview } from '@keenwell/domain/api/caseload';
import { PauseInput } from '@keenwell/domain/api/caseload';
import { addDays } from '@keenwell/domain/calendar';
import { PAUSE_REASONS } from '@keenwell/domain/enums';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DATA_STATE_APPEARANCES } from '../../../components/appearances';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ValueRow } from '../../../components/DayValues';
import { ConfirmButton, DialogButton } from '../../../components/Dialog';
import { FormDateRange, FormDialog, FormRadioGroup } from '../../../components/forms/FormFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Heading, Text } from '../../../components/Text';
import { formatDateRange } from '../../../i18n/dates';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { sharingApi } from '../../../store/endpoints/sharing';
import { useAppDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/toast';
import { CallButton } from './CallButton';

const DEFAULT_PAUSE_DAYS = 7;

export function CareCard({
  senior,
  onAssignmentEnded,
}: {
  senior: SeniorOverview;
  onAssignmentEnded: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [endPause, pauseEnding] = caseloadApi.useEndPauseMutation();
  const [setWearableUse, wearableChange] = caseloadApi.useSetWearableUseMutation();
  const [endAssignment] = sharingApi.useEndAssignmentMutation();
  const { id: seniorId, displayName: name, dataState, phone } = senior;
  const usesNone = dataState === 'uses_none';
  const canNoteWearableUse =
    usesNone || dataState === 'no_wearable' || senior.badges.some(({ kind }) => kind === 'no_sync');

  async function confirmEndAssignment() {
    await endAssignment(senior.assignmentId).unwrap();
    dispatch(showToast(t('care.ended', { name })));
    onAssignmentEnded();
  }

  return (
    <Card label={t('care.title')}>
      <Heading>{t('care.title')}</Heading>
      <ValueRow label={t('care.phone')} value={phone ?? t('care.noPhone')} />
      {senior.pauses
        .filter(({ to }) => to >= senior.today)
        .map((pause) => (
          <Banner
            key={pause.id}
            {...DATA_STATE_APPEARANCES.paused}
            title={t(`care.pauseReasons.${pause.reason}`)}
            message={formatDateRange(pause)}
          >
            <Button
              variant="secondary"
              label={t('care.endPause')}
              onPress={() => void endPause({ seniorId, id: pause.id })}
            />
          </Banner>
        ))}
      <ErrorBanner error={pauseEnding.error ?? wearableChange.error} />
      <ButtonRow>
        <CallButton phone={phone} />
        <DialogButton
          icon="pause"
          label={t('care.pause')}
          renderDialog={(onClose) => <PauseDialog senior={senior} onClose={onClose} />}
        />
        {canNoteWearableUse && (
          <Button
            variant="secondary"
            icon="watch"
            label={t(usesNone ? 'care.usesWearable' : 'care.usesNoWearable')}
            onPress={() => void setWearableUse({ seniorId, usesWearable: usesNone })}
          />
        )}
        <ConfirmButton
          label={t('care.end')}
          title={t('care.endTitle')}
          message={t('care.endMessage', { name })}
          confirmLabel={t('care.end')}
          onConfirm={confirmEndAssignment}
        />
      </ButtonRow>
    </Card>
  );
}

function PauseDialog({
  senior: { id: seniorId, today },
  onClose,
}: {
  senior: SeniorOverview;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [savePause] = caseloadApi.useSavePauseMutation();
  const form = useSchemaForm(
    PauseInput,
    { seniorId, reason: 'hospital', from: today, to: addDays(today, DEFAULT_PAUSE_DAYS) },
    (pause) =>
      savePause({ ...pause, id })
        .unwrap()
        .then(onClose),
  );
  return (
    <FormDialog title={t('care.pause')} form={form} submitLabel={t('care.confirmPause')} onClose={onClose}>
      <Text>{t('care.pauseExplanation')}</Text>
      <FormRadioGroup
        isCompact
        control={form.control}
        name="reason"
        label={t('common.reason')}
        options={PAUSE_REASONS.map((value) => ({ value, label: t(`care.pauseReasons.${value}`) }))}
      />
      <FormDateRange control={form.control} fromName="from" toName="to" />
    </FormDialog>
  );
}
