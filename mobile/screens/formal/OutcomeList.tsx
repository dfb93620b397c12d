import type { RecommendationOutcome, ReportOutcomes } from '@keenwell/domain/api/reports';
import { GOAL_METRICS } from '@keenwell/domain/goals/progress';
import { formatMetricValue } from '@keenwell/domain/reports/figure-text';
import { formatActivityFrequency } from '@keenwell/domain/reports/targets';
import { t } from 'i18next';
import { getActivityAppearance, STATUS_APPEARANCES } from '../../components/appearances';
import { Pill } from '../../components/Pill';
import { Heading, Text } from '../../components/Text';
import { formatLongDate } from '../../i18n/dates';
import { AdherencePill } from './AdherencePill';
import { ItemSummary } from './ItemSummary';

/** What became of each recommendation in the senior's latest report. Renders nothing without a report. */
export function OutcomeList({ outcomes: { report, items } }: { outcomes: ReportOutcomes }) {
  if (!report) return null;
  return (
    <>
      <Heading>{t('outcomes.title', { date: formatLongDate(report.sentOn) })}</Heading>
      {items.length === 0 && <Text color="secondary">{t('outcomes.none')}</Text>}
      {items.map((outcome) => (
        <ItemSummary
          key={outcome.id}
          {...getActivityAppearance(outcome.activityKey)}
          title={outcome.title}
          lines={describeOutcome(outcome)}
        >
          <OutcomePills outcome={outcome} />
        </ItemSummary>
      ))}
    </>
  );
}

function describeOutcome({
  goal,
  activityKey,
  frequency,
  meanBefore,
  meanSince,
}: RecommendationOutcome): string[] {
  const metric = goal && GOAL_METRICS[goal.type];
  const lines = [goal ? formatActivityFrequency(activityKey, goal) : frequency];
  if (!metric || meanBefore === null || meanSince === null) return lines;
  return [
    ...lines,
    t('outcomes.means', {
      before: formatMetricValue(metric, meanBefore),
      since: formatMetricValue(metric, meanSince),
    }),
  ];
}

function OutcomePills({ outcome: { state, goal, adherence, tapCount } }: { outcome: RecommendationOutcome }) {
  const isWaiting = state === 'not_added' || state === 'suggested';
  return (
    <>
      {state !== 'active' && (
        <Pill
          {...STATUS_APPEARANCES[isWaiting ? 'waiting' : 'inactive']}
          label={t(`outcomes.states.${state}`)}
        />
      )}
      {goal && adherence && <AdherencePill adherence={adherence} period={goal.period} />}
      {tapCount !== null && (
        <Pill
          {...STATUS_APPEARANCES[tapCount > 0 ? 'done' : 'waiting']}
          label={t('outcomes.done', { count: tapCount })}
        />
      )}
    </>
  );
}
