import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to a view. `width` is 0 until it has been measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width) };
}
