import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const THUMB_SIZE = 26;

export function SwitchRow({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}) {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Text>{label}</Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb}>{isOn && <Icon name="checkmark" size={20} color="action" />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.medium,
    minHeight: layout.minTarget,
  },
  track: { width: 58, padding: spacing.tiny, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
});
