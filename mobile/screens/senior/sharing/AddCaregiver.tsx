import type { ReceivedInvitation } from '@keenwell/domain/api/sharing';
import { InviteCodeInput } from '@keenwell/domain/api/sharing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField, SubmitButton } from '../../../components/forms/FormFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/params';
import { sharingApi } from '../../../store/endpoints/sharing';
import { CaregiverHeader } from './CaregiverCard';
import { GrantForm } from './GrantForm';

type Candidate = Pick<ReceivedInvitation, 'caregiver' | 'inviteCode'>;

export function AddCaregiver({ route, navigation }: ScreenProps<'AddCaregiver'>) {
  const { t } = useTranslation();
  const [lookUpCode] = sharingApi.useLookUpCodeMutation();
  const [enteredCandidate, setEnteredCandidate] = useState<Candidate>();
  const invitation = sharingApi
    .useGetInvitationsQuery()
    .data?.items.find(({ id }) => id === route.params?.invitationId);
  const candidate = enteredCandidate ?? invitation;
  const form = useSchemaForm(InviteCodeInput, { inviteCode: '' }, async ({ inviteCode }) =>
    setEnteredCandidate({ inviteCode, caregiver: await lookUpCode(inviteCode).unwrap() }),
  );
  return (
    <Screen title={t('titles.AddCaregiver')}>
      {candidate ? (
        <Confirmation candidate={candidate} onClose={() => navigation.goBack()} />
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="inviteCode"
            kind="inviteCode"
            label={t('sharing.codeLabel')}
            hint={t('sharing.codeHint')}
            onSubmit={form.submit}
          />
          <SubmitButton form={form} label={t('common.continue')} />
        </>
      )}
    </Screen>
  );
}

function Confirmation({
  candidate: { caregiver, inviteCode },
  onClose,
}: {
  candidate: Candidate;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [saveAssignment] = sharingApi.useSaveAssignmentMutation();
  const assignment = useAction(() => saveAssignment({ id, inviteCode }).unwrap().then(onClose));
  return (
    <>
      <Card>
        <CaregiverHeader caregiver={caregiver} />
        {caregiver.role === 'formal' && (
          <Text>{t('sharing.willSeeEverything', { name: caregiver.displayName })}</Text>
        )}
        <Text>{t('sharing.canStop')}</Text>
      </Card>
      <Banner tone="watch" message={t('sharing.notAnAlarm')} />
      {caregiver.role === 'formal' ? (
        <>
          <ErrorBanner error={assignment.error} />
          <Button label={t('sharing.confirm')} isBusy={assignment.isRunning} onPress={assignment.run} />
        </>
      ) : (
        <GrantForm
          grant={{ id, inviteCode, scopes: [] }}
          submitLabel={t('sharing.confirm')}
          onSaved={onClose}
        />
      )}
      <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
