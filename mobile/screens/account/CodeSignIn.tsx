import { CodeRequest } from '@keenwell/domain/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startSession } from '../../store/session-lifecycle';
import { CodeForm } from './CodeForm';

export function CodeSignIn() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const typedEmail = useAppSelector(({ session }) => session.typedEmail);
  const [recipient, setRecipient] = useState<string>();
  const form = useSchemaForm(CodeRequest, { email: typedEmail ?? '' }, async ({ email }) => {
    await auth.requestCode(email);
    setRecipient(email);
  });

  async function logIn(email: string, code: string) {
    await dispatch(startSession(await auth.logInWithCode({ email, code }), { isPasswordResetOffered: true }));
  }

  return (
    <Screen title={t('titles.CodeSignIn')}>
      {recipient ? (
        <>
          <Text>{t('code.sentIfKnown', { email: recipient })}</Text>
          <CodeForm
            submitLabel={t('welcome.signIn')}
            onSubmit={(code) => logIn(recipient, code)}
            onResend={() => auth.requestCode(recipient)}
          />
          <Caption>{t('code.nothingArrives')}</Caption>
        </>
      ) : (
        <>
          <Text>{t('code.introduction')}</Text>
          <FormTextField
            control={form.control}
            name="email"
            kind="email"
            label={t('account.email')}
            onSubmit={form.submit}
          />
          <SubmitButton form={form} label={t('code.send')} />
        </>
      )}
    </Screen>
  );
}
