import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../components/Layout';
import { type QueryState, QueryView } from '../components/QueryView';
import { Page } from '../components/Screen';
import { Wordmark } from '../components/Wordmark';
import { useAction } from '../hooks/useAction';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useContentWidthStyle } from '../hooks/useSizes';
import { accountApi } from '../store/endpoints/account';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { restoreSession } from '../store/session-lifecycle';
import { spacing } from '../theme';
import { AppNavigationContainer } from './AppNavigationContainer';
import { SETUP_LINKING, SIGNED_OUT_LINKING } from './linking';
import { MainNavigator } from './MainNavigator';
import { createLazyScreen, loadOtherScreens } from './routes';

const Stack = createNativeStackNavigator();

const Welcome = createLazyScreen(loadOtherScreens, 'Welcome');
const CodeSignIn = createLazyScreen(loadOtherScreens, 'CodeSignIn');
const About = createLazyScreen(loadOtherScreens, 'About');
const ProfileSetup = createLazyScreen(loadOtherScreens, 'ProfileSetup');
const ResetPassword = createLazyScreen(loadOtherScreens, 'ResetPassword');

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const { isRestored, user } = useAppSelector(({ session }) => session);
  const restoration = useAction(() => dispatch(restoreSession()));
  const restoreOnMount = useEffectEvent(restoration.run);
  useEffect(() => restoreOnMount(), []);

  return (
    <View role="main" style={styles.root}>
      {!isRestored && <StartupScreen query={{ error: restoration.error, refetch: restoration.run }} />}
      {isRestored && (user ? <SignedInNavigator key={user.id} /> : <SignedOutNavigator />)}
    </View>
  );
}

function StartupScreen({ query }: { query: QueryState<unknown> }) {
  return (
    <Page>
      <Column isFlexible style={[styles.startup, useContentWidthStyle()]}>
        <Wordmark />
        <QueryView query={query} />
      </Column>
    </Page>
  );
}

function SignedOutNavigator() {
  return (
    <AppNavigationContainer linking={SIGNED_OUT_LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={Welcome} />
        <Stack.Screen name="CodeSignIn" component={CodeSignIn} />
        <Stack.Screen name="About" component={About} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}

function SignedInNavigator() {
  const userQuery = accountApi.useGetMeQuery(undefined, { refetchOnMountOrArgChange: true });
  const isPasswordResetOffered = useAppSelector(({ session }) => session.isPasswordResetOffered);
  const user = userQuery.data;
  if (!user) return <StartupScreen query={userQuery} />;

  const needsSetup = isPasswordResetOffered || user.displayName === '';
  return (
    <CurrentUserContext value={user}>
      {needsSetup ? (
        <AppNavigationContainer linking={SETUP_LINKING}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {isPasswordResetOffered ? (
              <Stack.Screen name="ResetPassword" component={ResetPassword} />
            ) : (
              <Stack.Screen name="ProfileSetup" component={ProfileSetup} />
            )}
          </Stack.Navigator>
        </AppNavigationContainer>
      ) : (
        <MainNavigator />
      )}
    </CurrentUserContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  startup: { alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
});
