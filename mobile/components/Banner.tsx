import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ApiError, NetworkError } from '../services/http';
import { radii, spacing, tints, type Tone } from '../theme';
import { Button, ButtonRow } from './Button';
import { type Appearance, Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  good: 'checkmark-circle',
  watch: 'warning',
  concern: 'alert-circle',
};

interface Props extends Partial<Appearance> {
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  tone = 'action',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle',
  title,
  message,
  children,
}: Props) {
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Row role={tone === 'concern' ? 'alert' : 'status'} aria-live="polite" style={styles.message}>
        <Icon name={icon} color={tone} size={26} />
        <Column isFlexible gap="tiny">
          {title ? (
            <Text isBold color={tone}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}

/** Renders nothing when `error` is undefined. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  const retryButton = onRetry && (
    <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
  );
  if (error instanceof NetworkError) {
    return (
      <Banner
        tone="watch"
        icon="cloud-offline"
        title={t('errors.offlineTitle')}
        message={t('errors.offline')}
      >
        {retryButton}
      </Banner>
    );
  }
  return (
    <Banner tone="concern" message={error instanceof ApiError ? error.message : t('errors.unexpected')}>
      {retryButton}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.gap, gap: spacing.medium, borderRadius: radii.control },
  message: { alignItems: 'flex-start' },
});
