import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, layout, radii, tints, type Tone } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decorative: hidden from screen readers. */
export function Icon({
  name,
  size = 24,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: Appearance) {
  return (
    <View style={[styles.tile, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: layout.iconTile,
    height: layout.iconTile,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
