import { saveGoal, uploadDays } from '@keenwell/backend/test/support/fixtures';
import {
  expectNoText,
  expectText,
  fillField,
  getDialog,
  getField,
  getGroup,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getDayCards = (page) => page.getByRole('group', { name: /^Readings:/ });

test('a new daily goal of 5,000 steps is active at 0%', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'goals');
  await expectText(page, 'No goals yet — add your first');
  await pressButton(page, 'Add a goal');
  await fillField(page, 'Target', '5,000');
  await pressButton(page, 'Save goal');
  await expect(getGroup(page, 'Steps')).toContainText(/5,000 steps a day.*0%.*Active/);
});

test('with 6,000 synced steps, Home shows the goal at 100% and completed today', async ({
  openApp,
  server,
}) => {
  const senior = await server.createUser('senior');
  await saveGoal(senior);
  await uploadDays(senior, [{ steps: 6000 }]);
  const page = await openApp(senior);
  await expectText(page, '100%');
  await expectText(page, 'Completed today');
});

test('an invalid target or end date gets a message, and the form keeps its text', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser('senior'), 'goals/edit');
  await fillField(page, 'Target', 'abc');
  await pressButton(page, 'Save goal');
  await expectText(page, 'Enter a whole number from 1 to 100,000.');
  await expect(getField(page, 'Target')).toHaveValue('abc');
  await fillField(page, 'Target', '10');
  await fillField(page, 'End date (optional)', '2020-01-01');
  await pressButton(page, 'Save goal');
  await expectText(page, 'That date has passed.');
});

test('leaving a changed form asks first', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'goals/edit');
  await fillField(page, 'Target', '123');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stay');
  await expect(getField(page, 'Target')).toHaveValue('123');
});

test('a goal can be edited', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  await saveGoal(senior);
  const page = await openApp(senior, 'goals');
  await pressButton(page, 'Edit');
  await fillField(page, 'Target', '6 500');
  await pressButton(page, 'Save goal');
  await expectText(page, '6,500 steps a day');
});

test('swiping a goal deletes it after a confirmation', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  await saveGoal(senior);
  const page = await openApp(senior, 'goals');
  await getGroup(page, 'Steps').hover({ position: { x: 330, y: 12 } });
  await page.mouse.down();
  await page.mouse.move(60, (await getGroup(page, 'Steps').boundingBox()).y + 12, { steps: 12 });
  await page.mouse.up();
  await pressButton(getDialog(page), 'Delete');
  await expectText(page, 'No goals yet — add your first');
});

test('"I did it" counts towards a custom goal, and can be undone', async ({ openApp, server }) => {
  const senior = await server.createUser('senior');
  await saveGoal(senior, { type: 'custom', customLabel: 'Stretch', target: 2 });
  const page = await openApp(senior, 'goals');
  await pressButton(page, 'I did it');
  await expectText(page, '1 of 2 today');
  await expectNoText(page, 'Pending');
  await pressButton(page, 'Undo');
  await expectText(page, '0 of 2 today');
});

async function connectWearable(page, healthStoreMode) {
  await page.evaluate((mode) => localStorage.setItem('healthStore', mode), healthStoreMode);
  await pressButton(page, 'Connect');
}

test('connecting the wearable lists the synced days', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'wearable');
  await connectWearable(page, 'allowed');
  await expectText(page, 'Synced just now');
  await expect(getDayCards(page)).toHaveCount(29);
});

test('a denied permission shows the banner with a settings link, and no days', async ({
  openApp,
  server,
}) => {
  const senior = await server.createUser('senior');
  const page = await openApp(senior, 'wearable');
  await connectWearable(page, 'denied');
  await expectText(page, 'We can’t see any health data');
  await expectText(page, 'Open settings');
  await expect(getDayCards(page)).toHaveCount(0);
  expect((await senior.get(`/seniors/${senior.id}/activity`)).items).toEqual([]);
});

test('a partial permission names what is not allowed', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('senior'), 'wearable');
  await connectWearable(page, 'partial');
  await expectText(page, 'Keenwell may not read: Active minutes, Sleep, Resting pulse.');
});
