import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { layout } from '../theme';

/** Set inside the left pane: the params of the screen that the right pane shows. */
export const SidePaneContext = createContext<{ seniorId?: string } | null>(null);

export const SelectedTabContext = createContext<string | undefined>(undefined);

export function useHasTwoPanes(): boolean {
  const { width } = useWindowDimensions();
  return useCurrentUser().role !== 'senior' && width >= layout.twoPaneMinWidth;
}
