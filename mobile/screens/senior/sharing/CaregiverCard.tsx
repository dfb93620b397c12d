import type { LinkedCaregiver, PublicProfile } from '@keenwell/domain/api/sharing';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmButton, Dialog, DialogButton } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { PersonHeader } from '../../../components/PersonHeader';
import { Text } from '../../../components/Text';
import { sharingApi } from '../../../store/endpoints/sharing';
import { GrantForm } from './GrantForm';

export function CaregiverHeader({ caregiver: { displayName, role, org } }: { caregiver: PublicProfile }) {
  const { t } = useTranslation();
  return <PersonHeader name={displayName} subtitle={[t(`roles.${role}`), org].filter(Boolean).join(', ')} />;
}

export function CaregiverCard({ caregiver }: { caregiver: LinkedCaregiver }) {
  const { t } = useTranslation();
  const [endAssignment] = sharingApi.useEndAssignmentMutation();
  const [endGrant] = sharingApi.useEndGrantMutation();
  const { id, role, displayName: name, scopes } = caregiver;
  return (
    <Card label={name}>
      <CaregiverHeader caregiver={caregiver} />
      {role === 'formal' ? (
        <Text>{t('sharing.seesEverything', { name })}</Text>
      ) : (
        <>
          <Text>{t('sharing.seesOnly', { name })}</Text>
          {scopes.map((scope) => (
            <Row key={scope}>
              <Icon name="checkmark-circle" color="good" />
              <Text>{t(`scopes.descriptions.${scope}`)}</Text>
            </Row>
          ))}
          <DialogButton
            label={t('sharing.change')}
            renderDialog={(onClose) => <ScopeDialog caregiver={caregiver} onClose={onClose} />}
          />
        </>
      )}
      <ConfirmButton
        label={t('sharing.stop')}
        title={t('sharing.stopTitle')}
        message={t('sharing.stopMessage', { name })}
        confirmLabel={t('sharing.stop')}
        onConfirm={() => (role === 'formal' ? endAssignment(id) : endGrant(id)).unwrap()}
      />
    </Card>
  );
}

function ScopeDialog({
  caregiver: { id, scopes, displayName },
  onClose,
}: {
  caregiver: LinkedCaregiver;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={displayName} onClose={onClose}>
      <GrantForm grant={{ id, scopes }} submitLabel={t('common.save')} onSaved={onClose} />
      <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
