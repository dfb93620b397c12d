import type { Role } from '@keenwell/domain/enums';
import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { STACK_PATHS, TABS } from './routes';

type Linking = LinkingOptions<ParamListBase>;
type LinkingConfig = NonNullable<Linking['config']>;

/** A link that was opened while signed out. It is followed after signing in. */
let requestedPath: string | undefined;
let hasSignedIn = false;

function createLinking(config: LinkingConfig): Linking {
  return { prefixes: ['keenwell://'], config: { path: 'app', ...config } };
}

export const SIGNED_OUT_LINKING: Linking = {
  ...createLinking({
    initialRouteName: 'Welcome',
    screens: { Welcome: 'welcome', CodeSignIn: 'welcome/code', About: 'about' },
  }),
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    // After a sign-out, `path` is the previous user's screen.
    if (!state && !hasSignedIn) requestedPath = path;
    return state;
  },
};

export const SETUP_LINKING = createLinking({
  screens: { ProfileSetup: 'profile-setup', ResetPassword: 'new-password' },
});

export function createMainLinking(role: Role): Linking {
  const tabPaths = Object.fromEntries(TABS[role].map(({ name, path }) => [name, path]));
  return createLinking({
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPaths }, ...STACK_PATHS[role] },
  } as LinkingConfig);
}

/** Returns the navigation state of the link that was opened while signed out, once. */
export function takeRequestedState({ config }: Linking) {
  const path = requestedPath;
  requestedPath = undefined;
  hasSignedIn = true;
  return path === undefined ? undefined : getStateFromPath(path, config);
}
