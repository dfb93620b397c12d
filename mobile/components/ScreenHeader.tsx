import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentWidthStyle } from '../hooks/useSizes';
import { colors, spacing } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's screen has no back button. */
  isTab?: boolean;
  /** Placed at the end of the row. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isTab, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentWidthStyle();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="tiny"
      style={[styles.header, contentStyle, !isTab && styles.withBackButton, { marginTop: insets.top }]}
    >
      {!isTab && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Column isFlexible gap="none">
        <Text variant={isTab ? 'title' : 'heading'} headingLevel={1}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {actions}
    </Row>
  );
}

/** The navy header of Welcome and Formal Home. It scrolls with the content. */
export function HeaderBand({ children }: { children: ReactNode }) {
  return (
    <View style={styles.band}>
      <Column style={[styles.bandContent, useContentWidthStyle()]}>{children}</Column>
    </View>
  );
}

/** Fills the status bar area above a `HeaderBand`. */
export function BandStatusBar() {
  return <View style={[styles.band, { height: useSafeAreaInsets().top }]} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.gutter, paddingVertical: 6 },
  withBackButton: { paddingLeft: spacing.tiny },
  band: { backgroundColor: colors.band },
  bandContent: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small, paddingBottom: spacing.gap },
});
