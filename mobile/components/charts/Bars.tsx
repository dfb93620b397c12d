import { Path } from 'react-native-svg';
import { chartColors, colors } from '../../theme';

const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const GAP_DOT_SIZE = 4;

interface Props {
  /** A `null` is drawn as a dot on the baseline. */
  values: readonly (number | null)[];
  maxValue: number;
  width: number;
  height: number;
  isLow?: (value: number) => boolean;
}

/** SVG content. All bars of one colour form one path, so that a year of days is three native views. */
export function Bars({ values, maxValue, width, height, isLow }: Props) {
  const slotWidth = width / values.length;
  const barWidth = slotWidth < 2 ? slotWidth : Math.min(MAX_BAR_WIDTH, 0.74 * slotWidth);
  const paths = { normal: '', low: '', gap: '' };
  values.forEach((value, index) => {
    const centerX = (index + 0.5) * slotWidth;
    if (value === null)
      paths.gap += buildBarPath(centerX, height, Math.min(GAP_DOT_SIZE, barWidth), GAP_DOT_SIZE);
    else
      paths[isLow?.(value) ? 'low' : 'normal'] += buildBarPath(
        centerX,
        height,
        barWidth,
        Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue),
      );
  });
  return (
    <>
      <Path d={paths.normal} fill={chartColors.blue} />
      <Path d={paths.low} fill={chartColors.orange} />
      <Path d={paths.gap} fill={colors.outline} />
    </>
  );
}

/** Returns a rectangle with rounded top corners that stands on `baselineY`. */
function buildBarPath(centerX: number, baselineY: number, width: number, height: number): string {
  const radius = Math.min(3, width / 2, height);
  return `M${centerX - width / 2} ${baselineY}v${radius - height}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${baselineY}z`;
}
