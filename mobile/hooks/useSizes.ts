import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import { getSizes, type Sizes } from '../theme';

export const SizesContext = createContext(getSizes('senior', 'normal'));

export function useSizes(): Sizes {
  return use(SizesContext);
}

/** Centres a view and limits it to the content width. */
export function useContentWidthStyle(): ViewStyle {
  return { width: '100%', maxWidth: useSizes().contentWidth, alignSelf: 'center' };
}
