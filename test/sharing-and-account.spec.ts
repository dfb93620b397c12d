import { saveRecallSession, uploadDays } from '@keenwell/backend/test/support/fixtures';
import { extractCode } from '@keenwell/backend/test/support/users';
import {
  expectNoText,
  expectText,
  fillField,
  getGroup,
  getText,
  pressAndConfirm,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('with only "tests" granted after an invitation, the card shows tests and "Not shared" for activity', async ({
  openApp,
  server,
}) => {
  const [senior, informal] = [await server.createUser('senior'), await server.createUser('informal')];
  await saveRecallSession(senior, 9);
  await uploadDays(senior, [{ steps: 4321 }]);
  const familyPage = await openApp(informal, 'invite');
  await fillField(familyPage, 'The senior’s code', senior.inviteCode);
  await pressButton(familyPage, 'Send invitation');
  await expectText(familyPage, 'Invitation sent.');
  await pressButton(familyPage, 'Back');

  const seniorPage = await openApp(senior);
  await pressButton(seniorPage, /^1 invitation/);
  await pressButton(seniorPage, 'Have a look');
  await toggleCheckbox(seniorPage, /^Tests/);
  await pressButton(seniorPage, 'Yes, share');
  await expectText(seniorPage, 'Tom Clarke sees only:');

  await expectText(getGroup(familyPage, 'Tests'), '9 of 10');
  await expectText(getGroup(familyPage, 'Activity'), 'Not shared');
  await expectNoText(familyPage, '4,321');
});

test('a revoke clears an open card, which shows "Not shared" until it is removed', async ({
  openApp,
  server,
}) => {
  const [senior, informal] = [await server.createUser('senior'), await server.createUser('informal')];
  await senior.grantScopes(informal, ['activity']);
  await uploadDays(senior, [{ steps: 4321 }]);
  const familyPage = await openApp(informal);
  await expectText(familyPage, '4,321');
  await pressAndConfirm(await openApp(senior, 'sharing'), 'Stop sharing');
  await expectNoText(familyPage, '4,321');
  await familyPage.reload();
  await expectText(getGroup(familyPage, 'Edith Clarke'), 'Not shared');
  await pressButton(familyPage, 'Remove this card');
  await expectText(familyPage, 'Nobody shares with you yet.');
});

test('a forgotten password is replaced with a code from a real mail', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  await senior.confirmEmail();
  const page = await openApp();
  await fillField(page, 'E-mail address', senior.email);
  await pressButton(page, 'E-mail me a code');
  await pressButton(page, 'Send the code');
  await fillField(page, 'The 6 digits', extractCode(await server.waitForMail(senior.email, 1)));
  await pressButton(page, 'Sign in');
  await fillField(page, 'New password', 'three new words');
  await pressButton(page, 'Save password');
  await expectText(page, 'Hello, Edith Clarke');
  expect(
    (
      await server.anonymous.request('POST', '/auth/login', {
        email: senior.email,
        password: 'three new words',
      })
    ).status,
  ).toBe(200);
});

test('the prompt on Home confirms the address', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  const page = await openApp(senior);
  await pressButton(page, /^Confirm your address/);
  await fillField(page, 'The 6 digits', extractCode(await server.waitForMail(senior.email)));
  await pressButton(page, 'Confirm');
  await expectText(page, 'Your address is confirmed.');
});

test('the text size applies to other screens after a reload', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'settings');
  await selectRadio(page, 'Largest');
  await page.goto('home');
  await expect(getText(page, 'No goals yet')).toHaveCSS('font-size', '30px');
});

test('a notification switch is saved', async ({ openApp, server }) => {
  const formal = await server.createUser('formal');
  const page = await openApp(formal, 'settings');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  expect((await formal.get('/me/notifications')).alertMail).toBe(false);
});

test('deleting the account leaves nothing in the browser', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'settings');
  await pressAndConfirm(page, 'Delete account', 'Delete for good');
  await expectText(page, 'Forgotten your password?');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a session that the server ended returns to Welcome', async ({ openApp, server }) => {
  const formal = await server.createUser('formal');
  const page = await openApp(formal);
  await expectText(page, /^Live$/);
  await server.anonymous.post('/auth/logout', formal.tokens);
  await expectText(page, 'Forgotten your password?');
});

test("the browser's Back button returns to the previous screen and its title", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser('senior'), 'more');
  await pressButton(page, /^Settings/);
  await expect(page).toHaveURL(/\/app\/settings$/);
  await page.goBack();
  await expect(page).toHaveTitle('More · Keenwell');
});
