import type { GoalTerms } from '../api/goals';
import type { GoalPeriod, RiskFlag } from '../enums';

export type ActivityCategory = 'movement' | 'sleep' | 'mind' | 'social' | 'diet' | 'health';

export interface Activity {
  title: string;
  category: ActivityCategory;
  /** The default goal. `getActivityGoal` adapts some targets to the senior's own figures. */
  goal: GoalTerms;
  /** Done once: its goal gets an end date. */
  isOneOff?: true;
  flags: readonly RiskFlag[];
  reason: string;
  howToStart: string;
  caution?: string;
  /** The evidence behind the entry. docs/rules.md lists the sources. */
  basis: string;
}

function defineCustomGoal(target: number, period: GoalPeriod): GoalTerms {
  return { type: 'custom', target, period };
}

const WHO_2019 = 'WHO 2019 guidelines on reducing the risk of cognitive decline';
const WHO_2020 = 'WHO 2020 guidelines on physical activity';
const LANCET = 'Lancet Commission on dementia, 2024';
const TRIALS = 'FINGER (2015) and US POINTER (2025) trials';
const SLEEP_STUDIES = 'Observational studies of sleep duration';

const APPOINTMENT = {
  category: 'health',
  goal: defineCustomGoal(1, 'weekly'),
  isOneOff: true,
  basis: LANCET,
} as const;

const ENTRIES = {
  daily_walk: {
    title: 'A daily walk',
    category: 'movement',
    goal: { type: 'steps', target: 3000, period: 'daily' },
    flags: ['low_activity'],
    reason: 'Even a few hundred more steps a day may help your memory and your heart.',
    howToStart: 'Add five minutes to a walk that you already take.',
    basis: 'UK Biobank step-count study, 2022 (observational)',
  },
  back_on_your_feet: {
    title: 'Back on your feet',
    category: 'movement',
    goal: { type: 'steps', target: 2000, period: 'daily' },
    flags: ['activity_decline'],
    reason: 'Building up slowly is the safest way back after a quieter spell.',
    howToStart: 'Take two short walks a day, indoors if you like.',
    caution: 'Find the cause first. Tell your caregiver about any pain, breathlessness or fall.',
    basis: 'Ordinary care practice',
  },
  brisk_movement: {
    title: 'Brisk movement',
    category: 'movement',
    goal: { type: 'active_minutes', target: 60, period: 'weekly' },
    flags: ['low_activity', 'vascular_risk'],
    reason: 'Moving enough to breathe faster may help your heart and your brain.',
    howToStart: 'Walk for ten minutes at a pace where you can talk but not sing.',
    caution: 'Stop if you have chest pain or feel dizzy, and get medical help.',
    basis: `${WHO_2019}; ${WHO_2020}`,
  },
  strength: {
    title: 'Chair or band strength',
    category: 'movement',
    goal: defineCustomGoal(2, 'weekly'),
    flags: ['low_activity', 'fall_risk'],
    reason: 'Stronger legs and arms make stairs and shopping easier.',
    howToStart: 'Sit on a firm chair and slowly straighten each leg ten times.',
    basis: `${WHO_2020}; ${TRIALS}`,
  },
  balance: {
    title: 'Balance practice',
    category: 'movement',
    goal: defineCustomGoal(3, 'weekly'),
    flags: ['fall_risk'],
    reason: 'Practising balance may help you stay steady.',
    howToStart: 'Hold the kitchen counter and stand with one foot in front of the other.',
    caution: 'Always keep something firm to hold within reach.',
    basis: WHO_2020,
  },
  stand_up: {
    title: 'Get up from the chair',
    category: 'movement',
    goal: defineCustomGoal(4, 'daily'),
    flags: ['low_activity'],
    reason: 'Breaking up long spells of sitting keeps you supple.',
    howToStart: 'Stand up and walk around the room whenever a programme ends.',
    basis: WHO_2020,
  },
  enough_sleep: {
    title: 'Enough sleep',
    category: 'sleep',
    goal: { type: 'sleep_minutes', target: 420, period: 'daily' },
    flags: ['short_sleep'],
    reason: 'A full night of sleep may help your memory.',
    howToStart: 'Go to bed a quarter of an hour earlier, in a dark and quiet room.',
    caution: 'Leave this out if counting your sleep makes you worry.',
    basis: SLEEP_STUDIES,
  },
  same_rising_time: {
    title: 'Same rising time, with daylight',
    category: 'sleep',
    goal: defineCustomGoal(5, 'weekly'),
    flags: ['short_sleep', 'long_sleep'],
    reason: 'A regular morning and some daylight help set your body clock.',
    howToStart: 'Choose a time to get up, and open the curtains straight away.',
    caution: 'If you often sleep ten hours or more, ask your doctor about it.',
    basis: SLEEP_STUDIES,
  },
  brain_games: {
    title: 'Brain games',
    category: 'mind',
    goal: { type: 'game_sessions', target: 6, period: 'weekly' },
    flags: ['low_mental_activity', 'cognitive_change'],
    reason: 'Regular mental exercise may help you stay sharp.',
    howToStart: 'Play one round in Keenwell after breakfast.',
    caution: 'These games have not been tested as a treatment.',
    basis: WHO_2019,
  },
  learn_something: {
    title: 'Learn or practise something',
    category: 'mind',
    goal: defineCustomGoal(2, 'weekly'),
    flags: ['low_mental_activity'],
    reason: 'Learning gives your mind something new to work on.',
    howToStart: 'Spend twenty minutes on a recipe, a tune, a craft or a language.',
    basis: TRIALS,
  },
  ring_or_visit: {
    title: 'Ring or visit someone',
    category: 'social',
    goal: defineCustomGoal(3, 'weekly'),
    flags: ['social_isolation', 'low_mood'],
    reason: 'A good chat may lift both mood and memory.',
    howToStart: 'Think of one person you would enjoy hearing from, and ring them today.',
    basis: LANCET,
  },
  club_or_group: {
    title: 'A club or group',
    category: 'social',
    goal: defineCustomGoal(1, 'weekly'),
    flags: ['social_isolation'],
    reason: 'A regular get-together brings company and something to look forward to.',
    howToStart: 'Ask at your library or community centre what is on.',
    basis: `${LANCET}; ${TRIALS}`,
  },
  mediterranean_meal: {
    title: 'A Mediterranean-style meal',
    category: 'diet',
    goal: defineCustomGoal(5, 'weekly'),
    flags: ['poor_diet'],
    reason: 'Vegetables, beans, fish and olive oil may be good for the brain.',
    howToStart: 'Add one more vegetable to your main meal.',
    caution: 'Keep to any diet that you were prescribed, and mention any weight loss.',
    basis: WHO_2019,
  },
  alcohol_free_days: {
    title: 'Alcohol-free days',
    category: 'diet',
    goal: defineCustomGoal(4, 'weekly'),
    flags: ['alcohol'],
    reason: 'Days without alcohol may help your sleep and your balance.',
    howToStart: 'Pick your days ahead, and have another drink ready that you enjoy.',
    caution: 'If you drink heavily, do not stop without a doctor’s help.',
    basis: WHO_2019,
  },
  stop_smoking: {
    title: 'Stop-smoking support',
    category: 'health',
    goal: defineCustomGoal(1, 'weekly'),
    flags: ['smoking'],
    reason: 'Stopping is easier with support, and may help at any age.',
    howToStart: 'Ask your pharmacist about the nearest stop-smoking service.',
    basis: `${WHO_2019}; ${LANCET}`,
  },
  blood_pressure: {
    title: 'Home blood pressure',
    category: 'health',
    goal: defineCustomGoal(2, 'weekly'),
    flags: ['vascular_risk'],
    reason: 'Knowing your blood pressure helps your doctor look after it.',
    howToStart: 'Sit quietly for five minutes, measure, and write the numbers down.',
    basis: LANCET,
  },
  hearing_aids: {
    title: 'Wear hearing aids',
    category: 'health',
    goal: defineCustomGoal(1, 'daily'),
    flags: ['hearing'],
    reason: 'Hearing well makes conversation less tiring.',
    howToStart: 'Keep them by your bed, and put them in when you dress.',
    basis: LANCET,
  },
  diary_and_pill_box: {
    title: 'Check the diary and pill box',
    category: 'health',
    goal: defineCustomGoal(1, 'daily'),
    flags: ['daily_living_difficulty', 'medication_concern'],
    reason: 'One look each morning leaves less to keep in your head.',
    howToStart: 'Keep both where you have breakfast.',
    basis: 'Ordinary care practice',
  },
  book_hearing_test: {
    ...APPOINTMENT,
    title: 'Book a hearing test',
    flags: ['hearing'],
    reason: 'Hearing changes slowly, so it is easy to miss.',
    howToStart: 'Ring your doctor’s surgery or a hearing centre.',
  },
  book_eye_test: {
    ...APPOINTMENT,
    title: 'Book an eye test',
    flags: ['vision'],
    reason: 'Many changes in eyesight can be put right.',
    howToStart: 'Ring your optician, and take your glasses along.',
  },
  book_medicines_review: {
    ...APPOINTMENT,
    title: 'Book a medicines review',
    flags: ['medication_concern'],
    reason: 'A doctor or pharmacist can check that your medicines still suit you.',
    howToStart: 'Ask at your pharmacy, and take all your medicines along.',
  },
  book_doctor: {
    ...APPOINTMENT,
    title: 'Book a talk with the doctor',
    flags: ['cognitive_change', 'long_sleep', 'low_mood'],
    reason: 'Changes in memory, sleep or mood often have a cause that can be treated.',
    howToStart: 'Ring the surgery, and take this report along.',
  },
} satisfies Record<string, Activity>;

export type ActivityKey = keyof typeof ENTRIES;
export const ACTIVITY_KEYS = Object.keys(ENTRIES) as ActivityKey[];
export const CATALOGUE: Record<ActivityKey, Activity> = ENTRIES;
