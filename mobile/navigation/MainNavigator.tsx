import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { createLazyComponent } from '../components/createLazyComponent';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSessionEffects } from '../hooks/useSessionEffects';
import { useAppSelector } from '../store/hooks';
import { AppNavigationContainer } from './AppNavigationContainer';
import { createMainLinking, takeRequestedState } from './linking';
import { EmptyDetailPane, PaneLayout } from './PaneLayout';
import { SelectedTabContext, useHasTwoPanes } from './panes';
import type { StackParams } from './params';
import { ReportNotice } from './ReportNotice';
import { listStackScreens, TABS } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator();

const LazyToastHost = createLazyComponent(async () => (await import('../components/ToastHost')).ToastHost);

export function MainNavigator() {
  const user = useCurrentUser();
  const [linking] = useState(() => createMainLinking(user.role));
  const [initialState] = useState(() => takeRequestedState(linking));
  const hasShownToast = useAppSelector(({ toast }) => toast.text !== '');
  useSessionEffects(user);

  return (
    <AppNavigationContainer linking={linking} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <PaneLayout state={state}>{children}</PaneLayout>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listStackScreens(user.role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {hasShownToast && <LazyToastHost />}
    </AppNavigationContainer>
  );
}

/** With two panes, `PaneLayout` renders the selected tab, and this navigator only holds its state. */
function TabNavigator() {
  const { role } = useCurrentUser();
  const hasTwoPanes = useHasTwoPanes();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <SelectedTabContext value={state.routeNames[state.index]}>{children}</SelectedTabContext>
      )}
      tabBar={() =>
        !hasTwoPanes && (
          <>
            {role === 'senior' && <ReportNotice />}
            <TabBar />
          </>
        )
      }
    >
      {TABS[role].map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={hasTwoPanes ? EmptyDetailPane : component} />
      ))}
    </Tab.Navigator>
  );
}
