import { GrantInput } from '@keenwell/domain/api/sharing';
import { SCOPES } from '@keenwell/domain/enums';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxGroup } from '../../../components/forms/Choice';
import { SubmitButton } from '../../../components/forms/FormFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { sharingApi } from '../../../store/endpoints/sharing';

interface Props {
  grant: GrantInput & { id: string };
  submitLabel: string;
  onSaved: () => void;
}

export function GrantForm({ grant, submitLabel, onSaved }: Props) {
  const { t } = useTranslation();
  const [saveGrant] = sharingApi.useSaveGrantMutation();
  const form = useSchemaForm(GrantInput, { scopes: grant.scopes }, async ({ scopes }) => {
    await saveGrant({ ...grant, scopes }).unwrap();
    onSaved();
  });
  const { field, fieldState } = useController({ control: form.control, name: 'scopes' });
  const options = SCOPES.map((value) => ({
    value,
    label: t(`scopes.names.${value}`),
    description: t(`scopes.descriptions.${value}`),
  }));
  return (
    <>
      <CheckboxGroup
        label={t('sharing.chooseScopes')}
        hint={t('sharing.neverShared')}
        options={options}
        values={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
