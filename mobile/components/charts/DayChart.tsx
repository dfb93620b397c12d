import type { DayValue } from '@keenwell/domain/activity/summary';
import { countDaysBetween, countDaysInRange, type DateRange, type IsoDate } from '@keenwell/domain/calendar';
import { scaleLinear } from 'd3-scale';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { colors, spacing, tints } from '../../theme';
import { Text } from '../Text';
import { AxisLabels } from './AxisLabels';
import { Bars } from './Bars';

const HEIGHT = 150;
const AXIS_WIDTH = 42;
const LABEL_HEIGHT = 21;

interface Props {
  /** The chart's text form, for screen readers. */
  description: string;
  series: readonly DayValue[];
  usual: number | null;
  shadedRanges: readonly DateRange[];
  markedDates: readonly IsoDate[];
  selectedDate: IsoDate | undefined;
  onSelectDate: (date: IsoDate) => void;
  isLow?: (value: number) => boolean;
  /** Ticks are round multiples of this, such as 60 for minutes that are labelled as hours. */
  tickUnit: number;
  formatTick: (value: number) => string;
}

export function DayChart({
  description,
  series,
  usual,
  shadedRanges,
  markedDates,
  selectedDate,
  onSelectDate,
  isLow,
  tickUnit,
  formatTick,
}: Props) {
  const { width, onLayout } = useLayoutWidth();
  const values = series.map(({ value }) => value);
  const maxValue = 1.12 * Math.max(tickUnit, usual ?? 0, ...values.map((value) => value ?? 0));
  const getY = scaleLinear([0, maxValue], [HEIGHT, 0]);
  const ticks = scaleLinear([0, maxValue / tickUnit], [0, 1])
    .ticks(3)
    .filter((tick) => tick > 0)
    .map((tick) => tick * tickUnit);
  const firstDate = series[0]?.date ?? '';
  const slotWidth = width / series.length;
  const getX = (date: IsoDate) => countDaysBetween(firstDate, date) * slotWidth;

  function selectTouchedDate({ nativeEvent }: GestureResponderEvent) {
    const day = series[Math.floor(nativeEvent.locationX / slotWidth)];
    if (day) onSelectDate(day.date);
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="label"
          color="secondary"
          maxFontSizeMultiplier={1.2}
          style={[styles.tick, { top: getY(tick) - LABEL_HEIGHT / 2 }]}
        >
          {formatTick(tick)}
        </Text>
      ))}
      <View
        style={styles.plot}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedDate}
      >
        <Svg width={width} height={HEIGHT}>
          {shadedRanges.map((range, index) => (
            <Rect
              key={index}
              x={getX(range.from)}
              width={countDaysInRange(range) * slotWidth}
              height={HEIGHT}
              fill={tints.mind}
            />
          ))}
          {ticks.map((tick) => (
            <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.track} />
          ))}
          {selectedDate && (
            <Rect
              x={getX(selectedDate)}
              width={Math.max(2, slotWidth)}
              height={HEIGHT}
              fill={colors.pressed}
            />
          )}
          <Bars values={values} maxValue={maxValue} width={width} height={HEIGHT} isLow={isLow} />
          {usual !== null && (
            <Line
              x2={width}
              y1={getY(usual)}
              y2={getY(usual)}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          )}
          <Path
            d={markedDates.map((date) => `M${getX(date) + slotWidth / 2 - 6} 0h12l-6 10z`).join('')}
            fill={colors.people}
          />
        </Svg>
      </View>
      <AxisLabels first={firstDate} last={series.at(-1)?.date ?? ''} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH, marginTop: spacing.small },
  tick: { position: 'absolute', left: 0 },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
});
