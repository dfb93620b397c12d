import * as z from 'zod';
import { countDaysInRange } from '../calendar';
import { BANDS, GAMES, METRICS, RISK_FLAGS, TEST_TYPES } from '../enums';
import { LIMITS } from '../limits';
import { ACTIVITY_KEYS } from '../reports/catalogue';
import { AlertFigures, AlertType } from './caseload';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  isoDate,
  PageQuery,
  responseField,
  uuid,
} from './common';
import { Adherence, GoalDefinition, GoalTerms } from './goals';

const REVERSED_PERIOD = 'The period cannot end before it starts.';
const PERIOD_TOO_LONG = 'A report can cover two years at most.';

const activityKey = z.enum(ACTIVITY_KEYS).describe('The catalogue entry that the recommendation came from');

const RecommendationInput = z.object({
  id: uuid,
  title: createRequiredTextSchema(LIMITS.titleLength, 'Give the activity a name.'),
  frequency: createRequiredTextSchema(LIMITS.titleLength, 'Say how often.'),
  goal: GoalTerms.nullish(),
  activityKey: activityKey.nullish(),
});

export const ReportInput = z
  .object({
    seniorId: uuid,
    periodStart: isoDate,
    periodEnd: isoDate,
    summary: createTextSchema(LIMITS.longTextLength).describe(
      'HTML; only paragraphs, bold, italic and lists are kept',
    ),
    riskFlags: z
      .array(z.enum(RISK_FLAGS, 'This flag is not on the list.'))
      .transform((flags) => [...new Set(flags)]),
    recommendations: z
      .array(RecommendationInput)
      .max(
        LIMITS.recommendationsPerReport,
        `A report can hold ${LIMITS.recommendationsPerReport} activities at most.`,
      )
      .refine(
        (items) => new Set(items.map(({ id }) => id)).size === items.length,
        'Each activity needs its own id.',
      ),
  })
  .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
    path: ['periodEnd'],
    error: REVERSED_PERIOD,
  })
  .refine(
    ({ periodStart: from, periodEnd: to }) => countDaysInRange({ from, to }) <= LIMITS.reportPeriodDays,
    { path: ['periodStart'], error: PERIOD_TOO_LONG },
  );
export type ReportInput = z.output<typeof ReportInput>;

export const ReportDraftQuery = z
  .object({ from: isoDate.optional(), to: isoDate.optional() })
  .refine(({ from, to }) => !from === !to, {
    path: ['to'],
    error: 'Give both ends of the period, or neither.',
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: REVERSED_PERIOD })
  .refine(({ from, to }) => !from || !to || countDaysInRange({ from, to }) <= LIMITS.reportPeriodDays, {
    path: ['from'],
    error: PERIOD_TOO_LONG,
  });
export type ReportDraftQuery = z.output<typeof ReportDraftQuery>;

const MetricSummary = z.object({
  mean: z.number().nullable(),
  daysCovered: z.number(),
  daysInRange: z.number(),
});
const TestFigure = z.object({
  score: z.number(),
  maxScore: z.number(),
  band: z.enum(BANDS),
  date: responseField.date,
});

/** `current` covers the report's period, and `previous` the period of equal length before it. */
const ReportFigures = z.object({
  metrics: z.record(
    z.enum(METRICS),
    z.object({
      current: MetricSummary,
      previous: MetricSummary,
      values: z.array(z.number().nullable()).describe('One per finished day, starting at `periodStart`'),
    }),
  ),
  tests: z.array(
    z.object({
      testType: z.enum(TEST_TYPES),
      current: TestFigure.nullable(),
      previous: TestFigure.nullable().describe('The last result before the period'),
    }),
  ),
  games: z.object({
    roundCount: z.number(),
    previousRoundCount: z.number(),
    highestLevels: z.array(z.object({ game: z.enum(GAMES), level: z.number() })),
  }),
  goals: z.array(GoalDefinition.extend({ current: Adherence, previous: Adherence })),
  alerts: z
    .array(
      AlertType.extend({
        figures: AlertFigures,
        startedOn: responseField.date,
        resolvedOn: responseField.date.nullable(),
      }),
    )
    .describe('`severity` is the highest that the alert reached'),
  previousAlertCount: z.number(),
});
export type ReportFigures = z.output<typeof ReportFigures>;

const RecommendedActivity = z.object({
  id: responseField.id,
  title: z.string(),
  frequency: z.string(),
  goal: GoalDefinition.omit({ customLabel: true }).nullable(),
  activityKey: activityKey.nullable(),
});
export type RecommendedActivity = z.output<typeof RecommendedActivity>;

const Recommendation = RecommendedActivity.extend({
  reportId: responseField.id,
  addedAsGoalId: responseField.id.nullable(),
});
export type Recommendation = z.output<typeof Recommendation>;

const RecommendationOutcome = RecommendedActivity.extend({
  state: z.enum(['not_added', 'suggested', 'declined', 'active', 'stopped']),
  adherence: Adherence.nullable().describe(
    'Null until accepted, and for a recommendation without a regular target',
  ),
  tapCount: z.number().nullable().describe('Set for an accepted recommendation without a regular target'),
  meanBefore: z
    .number()
    .nullable()
    .describe('For a wearable metric: the daily mean of the 30 days before acceptance'),
  meanSince: z.number().nullable(),
});
export type RecommendationOutcome = z.output<typeof RecommendationOutcome>;

export const ReportOutcomes = z.object({
  report: z
    .object({ id: responseField.id, sentOn: responseField.date, isRead: z.boolean() })
    .nullable()
    .describe("The senior's latest report"),
  items: z.array(RecommendationOutcome),
});
export type ReportOutcomes = z.output<typeof ReportOutcomes>;

const FlagSuggestion = z.object({ flag: z.enum(RISK_FLAGS), reason: z.string() });
export type FlagSuggestion = z.output<typeof FlagSuggestion>;

export const ReportDraft = z.object({
  seniorId: responseField.id,
  periodStart: responseField.date,
  periodEnd: responseField.date,
  summary: z.string(),
  riskFlags: z.array(z.enum(RISK_FLAGS)),
  recommendations: z.array(RecommendedActivity),
  figures: ReportFigures,
  flagSuggestions: z.array(FlagSuggestion),
  lastWeekSteps: z.number().nullable().describe('Mean of the last 7 finished days, for personal targets'),
  outcomes: ReportOutcomes,
});
export type ReportDraft = z.output<typeof ReportDraft>;

const TextBlock = z.object({
  marker: z.string().nullable().describe('The bullet or number of a list item; null for a paragraph'),
  depth: z.number().describe('List nesting depth; 0 for a paragraph'),
  spans: z.array(z.object({ text: z.string(), bold: z.boolean(), italic: z.boolean() })),
});
export type TextBlock = z.output<typeof TextBlock>;

const ReportHeader = z.object({
  id: responseField.id,
  seniorId: responseField.id,
  seniorName: z.string(),
  authorId: responseField.id.nullable(),
  authorName: z.string(),
  authorOrg: z.string().nullable(),
  periodStart: responseField.date,
  periodEnd: responseField.date,
  status: z.enum(['draft', 'sent', 'read']),
  updatedAt: responseField.instant.describe('The last edit of a draft; equals `sentAt` once sent'),
  sentAt: responseField.instant.nullable(),
  readAt: responseField.instant.nullable(),
  withdrawnAt: responseField.instant.nullable(),
  withdrawalReason: z.string().nullable(),
});
export type ReportHeader = z.output<typeof ReportHeader>;

/** The senior gets a withdrawn report without its content. */
export const Report = ReportHeader.extend({
  summary: z.string(),
  summaryBlocks: z.array(TextBlock).describe('`summary`, parsed for renderers that do not take HTML'),
  riskFlags: z.array(z.enum(RISK_FLAGS)),
  recommendations: z.array(Recommendation),
  figures: ReportFigures.nullable().describe('Calculated on each read of a draft; frozen when it is sent'),
});
export type Report = z.output<typeof Report>;

export const ReportQuery = PageQuery.extend({
  seniorId: uuid.optional(),
  filter: z
    .enum(['draft', 'sent', 'unread', 'overdue'])
    .optional()
    .describe('`sent` includes read reports; `overdue` is unread for a week'),
});
export type ReportQuery = z.output<typeof ReportQuery>;

export const ReportList = createListSchema(ReportHeader).extend({ unreadCount: z.number() });
export type ReportList = z.output<typeof ReportList>;
