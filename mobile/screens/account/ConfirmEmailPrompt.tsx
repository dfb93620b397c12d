import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/Card';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRouter } from '../../navigation/useRouter';

/** Renders nothing once the address is confirmed. */
export function ConfirmEmailPrompt() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const { emailConfirmed } = useCurrentUser();
  if (emailConfirmed) return null;
  return (
    <LinkCard
      icon="mail"
      tone="watch"
      title={t('titles.ConfirmEmail')}
      subtitle={t('code.whyConfirm')}
      onPress={() => openScreen('ConfirmEmail')}
    />
  );
}
