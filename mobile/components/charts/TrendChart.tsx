import type { IsoDate } from '@keenwell/domain/calendar';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { type ColorName, colors, spacing, tints, type Tone } from '../../theme';
import { Text } from '../Text';
import { AxisLabels } from './AxisLabels';

const HEIGHT = 160;
const PADDING = 10;
const ZONE_LABEL_WIDTH = 96;

interface Zone {
  /** Ratios in [0, 1]. */
  from: number;
  to: number;
  label: string;
  tone: Tone;
}

interface Props {
  /** The chart's text form, for screen readers. */
  description: string;
  /** Oldest first. `ratio` is in [0, 1]. An emphasized point is drawn as a larger ring. */
  points: readonly { date: IsoDate; ratio: number; isEmphasized?: boolean }[];
  zones: readonly Zone[];
  color: ColorName;
}

export function TrendChart({ description, points, zones, color }: Props) {
  const { width, onLayout } = useLayoutWidth();
  const getX = scaleLinear([0, points.length - 1], [ZONE_LABEL_WIDTH + PADDING, width - PADDING]);
  const getY = scaleLinear([0, 1], [HEIGHT - PADDING, PADDING]);
  const getZoneTop = ({ to }: Zone) => (to === 1 ? 0 : getY(to));
  const getZoneBottom = ({ from }: Zone) => (from === 0 ? HEIGHT : getY(from));
  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        {zones.map((zone) => (
          <Rect
            key={zone.label}
            y={getZoneTop(zone)}
            width={width}
            height={getZoneBottom(zone) - getZoneTop(zone)}
            fill={tints[zone.tone]}
          />
        ))}
        <Polyline
          points={points.map(({ ratio }, index) => `${getX(index)},${getY(ratio)}`).join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {points.map(({ ratio, isEmphasized }, index) => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={getY(ratio)}
            r={isEmphasized ? 7 : 3.5}
            fill={isEmphasized ? colors.card : colors[color]}
            stroke={colors[color]}
            strokeWidth={3}
          />
        ))}
      </Svg>
      {zones.map((zone) => (
        <View
          key={zone.label}
          style={[
            styles.zoneLabel,
            { top: getZoneTop(zone), height: getZoneBottom(zone) - getZoneTop(zone) },
          ]}
        >
          <Text variant="label" color={zone.tone} maxFontSizeMultiplier={1.2}>
            {zone.label}
          </Text>
        </View>
      ))}
      <View style={styles.axis}>
        <AxisLabels first={points[0]?.date ?? ''} last={points.at(-1)?.date ?? ''} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zoneLabel: { position: 'absolute', left: spacing.small, justifyContent: 'center' },
  axis: { paddingLeft: ZONE_LABEL_WIDTH },
});
