import { ReasonInput } from '@keenwell/domain/api/tests';
import { useTranslation } from 'react-i18next';
import { FormDialog, FormTextField } from './FormFields';
import { useSchemaForm } from './useSchemaForm';

interface Props {
  title: string;
  hint: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonDialog({ hint, onSubmit, ...dialog }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(ReasonInput, { reason: '' }, async ({ reason }) => {
    await onSubmit(reason);
    dialog.onClose();
  });
  return (
    <FormDialog {...dialog} form={form}>
      <FormTextField
        control={form.control}
        name="reason"
        kind="paragraph"
        label={t('common.reason')}
        hint={hint}
        autoFocus
      />
    </FormDialog>
  );
}
