import { Credentials } from '@keenwell/domain/api/accounts';
import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/params';
import { accountApi } from '../../store/endpoints/account';

export function ChangeEmail({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const [changeEmail] = accountApi.useChangeEmailMutation();
  const form = useSchemaForm(
    Credentials,
    { email: useCurrentUser().email, password: '' },
    async (credentials) => {
      await changeEmail(credentials).unwrap();
      navigation.replace('ConfirmEmail');
    },
  );
  return (
    <Screen title={t('titles.ChangeEmail')}>
      <FormTextField control={form.control} name="email" kind="email" label={t('account.email')} />
      <FormTextField
        control={form.control}
        name="password"
        kind="password"
        label={t('account.currentPassword')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Screen>
  );
}
