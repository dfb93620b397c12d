// Metro moves code that two lazy chunks share into the initial download. So each role has one small chunk for its
// tabs, and all screens that need the form and chart libraries share one more.

import { GAMES, POST_KINDS, type Role, TEST_TYPES } from '@keenwell/domain/enums';
import type { ComponentType } from 'react';
import { createLazyComponent, ScreenFallback } from '../components/createLazyComponent';
import type { IconName } from '../components/Icon';
import { More } from '../screens/account/More';
import type { StackParams, TabName } from './params';

const loadSeniorTabs = () => import('../screens/senior/tab-screens');
const loadFormalTabs = () => import('../screens/formal/tab-screens');
const loadInformalHome = () => import('../screens/informal/Home');
export const loadOtherScreens = () => import('../screens/other-screens');

/** Returns a component that loads the export `name` of a chunk on its first render. */
export function createLazyScreen<Chunk>(loadChunk: () => Promise<Chunk>, name: keyof Chunk): ComponentType {
  return createLazyComponent(async () => (await loadChunk())[name] as ComponentType, ScreenFallback);
}

export interface TabDefinition {
  name: TabName;
  path: string;
  icon: IconName;
  selectedIcon: IconName;
  component: ComponentType;
}

const MORE_TAB: TabDefinition = {
  name: 'More',
  path: 'more',
  icon: 'menu-outline',
  selectedIcon: 'menu',
  component: More,
};

export const TABS: Record<Role, [TabDefinition, ...TabDefinition[]]> = {
  senior: [
    {
      name: 'SeniorHome',
      path: 'home',
      icon: 'home-outline',
      selectedIcon: 'home',
      component: createLazyScreen(loadSeniorTabs, 'SeniorHome'),
    },
    {
      name: 'Goals',
      path: 'goals',
      icon: 'flag-outline',
      selectedIcon: 'flag',
      component: createLazyScreen(loadOtherScreens, 'Goals'),
    },
    {
      name: 'Tests',
      path: 'tests',
      icon: 'bulb-outline',
      selectedIcon: 'bulb',
      component: createLazyScreen(loadSeniorTabs, 'Tests'),
    },
    {
      name: 'Games',
      path: 'games',
      icon: 'extension-puzzle-outline',
      selectedIcon: 'extension-puzzle',
      component: createLazyScreen(loadSeniorTabs, 'Games'),
    },
    MORE_TAB,
  ],
  formal: [
    {
      name: 'FormalHome',
      path: 'seniors',
      icon: 'people-outline',
      selectedIcon: 'people',
      component: createLazyScreen(loadFormalTabs, 'FormalHome'),
    },
    {
      name: 'Updates',
      path: 'updates',
      icon: 'pulse-outline',
      selectedIcon: 'pulse',
      component: createLazyScreen(loadOtherScreens, 'Updates'),
    },
    {
      name: 'FormalReports',
      path: 'reports',
      icon: 'document-text-outline',
      selectedIcon: 'document-text',
      component: createLazyScreen(loadFormalTabs, 'FormalReports'),
    },
    MORE_TAB,
  ],
  informal: [
    {
      name: 'InformalHome',
      path: 'home',
      icon: 'home-outline',
      selectedIcon: 'home',
      component: createLazyScreen(loadInformalHome, 'InformalHome'),
    },
    {
      name: 'CommunityTab',
      path: 'community',
      icon: 'people-outline',
      selectedIcon: 'people',
      component: createLazyScreen(loadOtherScreens, 'CommunityTab'),
    },
    {
      name: 'Matching',
      path: 'match',
      icon: 'hand-left-outline',
      selectedIcon: 'hand-left',
      component: createLazyScreen(loadOtherScreens, 'Matching'),
    },
    MORE_TAB,
  ],
};

type StackName = Exclude<keyof StackParams, 'Tabs'>;
type StackPaths = Partial<Record<StackName, string>>;

const ACCOUNT_PATHS: StackPaths = {
  Settings: 'settings',
  EditProfile: 'settings/profile',
  ConfirmEmail: 'settings/confirm-email',
  ChangeEmail: 'settings/email',
  ChangePassword: 'settings/password',
  About: 'about',
};

const POST_PATHS: StackPaths = {
  PostDetail: 'community/posts/:postId',
  PostEditor: `community/write/:kind(${POST_KINDS.join('|')})`,
};

/** A role can open only the screens that are listed for it. */
export const STACK_PATHS: Record<Role, StackPaths> = {
  senior: {
    ...ACCOUNT_PATHS,
    GoalEditor: 'goals/edit/:goalId?',
    Wearable: 'wearable',
    TestRunner: `tests/:testType(${TEST_TYPES.join('|')})`,
    GamePlay: `games/:game(${GAMES.join('|')})`,
    PendingUploads: 'pending',
    SeniorReports: 'reports',
    SeniorReport: 'reports/:reportId',
    Sharing: 'sharing',
    AddCaregiver: 'sharing/add',
  },
  formal: {
    ...ACCOUNT_PATHS,
    ...POST_PATHS,
    InviteCode: 'invite',
    SeniorDetail: 'seniors/:seniorId',
    SeniorTimeline: 'seniors/:seniorId/timeline',
    SessionReview: 'seniors/:seniorId/tests/:sessionId',
    ProposeGoal: 'seniors/:seniorId/propose-goal',
    ReportEditor: 'seniors/:seniorId/report',
    FormalReport: 'reports/:reportId',
    Community: 'community',
    Moderation: 'moderation',
  },
  informal: {
    ...ACCOUNT_PATHS,
    ...POST_PATHS,
    InviteCode: 'invite',
    ListingEditor: 'match/new',
    OwnListings: 'match/mine',
    Threads: 'chats',
    Chat: 'chats/:threadId',
  },
};

const stackComponents = new Map<StackName, ComponentType>();

export function listStackScreens(role: Role) {
  return (Object.keys(STACK_PATHS[role]) as StackName[]).map((name) => {
    const component = stackComponents.get(name) ?? createLazyScreen(loadOtherScreens, name);
    stackComponents.set(name, component);
    return { name, component };
  });
}
