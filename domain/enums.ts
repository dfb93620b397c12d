// Separate from the API schemas, so that the app can import these lists without bundling zod.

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

export const BANDS = ['normal', 'borderline', 'concern'] as const;
export type Band = (typeof BANDS)[number];

export const GAMES = ['pairs', 'sequence', 'recall'] as const;
export type Game = (typeof GAMES)[number];

export const ALERT_KINDS = ['no_sync', 'low_steps', 'no_steps', 'test_concern'] as const;

export const SEVERITIES = ['watch', 'concern'] as const;

export const HANDLING_OUTCOMES = [
  'spoke',
  'no_answer',
  'visit_booked',
  'referred',
  'device_problem',
  'no_action',
] as const;

export const PAUSE_REASONS = ['hospital', 'away'] as const;

/** Whether there is enough step data to evaluate. Only `tracked` may be displayed as "fine". */
export const DATA_STATES = [
  'no_wearable',
  'uses_none',
  'paused',
  'learning',
  'too_little',
  'tracked',
] as const;
export type DataState = (typeof DATA_STATES)[number];

/** Caseload sort groups, most urgent first. */
export const TRIAGE_GROUPS = ['concern', 'watch', 'follow_up', 'report_due', 'rest'] as const;

export const RISK_FLAGS = [
  'low_activity',
  'activity_decline',
  'short_sleep',
  'long_sleep',
  'cognitive_change',
  'low_mental_activity',
  'social_isolation',
  'low_mood',
  'hearing',
  'vision',
  'smoking',
  'alcohol',
  'fall_risk',
  'vascular_risk',
  'poor_diet',
  'medication_concern',
  'daily_living_difficulty',
] as const;
export type RiskFlag = (typeof RISK_FLAGS)[number];

export const POST_KINDS = ['guideline', 'tutorial', 'experience'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const LISTING_KINDS = ['offer', 'request'] as const;

export const TASK_TYPES = ['companionship', 'shopping', 'transport', 'respite', 'other'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const LISTING_STATUSES = ['open', 'agreed', 'done', 'closed'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];
