// Kept apart from the schemas, so that a screen can use a list without loading zod.

export const ROLES = ['senior', 'formal', 'informal'] as const;
export type Role = (typeof ROLES)[number];

export const DIAGNOSIS_STAGES = ['healthy', 'undiagnosed', 'diagnosed'] as const;
export type DiagnosisStage = (typeof DIAGNOSIS_STAGES)[number];

export const SCOPES = ['activity', 'tests', 'games', 'goals'] as const;
export type Scope = (typeof SCOPES)[number];

export const METRICS = ['steps', 'activeMinutes', 'sleepMinutes', 'restingHr'] as const;
export type Metric = (typeof METRICS)[number];

export const GOAL_TYPES = ['steps', 'sleep_minutes', 'active_minutes', 'game_sessions', 'custom'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const GOAL_PERIODS = ['daily', 'weekly'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

export const GOAL_STATUSES = ['suggested', 'active', 'declined', 'completed', 'archived'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export const TEST_TYPES = ['orientation', 'recall', 'fluency'] as const;
export type TestType = (typeof TEST_TYPES)[number];

export const TEST_STATUSES = ['in_progress', 'completed', 'abandoned'] as const;
export type TestStatus = (typeof TEST_STATUSES)[number];

export const BANDS = ['normal', 'borderline', 'concern'] as const;
export type Band = (typeof BANDS)[number];

export const GAMES = ['pairs', 'sequence', 'recall'] as const;
export type Game = (typeof GAMES)[number];

export const ALERT_KINDS = ['no_sync', 'low_steps', 'no_steps', 'test_concern'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const SEVERITIES = ['watch', 'concern'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const OUTCOMES = [
  'spoke',
  'no_answer',
  'visit_booked',
  'referred',
  'device_problem',
  'no_action',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** How far a senior's steps can be judged. Only `tracked` may ever read as "fine". */
export const DATA_STATES = [
  'no_wearable',
  'uses_none',
  'paused',
  'learning',
  'too_little',
  'tracked',
] as const;
export type DataState = (typeof DATA_STATES)[number];

/** The groups of a caseload, most urgent first. The first three make up "Attention". */
export const TRIAGE_GROUPS = ['concern', 'watch', 'follow_up', 'report_due', 'rest'] as const;
export type TriageGroup = (typeof TRIAGE_GROUPS)[number];
