import type { TimelineEvent } from '@keenwell/domain/api/timeline';
import { formatGoal } from '@keenwell/domain/reports/figure-text';
import { t } from 'i18next';
import {
  DATA_STATE_APPEARANCES,
  getAlertAppearance,
  METRIC_APPEARANCES,
  SCOPE_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../../components/appearances';
import type { Appearance } from '../../../components/Icon';
import { formatDateRange, formatShortDate } from '../../../i18n/dates';
import { describeAlert, formatSteps, getAlertName } from '../caseload-text';

export interface EventDescription extends Appearance {
  text: string;
}

const NOTE_APPEARANCE: Appearance = { icon: 'create', tone: 'secondary' };
const REPORT_APPEARANCE: Appearance = { icon: 'document-text', tone: 'action' };
export const SYNC_APPEARANCE: Appearance = { icon: 'sync', tone: 'secondary' };

export function describeEvent({ payload, actorName, occurredAt }: TimelineEvent): EventDescription {
  const actor = actorName ?? t('common.formerMember');
  switch (payload.kind) {
    case 'synced':
      return { ...SYNC_APPEARANCE, text: t('events.synced', { count: payload.syncCount }) };
    case 'test_finished': {
      const { testType, score, maxScore, band } = payload;
      return {
        ...SCOPE_APPEARANCES.tests,
        text: t('events.test_finished', {
          test: t(`tests.names.${testType}`),
          score,
          maxScore,
          band: t(`tests.bands.${band}`),
        }),
      };
    }
    case 'test_requested':
    case 'test_restored':
      return {
        ...SCOPE_APPEARANCES.tests,
        text: t(`events.${payload.kind}`, { actor, test: t(`tests.names.${payload.testType}`) }),
      };
    case 'test_set_aside':
      return {
        ...SCOPE_APPEARANCES.tests,
        text: t('events.test_set_aside', {
          actor,
          test: t(`tests.names.${payload.testType}`),
          reason: payload.reason,
        }),
      };
    case 'round_played':
      return {
        ...SCOPE_APPEARANCES.games,
        text: t('events.round_played', {
          game: t(`games.names.${payload.game}`),
          score: payload.score,
          level: payload.level,
        }),
      };
    case 'goal_changed':
      return {
        ...SCOPE_APPEARANCES.goals,
        text: t(`events.goal.${payload.change}`, { goal: formatGoal(payload.goal) }),
      };
    case 'alert_raised':
    case 'alert_worsened':
      return {
        ...getAlertAppearance(payload.alert),
        text: t(`events.${payload.kind}`, {
          alert: getAlertName(payload.alert),
          reason: describeAlert(payload.alert, payload.figures, occurredAt),
        }),
      };
    case 'alert_resolved':
      return {
        ...STATUS_APPEARANCES.done,
        text: t('events.alert_resolved', { alert: getAlertName(payload.alert) }),
      };
    case 'alert_handled': {
      const summary = t('events.alert_handled', {
        actor,
        alert: getAlertName(payload.alert),
        date: formatShortDate(payload.followUpOn),
      });
      return {
        icon: 'checkmark',
        tone: 'action',
        text: [summary, payload.outcome && t(`alerts.outcomes.${payload.outcome}`), payload.note]
          .filter(Boolean)
          .join('\n'),
      };
    }
    case 'alert_reopened':
      return {
        ...getAlertAppearance(payload.alert),
        text: t('events.alert_reopened', { actor, alert: getAlertName(payload.alert) }),
      };
    case 'level_accepted':
      return {
        ...METRIC_APPEARANCES.steps,
        text: t('events.level_accepted', { actor, steps: formatSteps(payload.steps) }),
      };
    case 'paused':
      return {
        ...DATA_STATE_APPEARANCES.paused,
        text: t('events.paused', {
          actor,
          range: formatDateRange(payload),
          reason: t(`care.pauseReasons.${payload.reason}`),
        }),
      };
    case 'resumed':
      return { icon: 'play-circle', tone: 'mind', text: t('events.resumed', { actor }) };
    case 'wearable_use_noted':
      return {
        ...DATA_STATE_APPEARANCES.uses_none,
        text: t(payload.usesWearable ? 'events.usesWearable' : 'events.usesNoWearable', { actor }),
      };
    case 'note':
      return { ...NOTE_APPEARANCE, text: t('events.note', { actor, body: payload.body }) };
    case 'report_sent':
    case 'report_withdrawn':
      return { ...REPORT_APPEARANCE, text: t(`events.${payload.kind}`, { actor }) };
    case 'report_read':
      return { ...REPORT_APPEARANCE, text: t('events.report_read') };
    case 'assigned':
    case 'unassigned':
      return { icon: 'people', tone: 'people', text: t(`events.${payload.kind}`) };
  }
}
