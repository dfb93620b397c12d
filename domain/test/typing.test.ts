import { expect, test } from 'vitest';
import { email, mailedCode, ProfileChange } from '../api/accounts';
import { text } from '../api/common';
import { GoalTerms } from '../api/goals';
import { inviteCode } from '../api/sharing';
import { folded } from '../typing';

const { target } = GoalTerms.shape;

test.each([
  ['5,000', 5000, target],
  ['5 000', 5000, target],
  ['5\u202f000', 5000, target],
  [' ５０００ ', 5000, target],
  [' Ada@Example.COM ', 'ada@example.com', email],
  ['ada @example.com', 'ada@example.com', email],
  [' k7pm-3wxh', 'K7PM3WXH', inviteCode],
  ['K7PM – 3WXH', 'K7PM3WXH', inviteCode],
  ['123 456', '123456', mailedCode],
  [' 김영희 🌿 ', '김영희 🌿', text(80)],
])('%j is read as %j', (typed, clean, schema) => {
  expect(schema.parse(typed)).toBe(clean);
});

test.each(['0', '100001', 'abc', '5.000', '7,5', '', '-3', 2.5, null])('%j is no target', (typed) => {
  expect(target.safeParse(typed).error.issues[0].message).toBe('Enter a whole number from 1 to 100,000.');
});

test.each(['a\0b', 'a\ud800b'])('text that PostgreSQL cannot hold is refused', (typed) => {
  expect(text(80).safeParse(typed).success).toBe(false);
});

test('a blank optional field is cleared, and a missing one is left alone', () => {
  expect(ProfileChange.parse({ phone: '  ' })).toEqual({ phone: null });
});

test.each([
  ['  José  ÁLVAREZ', 'jose alvarez'],
  ['Søren Łukasz', 'soren lukasz'],
  ['ΓΙΏΡΓΟΣ', 'γιωργοσ'],
])('%j folds to %j', (typed, plain) => {
  expect(folded(typed)).toBe(plain);
});
