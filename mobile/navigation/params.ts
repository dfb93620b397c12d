import type { Game, PostKind, TestType } from '@keenwell/domain/enums';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName =
  | 'SeniorHome'
  | 'Goals'
  | 'Tests'
  | 'Games'
  | 'FormalHome'
  | 'Updates'
  | 'FormalReports'
  | 'InformalHome'
  | 'CommunityTab'
  | 'Matching'
  | 'More';

export type StackParams = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;

  Settings: undefined;
  EditProfile: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  About: undefined;
  InviteCode: undefined;

  GoalEditor: { goalId?: string } | undefined;
  Wearable: undefined;
  TestRunner: { testType: TestType };
  GamePlay: { game: Game };
  PendingUploads: undefined;
  SeniorReports: undefined;
  SeniorReport: { reportId: string };
  Sharing: undefined;
  AddCaregiver: { invitationId?: string } | undefined;

  SeniorDetail: { seniorId: string };
  SeniorTimeline: { seniorId: string };
  SessionReview: { seniorId: string; sessionId: string };
  ProposeGoal: { seniorId: string };
  ReportEditor: { seniorId: string };
  FormalReport: { reportId: string };

  Community: undefined;
  PostDetail: { postId: string };
  PostEditor: { kind: PostKind; postId?: string };
  Moderation: undefined;

  ListingEditor: undefined;
  OwnListings: undefined;
  Threads: undefined;
  Chat: { threadId: string };
};

export type SignedOutParams = { Welcome: undefined; CodeSignIn: undefined; About: undefined };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
