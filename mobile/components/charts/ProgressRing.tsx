import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useSizes } from '../../hooks/useSizes';
import { chartColors, colors } from '../../theme';
import { Text } from '../Text';

const STROKE_WIDTH = 10;
const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** `progress` is 0-100. A full ring is green. */
export function ProgressRing({ progress, color = chartColors.blue }: { progress: number; color?: string }) {
  const { t } = useTranslation();
  const size = 4.2 * useSizes().font.body * useWindowDimensions().fontScale;
  const circle = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.ring}>
        <Circle {...circle} stroke={colors.track} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={progress === 100 ? chartColors.green : color}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * progress) / 100} ${CIRCUMFERENCE}`}
          />
        )}
      </Svg>
      <Text isBold>{t('common.percent', { value: progress })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
