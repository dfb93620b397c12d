import { StyleSheet, View } from 'react-native';
import { chartColors, colors } from '../../theme';

/** Decorative: the value must also be shown as text. `progress` is 0-100. */
export function ProgressBar({ progress }: { progress: number }) {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${progress}%`, backgroundColor: progress === 100 ? chartColors.green : chartColors.blue },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 6, backgroundColor: colors.track },
  bar: { height: 12, borderRadius: 6 },
});
