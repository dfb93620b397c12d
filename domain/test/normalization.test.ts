import { expect, test } from 'vitest';
import { CodeLogin, ProfileChange } from '../api/accounts';
import { createTextSchema } from '../api/common';
import { GoalTerms } from '../api/goals';
import { InviteCodeInput } from '../api/sharing';
import { normalizeText } from '../normalization';

const { target } = GoalTerms.shape;
const { email, code } = CodeLogin.shape;
const { inviteCode } = InviteCodeInput.shape;

test.each([
  ['5,000', 5000, target],
  ['5 000', 5000, target],
  ['5\u202f000', 5000, target],
  [' ５０００ ', 5000, target],
  [' Ada@Example.COM ', 'ada@example.com', email],
  ['ada @example.com', 'ada@example.com', email],
  [' k7pm-3wxh', 'K7PM3WXH', inviteCode],
  ['K7PM – 3WXH', 'K7PM3WXH', inviteCode],
  ['123 456', '123456', code],
  [' 김영희 🌿 ', '김영희 🌿', createTextSchema(80)],
])('%j is parsed as %j', (input, expected, schema) => {
  expect(schema.parse(input)).toBe(expected);
});

test.each(['0', '100001', 'abc', '5.000', '7,5', '', '-3', 2.5, null])(
  '%j is rejected as a target',
  (input) => {
    expect(target.safeParse(input).error.issues[0].message).toBe('Enter a whole number from 1 to 100,000.');
  },
);

test.each(['a\0b', 'a\ud800b'])('text that PostgreSQL cannot store is rejected (%#)', (input) => {
  expect(createTextSchema(80).safeParse(input).success).toBe(false);
});

test('a blank optional field becomes null, and an omitted one stays omitted', () => {
  expect(ProfileChange.parse({ phone: '  ' })).toEqual({ phone: null });
});

test.each([
  ['  José  ÁLVAREZ', 'jose alvarez'],
  ['Søren Łukasz', 'soren lukasz'],
  ['ΓΙΏΡΓΟΣ', 'γιωργοσ'],
])('%j is normalized to %j', (input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});
