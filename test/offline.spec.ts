import { saveGoal, uploadDays } from '@keenwell/backend/test/support/fixtures';
import { PASSWORD } from '@keenwell/backend/test/support/users';
import {
  blockApi,
  expectNoText,
  expectText,
  getDialog,
  pressAndConfirm,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { playWordRecall } from './support/games';

const countRounds = async (senior) => (await senior.get(`/seniors/${senior.id}/games`)).items.length;

test('a round played offline is pending, and uploads when the network returns', async ({
  openApp,
  server,
}) => {
  const senior = await server.createUser('senior');
  const page = await openApp(senior, 'games/recall');
  await expectText(page, 'You will see some words');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await playWordRecall(page);
  await expectText(page, 'Pending');
  expect(await countRounds(senior)).toBe(0);
  await page.context().setOffline(false);
  await expectNoText(page, 'Pending');
  expect(await countRounds(senior)).toBe(1);
});

test('started without a network, the app opens signed in on the last known Home', async ({
  openApp,
  server,
}) => {
  const senior = await server.createUser('senior');
  await saveGoal(senior);
  await uploadDays(senior, [{ steps: 2500 }]);
  const page = await openApp(senior);
  await expectText(page, '50%');
  await blockApi(page);
  await page.reload();
  await expectText(page, "You're offline");
  await expectText(page, '50%');
});

test("a queued round waits through another user's session for its own user", async ({ openApp, server }) => {
  const [first, second] = [
    await server.createUser('senior'),
    await server.createUser('senior', { displayName: 'Albert Clarke' }),
  ];
  const page = await openApp(first, 'games/recall');
  // A separate session for the test's own requests, because the page signs out of the first one.
  first.tokens = await first.logIn();
  await page.route('**/game-rounds/*', (route) => route.abort());
  await playWordRecall(page);
  await expectText(page, 'Pending');
  await page.goto('settings');
  await pressButton(page, 'Sign out');
  await expectText(page, '1 item has not been sent yet.');
  await pressButton(getDialog(page), 'Sign out');
  await expectText(page, 'Forgotten your password?');
  await page.unrouteAll();

  await signIn(page, second.email, PASSWORD);
  await expectText(page, 'Hello, Albert Clarke');
  await page.goto('settings');
  await pressAndConfirm(page, 'Sign out');
  expect([await countRounds(first), await countRounds(second)]).toEqual([0, 0]);

  await signIn(page, first.email, PASSWORD);
  await expect.poll(() => countRounds(first)).toBe(1);
});

test('an unreachable server shows a retry banner on Welcome', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  const page = await openApp();
  await blockApi(page);
  await signIn(page, senior.email, PASSWORD);
  await expectText(page, "You're offline");
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expectText(page, 'Hello, Edith Clarke');
});
