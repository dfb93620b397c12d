import type { AccountTables } from './accounts';
import type { CommunityTables } from './community';
import type { GoalTables } from './goals';
import type { MatchingTables } from './matching';
import type { ReportTables } from './reports';
import type { SharingTables } from './sharing';
import type { TestAndGameTables } from './tests-and-games';
import type { TrackingTables } from './tracking';

export interface Tables
  extends
    AccountTables,
    SharingTables,
    GoalTables,
    TestAndGameTables,
    TrackingTables,
    ReportTables,
    CommunityTables,
    MatchingTables {}
