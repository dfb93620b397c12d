import type { SharedSenior } from '@keenwell/domain/api/sharing';
import { SCOPES } from '@keenwell/domain/enums';
import { useTranslation } from 'react-i18next';
import { SCOPE_APPEARANCES, STATUS_APPEARANCES } from '../../components/appearances';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ConfirmButton } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PersonHeader } from '../../components/PersonHeader';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { sharingApi } from '../../store/endpoints/sharing';
import { SCOPE_STATUS_COMPONENTS } from './ScopeStatus';

export function SharedSeniorCard({
  senior: { id, seniorId, displayName: name, scopes },
}: {
  senior: SharedSenior;
}) {
  const { t } = useTranslation();
  const [endGrant] = sharingApi.useEndGrantMutation();
  const [dismissGrant, dismissal] = sharingApi.useDismissGrantMutation();
  const notSharedPill = <Pill {...STATUS_APPEARANCES.notShared} label={t('informalHome.notShared')} />;

  if (scopes.length === 0) {
    return (
      <Card label={name}>
        <PersonHeader name={name} />
        {notSharedPill}
        <ErrorBanner error={dismissal.error} />
        <Button
          variant="quiet"
          label={t('informalHome.removeCard')}
          isBusy={dismissal.isLoading}
          onPress={() => void dismissGrant(id)}
        />
      </Card>
    );
  }
  return (
    <Card label={name}>
      <PersonHeader name={name} />
      {SCOPES.map((scope) => {
        const ScopeStatus = SCOPE_STATUS_COMPONENTS[scope];
        return (
          <Column key={scope} gap="small" role="group" aria-label={t(`scopes.names.${scope}`)}>
            <Divider />
            <Row gap="small">
              <Icon name={SCOPE_APPEARANCES[scope].icon} color={SCOPE_APPEARANCES[scope].tone} />
              <Text isBold>{t(`scopes.names.${scope}`)}</Text>
            </Row>
            {scopes.includes(scope) ? <ScopeStatus seniorId={seniorId} /> : notSharedPill}
          </Column>
        );
      })}
      <ConfirmButton
        variant="quiet"
        label={t('informalHome.stop')}
        title={t('informalHome.stopTitle')}
        message={t('informalHome.stopMessage', { name })}
        confirmLabel={t('informalHome.stop')}
        onConfirm={() => endGrant(id).unwrap()}
      />
    </Card>
  );
}
