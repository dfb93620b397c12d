import type { ScoredItem } from '../api/tests';
import { addDays, addMinutes, getWeekdayIndex, type Instant } from '../calendar';
import { normalizeText } from '../normalization';
import { getFormIndex } from './forms';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MONTH_PARTS = ['start', 'middle', 'end'];
const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'];
const YEAR_OPTION_COUNT = 8;
const DAY_MINUTES = 24 * 60;

/** The senior's wall-clock time, in the format of an `Instant`. */
type LocalTime = string;

interface Question {
  points: number;
  /** An answer that is correct at this distance from the session also counts. */
  graceMinutes?: number;
  /** Omitted for the year, whose options depend on the date. */
  options?: readonly string[];
  getAnswer(time: LocalTime): string;
}

function defineWeekdayQuestion(dayOffset: number, points = 1): Question {
  return {
    points,
    options: WEEKDAYS,
    getAnswer: (time) => WEEKDAYS[getWeekdayIndex(addDays(time.slice(0, 10), dayOffset))] ?? '',
  };
}

function defineMonthQuestion(monthOffset: number, points = 1): Question {
  return {
    points,
    options: MONTHS,
    getAnswer: (time) => MONTHS[(new Date(time).getUTCMonth() + monthOffset + 12) % 12] ?? '',
  };
}

function getMonthPart(time: LocalTime): string {
  const dayOfMonth = new Date(time).getUTCDate();
  if (dayOfMonth <= 10) return 'start';
  return dayOfMonth <= 20 ? 'middle' : 'end';
}

function getDayPart(time: LocalTime): string {
  const hour = new Date(time).getUTCHours();
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

const QUESTIONS = {
  weekday: defineWeekdayQuestion(0, 2),
  month: defineMonthQuestion(0, 2),
  year: { points: 2, getAnswer: (time) => time.slice(0, 4) },
  monthPart: { points: 1, graceMinutes: 2 * DAY_MINUTES, options: MONTH_PARTS, getAnswer: getMonthPart },
  dayPart: { points: 1, graceMinutes: 60, options: DAY_PARTS, getAnswer: getDayPart },
  dayBeforeYesterday: defineWeekdayQuestion(-2),
  dayAfterTomorrow: defineWeekdayQuestion(2),
  threeDaysAgo: defineWeekdayQuestion(-3),
  inThreeDays: defineWeekdayQuestion(3),
  lastMonth: defineMonthQuestion(-1),
  nextMonth: defineMonthQuestion(1),
  monthBeforeLast: defineMonthQuestion(-2),
  monthAfterNext: defineMonthQuestion(2),
} satisfies Record<string, Question>;
export type OrientationQuestion = keyof typeof QUESTIONS;

/** The two calendar-arithmetic questions of each of the forms A to F. */
const FORM_QUESTIONS: OrientationQuestion[][] = [
  ['dayBeforeYesterday', 'nextMonth'],
  ['dayAfterTomorrow', 'lastMonth'],
  ['threeDaysAgo', 'monthAfterNext'],
  ['inThreeDays', 'monthBeforeLast'],
  ['dayBeforeYesterday', 'monthAfterNext'],
  ['dayAfterTomorrow', 'monthBeforeLast'],
];

export function listOrientationQuestions(form: string): OrientationQuestion[] {
  return ['weekday', 'month', 'year', 'monthPart', 'dayPart', ...(FORM_QUESTIONS[getFormIndex(form)] ?? [])];
}

/** For the year question, the index of `currentYear` among the options varies with `form`. */
export function listOrientationOptions(
  key: OrientationQuestion,
  form: string,
  currentYear: number,
): readonly string[] {
  const question: Question = QUESTIONS[key];
  const firstYear = currentYear - getFormIndex(form) - 1;
  return (
    question.options ?? Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => String(firstYear + index))
  );
}

interface OrientationSession {
  form: string;
  answers: readonly string[];
  startedAt: Instant;
  finishedAt: Instant;
  utcOffsetMinutes: number;
}

/** An answer counts if it was correct on the senior's clock at `startedAt` or at `finishedAt`. */
export function scoreOrientation({
  form,
  answers,
  startedAt,
  finishedAt,
  utcOffsetMinutes,
}: OrientationSession): ScoredItem[] {
  const startTime = addMinutes(startedAt, utcOffsetMinutes);
  const finishTime = addMinutes(finishedAt, utcOffsetMinutes);
  return listOrientationQuestions(form).map((key, index) => {
    const question: Question = QUESTIONS[key];
    const graceMinutes = question.graceMinutes ?? 0;
    const acceptedTimes = [
      startTime,
      finishTime,
      addMinutes(startTime, -graceMinutes),
      addMinutes(finishTime, graceMinutes),
    ];
    const answer = answers[index] ?? '';
    const isCorrect = acceptedTimes.some((time) => question.getAnswer(time) === normalizeText(answer));
    return {
      prompt: key,
      answer,
      expected: question.getAnswer(finishTime),
      points: isCorrect ? question.points : 0,
    };
  });
}
