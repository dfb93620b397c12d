import { type Handling, HandlingInput } from '@keenwell/domain/api/caseload';
import { HANDLING_OUTCOMES } from '@keenwell/domain/enums';
import { useTranslation } from 'react-i18next';
import {
  FormDateField,
  FormDialog,
  FormRadioGroup,
  FormTextField,
} from '../../../components/forms/FormFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { caseloadApi } from '../../../store/endpoints/caseload';

interface Props {
  alertKey: { seniorId: string; id: string };
  handling: Handling | null;
  onClose: () => void;
}

export function HandlingDialog({ alertKey, handling, onClose }: Props) {
  const { t } = useTranslation();
  const [handleAlert] = caseloadApi.useHandleAlertMutation();
  const form = useSchemaForm(HandlingInput, { ...handling }, (input) =>
    handleAlert({ ...alertKey, ...input })
      .unwrap()
      .then(onClose),
  );
  return (
    <FormDialog title={t('alerts.detailsTitle')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormRadioGroup
        isCompact
        control={form.control}
        name="outcome"
        label={t('alerts.outcome')}
        options={HANDLING_OUTCOMES.map((value) => ({ value, label: t(`alerts.outcomes.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        kind="paragraph"
        label={t('notes.label')}
        hint={t('notes.audience')}
      />
      <FormDateField control={form.control} name="followUpOn" label={t('alerts.followUpDate')} />
    </FormDialog>
  );
}
