import { InviteCodeInput } from '@keenwell/domain/api/sharing';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/Text';
import { sharingApi } from '../../store/endpoints/sharing';
import { InviteCodeCard } from './InviteCodeCard';
import { LinkingSteps } from './LinkingSteps';

export function InviteCode() {
  const { t } = useTranslation();
  const [inviteSenior, invitation] = sharingApi.useInviteSeniorMutation();
  const form = useSchemaForm(InviteCodeInput, { inviteCode: '' }, ({ inviteCode }) =>
    inviteSenior({ id: randomUUID(), inviteCode }).unwrap(),
  );
  return (
    <Screen title={t('titles.InviteCode')}>
      <InviteCodeCard />
      <LinkingSteps />
      <Card>
        <Heading>{t('invite.byCodeTitle')}</Heading>
        <FormTextField
          control={form.control}
          name="inviteCode"
          kind="inviteCode"
          label={t('invite.seniorCode')}
          hint={t('invite.seniorCodeHint')}
          onSubmit={form.submit}
        />
        {invitation.isSuccess && <Banner tone="good" message={t('invite.sent')} />}
        <SubmitButton form={form} label={t('invite.send')} />
      </Card>
    </Screen>
  );
}
