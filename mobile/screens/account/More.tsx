import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/Card';
import type { Appearance } from '../../components/Icon';
import { PersonHeader } from '../../components/PersonHeader';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRouter } from '../../navigation/useRouter';

export function More() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const { role, displayName, org, isModerator } = useCurrentUser();

  const renderLink = (
    name:
      | 'SeniorReports'
      | 'Wearable'
      | 'Sharing'
      | 'InviteCode'
      | 'Community'
      | 'Moderation'
      | 'Threads'
      | 'Settings',
    appearance: Appearance,
  ) => (
    <LinkCard
      {...appearance}
      title={t(`titles.${name}`)}
      subtitle={t(`more.${name}`)}
      onPress={() => openScreen(name)}
    />
  );

  return (
    <Screen isTab title={t('titles.More')}>
      <PersonHeader name={displayName} subtitle={org ?? t(`roles.${role}`)} />
      {role === 'senior' && renderLink('SeniorReports', { icon: 'document-text', tone: 'action' })}
      {role === 'senior' && renderLink('Wearable', { icon: 'watch', tone: 'good' })}
      {role === 'senior' && renderLink('Sharing', { icon: 'people', tone: 'people' })}
      {role !== 'senior' && renderLink('InviteCode', { icon: 'person-add', tone: 'action' })}
      {role === 'formal' && renderLink('Community', { icon: 'people', tone: 'people' })}
      {isModerator && renderLink('Moderation', { icon: 'shield-checkmark', tone: 'watch' })}
      {role === 'informal' && renderLink('Threads', { icon: 'chatbubbles', tone: 'people' })}
      {renderLink('Settings', { icon: 'settings', tone: 'secondary' })}
    </Screen>
  );
}
