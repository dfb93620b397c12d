import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import type { StackParams } from './params';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.pageTop } };
const DARK_HEADER_ROUTES = ['Welcome', 'FormalHome'];

type Props = Pick<
  ComponentProps<typeof NavigationContainer<ParamListBase>>,
  'linking' | 'initialState' | 'children'
>;

export function AppNavigationContainer({ children, ...props }: Props) {
  const { t } = useTranslation();
  const containerRef = useNavigationContainerRef<ParamListBase>();
  const [hasDarkHeader, setHasDarkHeader] = useState(false);
  const updateStatusBar = () =>
    setHasDarkHeader(DARK_HEADER_ROUTES.includes(containerRef.getCurrentRoute()?.name ?? ''));
  return (
    <NavigationContainer
      {...props}
      ref={containerRef}
      theme={THEME}
      onReady={updateStatusBar}
      onStateChange={updateStatusBar}
      // Page titles name the screen and never a person, because they stay in the browser's history.
      documentTitle={{
        formatter: (_options, route) =>
          t('common.pageTitle', { title: t(`titles.${(route?.name ?? 'Tabs') as keyof StackParams}`) }),
      }}
    >
      <StatusBar style={hasDarkHeader ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
