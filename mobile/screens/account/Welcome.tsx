import { Credentials, Registration } from '@keenwell/domain/api/accounts';
import { ROLES } from '@keenwell/domain/enums';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormRadioGroup, FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Column } from '../../components/Layout';
import { Page, SCROLL_PROPS, useScrollContentStyle } from '../../components/Screen';
import { BandStatusBar, HeaderBand } from '../../components/ScreenHeader';
import { Caption, Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../hooks/useServices';
import type { SignedOutParams } from '../../navigation/params';
import { useAppDispatch } from '../../store/hooks';
import { emailTyped } from '../../store/session';
import { startSession } from '../../store/session-lifecycle';
import { spacing } from '../../theme';

const MODES = ['signIn', 'register'] as const;

export function Welcome({ navigation }: NativeStackScreenProps<SignedOutParams, 'Welcome'>) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  return (
    <Page>
      <BandStatusBar />
      <ScrollView {...SCROLL_PROPS}>
        <HeaderBand>
          <Column style={styles.introduction}>
            <Wordmark color="inverse" />
            <Text variant="title" color="inverse" headingLevel={1}>
              {t('titles.Welcome')}
            </Text>
            <Caption color="inverse">{t('welcome.tagline')}</Caption>
          </Column>
        </HeaderBand>
        <View style={[useScrollContentStyle(), styles.content]}>
          <SegmentedControl
            label={t('welcome.mode')}
            options={MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          {mode === 'signIn' ? (
            <SignInForm onRequestCode={() => navigation.navigate('CodeSignIn')} />
          ) : (
            <RegistrationForm />
          )}
          <Button variant="quiet" label={t('titles.About')} onPress={() => navigation.navigate('About')} />
        </View>
      </ScrollView>
    </Page>
  );
}

function SignInForm({ onRequestCode }: { onRequestCode: () => void }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(Credentials, { email: '', password: '' }, async (credentials) =>
    dispatch(startSession(await auth.logInWithPassword(credentials))),
  );

  function requestCode() {
    dispatch(emailTyped(form.getValues('email')));
    onRequestCode();
  }

  return (
    <>
      <FormTextField control={form.control} name="email" kind="email" label={t('account.email')} />
      <FormTextField
        control={form.control}
        name="password"
        kind="password"
        label={t('account.password')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('welcome.signIn')} />
      <Text isCentered>{t('welcome.forgotPassword')}</Text>
      <Button variant="secondary" icon="mail" label={t('titles.CodeSignIn')} onPress={requestCode} />
    </>
  );
}

function RegistrationForm() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(Registration, { email: '', password: '' }, async (registration) =>
    dispatch(startSession(await auth.register(registration))),
  );
  const roleOptions = ROLES.map((value) => ({
    value,
    label: t(`roles.${value}`),
    description: t(`welcome.roles.${value}`),
  }));
  return (
    <>
      <FormRadioGroup control={form.control} name="role" label={t('welcome.role')} options={roleOptions} />
      <FormTextField control={form.control} name="email" kind="email" label={t('account.email')} />
      <FormTextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('welcome.register')} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.small },
  content: { paddingTop: spacing.gap },
});
