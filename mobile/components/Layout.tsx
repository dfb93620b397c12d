import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'medium', isFlexible, style, ...props }: Props) {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  return (
    <View
      {...props}
      style={[{ rowGap: gapSize, columnGap: gapSize }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ canWrap, style, ...props }: Props & { canWrap?: boolean }) {
  return <Column {...props} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
