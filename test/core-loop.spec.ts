import { ApiClient } from '@keenwell/backend/test/support/client';
import { DECLINING_STEPS, uploadSteps } from '@keenwell/backend/test/support/fixtures';
import { PASSWORD } from '@keenwell/backend/test/support/users';
import {
  expectText,
  fillField,
  getGroup,
  getText,
  pressButton,
  selectRadio,
  selectTab,
} from './support/actions';
import { expect, PRODUCTION_BUILD, test } from './support/fixtures';

test.use({ webBuild: PRODUCTION_BUILD });

async function registerAccount(page, role, email, name) {
  await selectRadio(page, 'Create account');
  await selectRadio(page, role);
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', name);
}

test('from registration to a suggested goal, in the production build', async ({ openApp, server }) => {
  const nursePage = await openApp();
  const seniorPage = await openApp();
  const email = 'edith@example.com';

  await test.step('both register, and the senior enters the code', async () => {
    await registerAccount(nursePage, /^Professional caregiver/, 'nora@example.com', 'Nora Quinn');
    await fillField(nursePage, 'Organisation', 'Riverside Home Care');
    await pressButton(nursePage, 'Continue');
    const code = await getText(nursePage, /^[A-Z0-9]{4} [A-Z0-9]{4}$/).innerText();

    await registerAccount(seniorPage, /^Senior/, ' Edith@Example.com', 'Edith Clarke');
    await fillField(seniorPage, 'Year of birth (optional)', '1945');
    await selectRadio(seniorPage, 'I have no concerns');
    await pressButton(seniorPage, 'Continue');
    await pressButton(seniorPage, /^Add a caregiver/);
    await pressButton(seniorPage, 'Enter a code');
    await fillField(seniorPage, 'The caregiver’s code', code.toLowerCase());
    await pressButton(seniorPage, 'Continue');
    await expectText(seniorPage, 'Nora Quinn will see everything');
    await pressButton(seniorPage, 'Yes, share');
    await expectText(seniorPage, 'Nora Quinn sees everything');
    await pressButton(seniorPage, 'Back');
  });

  await test.step('an upload shows a badge without a reload', async () => {
    await expectText(nursePage, 'No wearable yet');
    const phone = new ApiClient(
      server,
      await server.anonymous.post('/auth/login', { email, password: PASSWORD }),
    );
    await uploadSteps(Object.assign(phone, { today: server.getNow().slice(0, 10) }), DECLINING_STEPS);
    await expectText(nursePage, 'Low steps');
    await expectText(nursePage, '2,000 steps a day, usually 6,000.');
  });

  await test.step('four taps send a report with two recommendations', async () => {
    for (const name of [/^Edith Clarke/, 'Write report', 'Preview', 'Send to Edith Clarke'])
      await pressButton(nursePage, name);
    await expectText(nursePage, 'The report has been sent to Edith Clarke.');
  });

  await test.step('the senior is notified, and "Add as goal" creates a suggested goal', async () => {
    await expectText(seniorPage, 'You have a new report');
    await expectText(seniorPage, '1 new report');
    await pressButton(seniorPage, 'Read it');
    await expect(getText(seniorPage, 'Add as goal')).toHaveCount(2);
    await pressButton(getGroup(seniorPage, 'Back on your feet'), 'Add as goal');
    await expectText(seniorPage, 'Would you like to start this goal now?');
    await pressButton(seniorPage, 'Back');
    await selectTab(seniorPage, 'Goals');
    await expect(getGroup(seniorPage, 'Steps')).toContainText(/2,200 steps a day.*Suggested/);
  });
});
