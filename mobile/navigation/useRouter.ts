import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { use, useMemo } from 'react';
import { SidePaneContext } from './panes';
import type { StackParams, TabName } from './params';

type ScreenArguments<Name extends keyof StackParams> = undefined extends StackParams[Name]
  ? [name: Name, params?: StackParams[Name]]
  : [name: Name, params: StackParams[Name]];

/** Navigation for components that can be rendered in either pane. The returned object is stable. */
export function useRouter() {
  const container = use(NavigationContainerRefContext);
  const isInSidePane = use(SidePaneContext) !== null;
  return useMemo(
    () => ({
      /** From the left pane, this replaces the screens in the right pane instead of stacking on them. */
      openScreen: <Name extends keyof StackParams>(...[name, params]: ScreenArguments<Name>) => {
        if (!isInSidePane) return container?.dispatch(StackActions.push(name, params));
        const state = container?.getRootState();
        if (state)
          container?.dispatch(
            CommonActions.reset({
              ...state,
              index: 1,
              routes: [...state.routes.slice(0, 1), { key: `${name}-${randomUUID()}`, name, params }],
            }),
          );
      },
      openTab: (screen: TabName) =>
        container?.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true })),
    }),
    [container, isInSidePane],
  );
}
