import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/params';
import { accountApi } from '../../store/endpoints/account';
import { CodeForm } from './CodeForm';

export function ConfirmEmail({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useCurrentUser();
  const [confirmEmail] = accountApi.useConfirmEmailMutation();
  const [resendConfirmation] = accountApi.useResendConfirmationMutation();
  return (
    <Screen title={t('titles.ConfirmEmail')}>
      {emailConfirmed ? (
        <>
          <Banner tone="good" message={t('code.confirmed')} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      ) : (
        <>
          <Text>{t('code.sent', { email })}</Text>
          <CodeForm
            submitLabel={t('code.confirm')}
            onSubmit={(code) => confirmEmail({ code }).unwrap()}
            onResend={() => resendConfirmation().unwrap()}
          />
          <Button
            variant="quiet"
            label={t('code.wrongAddress')}
            onPress={() => navigation.replace('ChangeEmail')}
          />
        </>
      )}
    </Screen>
  );
}
