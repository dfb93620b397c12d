import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radii, tints } from '../theme';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** `children` are placed at the end of the row. */
export function PersonHeader({
  name,
  subtitle,
  children,
}: {
  name: string;
  subtitle?: string;
  children?: ReactNode;
}) {
  return (
    <Row>
      <View aria-hidden style={styles.avatar}>
        <Text variant="label" isBold color="action" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      </View>
      <Column isFlexible gap="none">
        <Text variant="heading">{name}</Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: layout.iconTile,
    height: layout.iconTile,
    borderRadius: radii.pill,
    backgroundColor: tints.action,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
