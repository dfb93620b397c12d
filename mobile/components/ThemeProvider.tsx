import { useFonts } from 'expo-font';
import { type ReactNode, useMemo } from 'react';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { FONT_ASSETS } from '../assets/fonts';
import { SizesContext } from '../hooks/useSizes';
import { useAppSelector } from '../store/hooks';
import { colors, getSizes } from '../theme';
import { GlobalStyles } from './GlobalStyles';

const paperTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, onSurface: colors.text, error: colors.concern },
};

/** Signed-out screens use the senior sizes. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isCaregiver = useAppSelector(
    ({ session }) => session.user !== null && session.user.role !== 'senior',
  );
  const textSize = useAppSelector(({ preferences }) => preferences.textSize);
  const sizes = useMemo(
    () => getSizes(isCaregiver ? 'caregiver' : 'senior', textSize),
    [isCaregiver, textSize],
  );
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperThemeProvider theme={paperTheme}>
      <GlobalStyles />
      <SizesContext value={sizes}>{children}</SizesContext>
    </PaperThemeProvider>
  );
}
