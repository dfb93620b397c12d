import type { ReceivedInvitation } from '@keenwell/domain/api/sharing';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCES } from '../../../components/appearances';
import { ErrorBanner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/params';
import { useRouter } from '../../../navigation/useRouter';
import { sharingApi } from '../../../store/endpoints/sharing';
import { InviteCodeCard } from '../../account/InviteCodeCard';
import { LinkingSteps } from '../../account/LinkingSteps';
import { CaregiverCard, CaregiverHeader } from './CaregiverCard';

export function Sharing({ navigation }: ScreenProps<'Sharing'>) {
  const { t } = useTranslation();
  const query = sharingApi.useGetLinkedCaregiversQuery(undefined, { refetchOnMountOrArgChange: true });
  const invitations = sharingApi.useGetInvitationsQuery().data?.items ?? [];
  return (
    <Screen
      title={t('titles.Sharing')}
      onRefresh={query.refetch}
      footer={
        <Button icon="add" label={t('sharing.enterCode')} onPress={() => navigation.push('AddCaregiver')} />
      }
    >
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((caregiver) => <CaregiverCard key={caregiver.id} caregiver={caregiver} />)
          ) : (
            <>
              <Text>{t('sharing.nobody')}</Text>
              <LinkingSteps />
            </>
          )
        }
      </QueryView>
      <InviteCodeCard />
    </Screen>
  );
}

function InvitationCard({ invitation: { id, caregiver } }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const [declineInvitation, decline] = sharingApi.useDeclineInvitationMutation();
  return (
    <Card label={caregiver.displayName}>
      <CaregiverHeader caregiver={caregiver} />
      <Pill {...STATUS_APPEARANCES.waiting} label={t('sharing.invitation')} />
      <Text>{t('sharing.invitationExplanation')}</Text>
      <ErrorBanner error={decline.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('goals.decline')}
          isBusy={decline.isLoading}
          onPress={() => void declineInvitation(id)}
        />
        <Button
          label={t('sharing.review')}
          onPress={() => openScreen('AddCaregiver', { invitationId: id })}
        />
      </ButtonRow>
    </Card>
  );
}
