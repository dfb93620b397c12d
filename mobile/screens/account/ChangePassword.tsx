import { PasswordChange } from '@keenwell/domain/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { accountApi } from '../../store/endpoints/account';
import { useAppDispatch } from '../../store/hooks';
import { passwordResetClosed } from '../../store/session';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  return (
    <Screen title={t('titles.ChangePassword')}>
      {isSaved ? (
        <>
          <Banner tone="good" message={t('account.passwordSaved')} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      ) : (
        <PasswordForm requiresCurrentPassword onSaved={() => setIsSaved(true)} />
      )}
    </Screen>
  );
}

/** Shown after signing in with a code. */
export function ResetPassword() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = () => dispatch(passwordResetClosed());
  return (
    <Screen isTab title={t('titles.ResetPassword')}>
      <Text>{t('account.resetIntroduction')}</Text>
      <PasswordForm requiresCurrentPassword={false} onSaved={closeScreen} />
      <Button variant="secondary" label={t('account.skipReset')} onPress={closeScreen} />
    </Screen>
  );
}

function PasswordForm({
  requiresCurrentPassword,
  onSaved,
}: {
  requiresCurrentPassword: boolean;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const [changePassword] = accountApi.useChangePasswordMutation();
  const form = useSchemaForm(
    PasswordChange,
    { password: '', currentPassword: requiresCurrentPassword ? '' : undefined },
    async (change) => {
      await changePassword(change).unwrap();
      onSaved();
    },
  );
  return (
    <>
      {requiresCurrentPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          kind="password"
          label={t('account.currentPassword')}
          hint={t('account.forgottenHint')}
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        onSubmit={form.submit}
      />
      <Caption>{t('account.otherDevices')}</Caption>
      <SubmitButton form={form} label={t('account.savePassword')} />
    </>
  );
}
