import type { DiagnosisStage } from '@keenwell/domain/enums';
import { DEMO_LOGINS } from './accounts';

type Scenario =
  | 'well'
  | 'steep_decline'
  | 'falling'
  | 'handled_decline'
  | 'no_sync'
  | 'no_steps'
  | 'one_low_test'
  | 'two_low_tests'
  | 'follow_up'
  | 'hospital'
  | 'rarely_worn'
  | 'no_wearable';

export interface DemoSenior {
  index: number;
  email: string;
  displayName: string;
  birthYear: number;
  diagnosisStage: DiagnosisStage;
  usualSteps: number;
  usualSleepMinutes: number;
  scenario: Scenario;
  accountAgeDays: number;
}

type Row = [
  name: string,
  birthYear: number,
  stage: DiagnosisStage,
  steps: number,
  scenario?: Scenario,
  overrides?: Partial<DemoSenior>,
];

// All names and figures are invented.
const ROWS: Row[] = [
  ['Edith Clarke', 1945, 'undiagnosed', 5900, 'steep_decline'],
  ['Walter Okoye', 1941, 'diagnosed', 4300, 'two_low_tests'],
  ['José Álvarez', 1950, 'healthy', 7200, 'no_sync'],
  ['Margaret Lindqvist', 1943, 'undiagnosed', 5100, 'falling'],
  ['Harold Finch', 1938, 'diagnosed', 3100, 'one_low_test'],
  ['Amina Rahman', 1949, 'healthy', 6200, 'no_steps'],
  ['Dorothy Marsh', 1942, 'undiagnosed', 4700, 'follow_up'],
  ['Stanisław Nowak', 1940, 'diagnosed', 4400, 'handled_decline'],
  ['Grace Thompson', 1937, 'diagnosed', 2900, 'hospital'],
  ['Arthur Bell', 1946, 'healthy', 6600, 'rarely_worn'],
  ['Mei-Ling Chen', 1951, 'healthy', 0, 'no_wearable', { accountAgeDays: 1 }],
  ['Frank Doyle', 1947, 'undiagnosed', 5200, 'well', { accountAgeDays: 3 }],
  ['Beatrice Adeyemi', 1948, 'healthy', 8100],
  ['George Papadopoulos', 1944, 'undiagnosed', 5600, 'well', { usualSleepMinutes: 335 }],
  ['Irene Walsh', 1939, 'diagnosed', 2600],
  ['Leonard Katz', 1945, 'healthy', 7400],
  ['Nancy O’Brien', 1952, 'healthy', 9200],
  ['Raj Patel', 1946, 'undiagnosed', 4900],
  ['Sylvia Moreau', 1936, 'diagnosed', 2200, 'well', { usualSleepMinutes: 620 }],
  ['Thomas Reid', 1949, 'healthy', 6800],
  ['Ursula Brandt', 1943, 'undiagnosed', 5400],
  ['Victor Santos', 1947, 'healthy', 6100],
  ['Winifred Ashworth-Pemberton', 1940, 'undiagnosed', 4100],
  ['Yusuf Demir', 1950, 'healthy', 7700],
];

export const DEMO_SENIORS: DemoSenior[] = ROWS.map(
  ([displayName, birthYear, diagnosisStage, usualSteps, scenario = 'well', overrides], index) => ({
    index,
    email: index === 0 ? DEMO_LOGINS.senior : `senior${index + 1}@keenwell.test`,
    displayName,
    birthYear,
    diagnosisStage,
    usualSteps,
    usualSleepMinutes: 415 + ((index * 17) % 60),
    scenario,
    accountAgeDays: 183,
    ...overrides,
  }),
);
