import { StyleSheet, View } from 'react-native';
import { useSizes } from '../hooks/useSizes';
import { radii, spacing, tints } from '../theme';
import { type Appearance, Icon } from './Icon';
import { Caption } from './Text';

export function Pill({ label, icon, tone }: Appearance & { label: string }) {
  const { font } = useSizes();
  return (
    <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={font.caption + 2} />
      <Caption isBold color={tone}>
        {label}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
});
