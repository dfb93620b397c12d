import { ListingFields } from '@keenwell/domain/api/matching';
import { addDays } from '@keenwell/domain/calendar';
import { LISTING_KINDS } from '@keenwell/domain/enums';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDateRange,
  FormRadioGroup,
  FormTextField,
  SubmitButton,
} from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { matchingApi } from '../../store/endpoints/matching';
import { listTaskOptions } from './ListingSummary';
import { usePosition } from './usePosition';

export function ListingEditor({ navigation }: ScreenProps<'ListingEditor'>) {
  const { t } = useTranslation();
  const { requestPosition, banner } = usePosition();
  const today = useToday();
  const [id] = useState(randomUUID);
  const [saveListing] = matchingApi.useSaveListingMutation();
  const form = useSchemaForm(
    ListingFields,
    { kind: 'offer', taskType: 'companionship', from: today, to: addDays(today, 14), note: '' },
    async (fields) => {
      const position = await requestPosition();
      if (!position) return;
      await saveListing({ ...fields, ...position, id }).unwrap();
      navigation.goBack();
    },
  );
  return (
    <Screen title={t('titles.ListingEditor')}>
      <FormRadioGroup
        isCompact
        control={form.control}
        name="kind"
        label={t('matching.listingKind')}
        options={LISTING_KINDS.map((value) => ({ value, label: t(`matching.listingKinds.${value}`) }))}
      />
      <FormRadioGroup
        isCompact
        control={form.control}
        name="taskType"
        label={t('matching.task')}
        options={listTaskOptions()}
      />
      <FormDateRange control={form.control} fromName="from" toName="to" />
      <FormTextField
        control={form.control}
        name="note"
        kind="paragraph"
        label={t('matching.note')}
        hint={t('matching.noteHint')}
      />
      <Caption>{t('matching.privacy')}</Caption>
      {banner}
      <SubmitButton form={form} label={t('community.publish')} />
      <LeaveGuard isActive={form.hasUnsavedChanges} />
    </Screen>
  );
}
