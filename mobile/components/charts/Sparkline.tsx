import type { ComponentProps } from 'react';
import Svg from 'react-native-svg';
import { Bars } from './Bars';

/** Decorative: the surrounding text describes the values. The scale reaches at least `minScale`. */
export function Sparkline({
  minScale = 1,
  ...bars
}: Omit<ComponentProps<typeof Bars>, 'maxValue'> & { minScale?: number }) {
  return (
    <Svg aria-hidden width={bars.width} height={bars.height}>
      <Bars {...bars} maxValue={Math.max(1, minScale, ...bars.values.map((value) => value ?? 0))} />
    </Svg>
  );
}
