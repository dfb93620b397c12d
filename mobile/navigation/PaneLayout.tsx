import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../components/Layout';
import { Page } from '../components/Screen';
import { Text } from '../components/Text';
import { Wordmark } from '../components/Wordmark';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { colors, layout } from '../theme';
import { SelectedTabContext, SidePaneContext, useHasTwoPanes } from './panes';
import { TABS } from './routes';
import { TabBar } from './TabBar';

/** On a wide screen, shows a caregiver's selected tab to the left of the stack, which is `children`. */
export function PaneLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
  const tabs = TABS[useCurrentUser().role];
  const hasTwoPanes = useHasTwoPanes();
  const [tabsRoute, detailRoute] = state.routes;
  const selectedName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  const selectedTab = tabs.find(({ name }) => name === selectedName) ?? tabs[0];
  return (
    <View style={styles.panes}>
      {hasTwoPanes && (
        <View style={styles.sidePane}>
          <SidePaneContext value={detailRoute?.params ?? {}}>
            <SelectedTabContext value={selectedTab.name}>
              <selectedTab.component />
              <TabBar />
            </SelectedTabContext>
          </SidePaneContext>
        </View>
      )}
      <Column isFlexible gap="none">
        {children}
      </Column>
    </View>
  );
}

export function EmptyDetailPane() {
  const { t } = useTranslation();
  return (
    <Page>
      <Column isFlexible style={styles.emptyPane}>
        <Wordmark />
        <Text color="secondary">{t('common.emptyPane')}</Text>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: layout.sidePaneWidth, borderRightWidth: 1, borderRightColor: colors.track },
  emptyPane: { alignItems: 'center', justifyContent: 'center' },
});
