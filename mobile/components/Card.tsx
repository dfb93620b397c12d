import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSizes } from '../hooks/useSizes';
import { cardShadow, colors, radii, spacing } from '../theme';
import { type Appearance, Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Heading, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Names the card as a group, for screen readers. */
  label?: string;
}

export function Card({ children, onPress, style, label }: Props) {
  if (!onPress) {
    return (
      <View
        role={label ? 'group' : undefined}
        aria-label={label}
        style={[styles.surface, styles.content, style]}
      >
        {children}
      </View>
    );
  }
  return (
    <View style={[styles.surface, style]}>
      <Touchable onPress={onPress} style={styles.content}>
        {children}
      </Touchable>
    </View>
  );
}

interface HeaderProps extends Appearance {
  title: string;
  subtitle?: string;
}

export function CardHeader({ title, subtitle, ...appearance }: HeaderProps) {
  return (
    <Row>
      <IconTile {...appearance} />
      <Column isFlexible gap="none">
        <Heading>{title}</Heading>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
    </Row>
  );
}

/** A card that opens another screen. */
export function LinkCard({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  children,
}: HeaderProps & { onPress: () => void; children?: ReactNode }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible gap="none">
          <Text variant={useSizes().textScale > 1 ? 'body' : 'heading'} isBold>
            {title}
          </Text>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      {children}
    </Card>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: cardShadow },
  content: { padding: spacing.card, gap: spacing.medium, borderRadius: radii.card },
  divider: { height: 1, backgroundColor: colors.track },
});
