import { createAssignedSenior } from '@keenwell/backend/test/support/fixtures';
import {
  advanceTimersUntil,
  expectText,
  fillField,
  getButton,
  pressAndConfirm,
  pressButton,
  selectRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { playWordRecall } from './support/games';

test('five correct recall answers score 5 of 10 in the concern band, live for the caregiver', async ({
  openApp,
  server,
}) => {
  const { senior, formal } = await createAssignedSenior(server);
  const nursePage = await openApp(formal);
  const page = await openApp(senior, 'tests/recall');
  await pressButton(page, 'Start');
  await advanceTimersUntil(page, 'Tap what this word is');
  for (let index = 0; index < 10; index++)
    await getButton(page, /^(a|something) /)
      .first()
      .click();
  await advanceTimersUntil(page, 'Which word was a fruit?');
  for (const answer of ['Mango', 'onions', 'a shovel', 'jackte', 'trumpet']) {
    await fillField(page, 'Your answer', answer);
    await pressButton(page, 'Next');
  }
  for (let index = 0; index < 5; index++) await pressButton(page, 'I don’t know');
  await expectText(page, '5 of 10');
  await expectText(page, /^Concern$/);
  await expectText(nursePage, 'Recall test: 5 of 10.');
});

test('orientation is answered by taps', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  const page = await openApp(senior, 'tests/orientation');
  await pressButton(page, 'Start');
  const unknown = 'I don’t know';
  for (const answer of [
    'Monday',
    unknown,
    senior.today.slice(0, 4),
    unknown,
    'Morning',
    'Saturday',
    unknown,
  ]) {
    await selectRadio(page, answer);
    await pressButton(page, 'Next');
  }
  await expectText(page, '6 of 10');
  await expectText(page, 'Borderline');
});

test('fluency ends with its timer, and counts text that was not yet added', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'tests/fluency');
  await pressButton(page, 'Start');
  await fillField(page, 'An animal', 'dog, guinea pig, house');
  await page.keyboard.press('Enter');
  await page.keyboard.type('cats');
  await advanceTimersUntil(page, 'Your result');
  await expectText(page, '3 of 12');
});

test('leaving a test asks first, and saves an abandoned session', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  const page = await openApp(senior, 'tests/orientation');
  await pressButton(page, 'Start');
  await pressAndConfirm(page, 'Back', 'Leave');
  await expectText(page, 'Today’s goals');
  await expect
    .poll(async () => (await senior.get(`/seniors/${senior.id}/tests`)).items)
    .toMatchObject([{ status: 'abandoned', score: null }]);
});

test('memory pairs is played to its end', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'games/pairs');
  await pressButton(page, 'Start');
  const getCard = (number) => getButton(page, new RegExp(`^Card ${number}:`));
  // Card 1 is tried with each other card until they match. The remaining two then match too.
  for (const partner of [2, 3, 4]) {
    for (const number of [1, partner]) await getCard(number).click();
    if (!(await page.getByText('1 of 2 found').isVisible())) continue;
    for (const number of [2, 3, 4].filter((other) => other !== partner)) await getCard(number).click();
    break;
  }
  await expectText(page, /^(100|75) points$/);
});

test('number sequence scores 20 points for each correct answer', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'games/sequence');
  await pressButton(page, 'Start');
  for (let turn = 0; turn < 5; turn++) {
    const digits = (await page.getByTestId('stimulus').innerText()).split(' ');
    await advanceTimersUntil(page, 'Tap them in the same order');
    for (const digit of digits) await pressButton(page, digit);
    if (turn === 0) await pressButton(page, 'Undo');
    await pressButton(page, 'Check');
    await pressButton(page, 'Next');
  }
  await expectText(page, '80 points');
});

test('a round of word recall is saved with its score, duration and level', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  await playWordRecall(await openApp(senior, 'games/recall'));
  await expect
    .poll(async () => (await senior.get(`/seniors/${senior.id}/games`)).items)
    .toMatchObject([{ game: 'recall', score: 100, level: 1, durationSec: expect.any(Number) }]);
});
