// The icon and tone of every status and subject. The matching words are in i18n.

import type { AlertType } from '@keenwell/domain/api/caseload';
import type { Band, DataState, GoalType, ListingStatus, Metric, Scope } from '@keenwell/domain/enums';
import { type ActivityCategory, type ActivityKey, CATALOGUE } from '@keenwell/domain/reports/catalogue';
import type { ConnectionStatus } from '../store/connection';
import type { Appearance } from './Icon';

export const METRIC_APPEARANCES: Record<Metric, Appearance> = {
  steps: { icon: 'footsteps', tone: 'action' },
  activeMinutes: { icon: 'walk', tone: 'good' },
  sleepMinutes: { icon: 'moon', tone: 'mind' },
  restingHr: { icon: 'heart', tone: 'people' },
};

export const SCOPE_APPEARANCES: Record<Scope, Appearance> = {
  activity: METRIC_APPEARANCES.steps,
  tests: { icon: 'bulb', tone: 'mind' },
  games: { icon: 'extension-puzzle', tone: 'play' },
  goals: { icon: 'flag', tone: 'good' },
};

export const GOAL_APPEARANCES: Record<GoalType, Appearance> = {
  steps: METRIC_APPEARANCES.steps,
  sleep_minutes: METRIC_APPEARANCES.sleepMinutes,
  active_minutes: METRIC_APPEARANCES.activeMinutes,
  game_sessions: SCOPE_APPEARANCES.games,
  custom: SCOPE_APPEARANCES.goals,
};

const ACTIVITY_APPEARANCES: Record<ActivityCategory, Appearance> = {
  movement: METRIC_APPEARANCES.activeMinutes,
  sleep: METRIC_APPEARANCES.sleepMinutes,
  mind: SCOPE_APPEARANCES.games,
  social: { icon: 'people', tone: 'people' },
  diet: { icon: 'restaurant', tone: 'play' },
  health: { icon: 'medkit', tone: 'action' },
};

export const STATUS_APPEARANCES = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  waiting: { icon: 'time', tone: 'watch' },
  watch: { icon: 'eye', tone: 'watch' },
  concern: { icon: 'alert-circle', tone: 'concern' },
  inactive: { icon: 'remove-circle', tone: 'secondary' },
  unread: { icon: 'mail-unread', tone: 'action' },
  notShared: { icon: 'lock-closed', tone: 'secondary' },
} satisfies Record<string, Appearance>;

export const BAND_APPEARANCES: Record<Band, Appearance> = {
  normal: STATUS_APPEARANCES.done,
  borderline: STATUS_APPEARANCES.watch,
  concern: STATUS_APPEARANCES.concern,
};

export const DATA_STATE_APPEARANCES: Record<DataState, Appearance> = {
  no_wearable: { icon: 'watch', tone: 'secondary' },
  uses_none: { icon: 'watch', tone: 'secondary' },
  paused: { icon: 'pause-circle', tone: 'mind' },
  learning: { icon: 'hourglass', tone: 'secondary' },
  too_little: { icon: 'help-circle', tone: 'secondary' },
  tracked: STATUS_APPEARANCES.done,
};

export const CONNECTION_APPEARANCES: Record<ConnectionStatus, Appearance> = {
  live: { icon: 'radio', tone: 'good' },
  reconnecting: { icon: 'sync', tone: 'watch' },
  offline: { icon: 'cloud-offline', tone: 'concern' },
};

export const LISTING_STATUS_APPEARANCES: Record<ListingStatus, Appearance> = {
  open: { icon: 'megaphone', tone: 'action' },
  agreed: { icon: 'thumbs-up', tone: 'mind' },
  done: STATUS_APPEARANCES.done,
  closed: STATUS_APPEARANCES.inactive,
};

export function getAlertAppearance({ kind, severity }: AlertType): Appearance {
  return kind === 'no_sync' ? { icon: 'cloud-offline', tone: 'watch' } : STATUS_APPEARANCES[severity];
}

export function getActivityAppearance(activityKey: ActivityKey | null | undefined): Appearance {
  return activityKey ? ACTIVITY_APPEARANCES[CATALOGUE[activityKey].category] : SCOPE_APPEARANCES.goals;
}
