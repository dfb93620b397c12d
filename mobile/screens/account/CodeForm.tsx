import { EmailConfirmation } from '@keenwell/domain/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAction } from '../../hooks/useAction';

interface Props {
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function CodeForm({ submitLabel, onSubmit, onResend }: Props) {
  const { t } = useTranslation();
  const [wasResent, setWasResent] = useState(false);
  const form = useSchemaForm(EmailConfirmation, { code: '' }, ({ code }) => onSubmit(code));
  const resend = useAction(async () => {
    await onResend();
    setWasResent(true);
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        kind="verificationCode"
        label={t('code.label')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
      <Button variant="secondary" label={t('code.resend')} isBusy={resend.isRunning} onPress={resend.run} />
      <ErrorBanner error={resend.error} />
      {wasResent && !resend.error && <Banner tone="good" message={t('code.resent')} />}
    </>
  );
}
