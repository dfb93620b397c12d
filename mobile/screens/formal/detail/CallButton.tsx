import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';

/** Renders nothing without a `phone` number. */
export function CallButton({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  // "(0)" is the trunk prefix in numbers such as +44 (0)20 7946 0000, and must not be dialled.
  const call = useAction((number: string) =>
    Linking.openURL(`tel:${number.replace(/(?!^)\(0\)|[^\d+]/g, '')}`),
  );
  return phone ? (
    <Button
      variant="secondary"
      icon="call"
      label={t('detail.call')}
      accessibilityLabel={`${t('detail.call')} ${phone}`}
      onPress={() => call.run(phone)}
    />
  ) : null;
}
