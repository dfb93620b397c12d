import {
  createAssignedSenior,
  DECLINING_STEPS,
  saveGoal,
  sendReport,
  uploadSteps,
} from '@keenwell/backend/test/support/fixtures';
import { PASSWORD } from '@keenwell/backend/test/support/users';
import { addDays } from '@keenwell/domain/calendar';
import {
  blockApi,
  expectNoText,
  expectText,
  fillField,
  getButton,
  getDialog,
  getField,
  getGroup,
  pressAndConfirm,
  pressButton,
  selectRadio,
  signIn,
  toggleCheckbox,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getEditor = (page) => getField(page, 'Summary');

async function openEmptyEditor(server, openApp, contextOptions = {}) {
  const { senior, formal } = await createAssignedSenior(server);
  const page = await openApp(formal, `seniors/${senior.id}/report`, contextOptions);
  await getEditor(page).click();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  const getSavedDraft = async () => formal.get(`/reports/${(await formal.get('/reports')).items[0].id}`);
  return { page, senior, getSavedDraft };
}

test('the next draft says how often an accepted activity was met', async ({ openApp, server }) => {
  const { senior, formal } = await createAssignedSenior(server);
  await uploadSteps(senior, DECLINING_STEPS);
  await saveGoal(senior, { target: 6000 });
  const nursePage = await openApp(formal);
  for (const name of [/^Edith Clarke/, 'Write report', 'Preview', 'Send to Edith Clarke', 'Done'])
    await pressButton(nursePage, name);
  await expectText(nursePage, 'Not added yet');

  const seniorPage = await openApp(senior);
  await pressButton(seniorPage, 'Read it');
  await pressButton(getGroup(seniorPage, 'Back on your feet'), 'Add as goal');
  await pressButton(seniorPage, 'Accept');
  await pressButton(seniorPage, 'Use the new one');
  await pressButton(seniorPage, 'Mark as read');
  await expect(getGroup(nursePage, 'Reports')).toContainText(/Too early to say.*Read/);

  server.advanceClock({ days: 3 });
  await uploadSteps(senior, [2500, 1000, 2500]);
  const laterPage = await openApp(formal, `seniors/${senior.id}/report`);
  await expectText(laterPage, 'Met on 2 of 3 days');
  await expect(getEditor(laterPage)).toContainText('reached your goal on 2 of 3 days');
});

test('ticking a flag does not move the caret', async ({ openApp, server }) => {
  const { page } = await openEmptyEditor(server, openApp);
  await page.keyboard.type('Walk');
  await pressButton(page, 'Show all 17 flags');
  await toggleCheckbox(page, 'Hearing');
  await getEditor(page).focus();
  await page.keyboard.type(' daily');
  await expect(getEditor(page)).toHaveText('Walk daily');
});

test('the toolbar makes bold text and lists', async ({ openApp, server }) => {
  const { page, getSavedDraft } = await openEmptyEditor(server, openApp);
  await pressButton(page, 'Bulleted list');
  await pressButton(page, 'Bold');
  await page.keyboard.type('Walk');
  await expectText(page, 'Draft saved');
  expect((await getSavedDraft()).summaryBlocks).toMatchObject([
    { marker: '•', spans: [{ text: 'Walk', bold: true }] },
  ]);
});

test('a paste from a word processor keeps its emphasis and nothing else', async ({ openApp, server }) => {
  // The WebView on a phone has no content security policy that would block the pasted handler.
  const { page, getSavedDraft } = await openEmptyEditor(server, openApp, { bypassCSP: true });
  await getEditor(page).evaluate((editor) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<b style="font-weight:normal"><h1><span style="color:red">Well </span><span style="font-weight:700">done</span></h1><img src="x" onerror="throw 1"></b>',
    );
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  });
  await expectText(page, 'Draft saved');
  expect((await getSavedDraft()).summaryBlocks).toMatchObject([
    {
      spans: [
        { text: expect.stringMatching(/^Well\s$/), bold: false },
        { text: 'done', bold: true },
      ],
    },
  ]);
});

test('a draft survives a lost network, a reload and an expired token', async ({ openApp, server }) => {
  const { page, getSavedDraft } = await openEmptyEditor(server, openApp);
  await blockApi(page);
  await page.keyboard.type('Typed on the train');
  await expectText(page, 'Saved on this device');
  await page.reload();
  await expect(getEditor(page)).toHaveText('Typed on the train');

  server.advanceClock({ minutes: 20 });
  await page.unrouteAll();
  await page.reload();
  await expectText(page, 'Draft saved');
  expect((await getSavedDraft()).summary).toContain('Typed on the train');
});

test('invalid input gets a message beside its field, and the draft stays', async ({ openApp, server }) => {
  const { page } = await openEmptyEditor(server, openApp);
  const activity = getGroup(page, 'Ring or visit someone');
  await fillField(activity, 'Number of times', '0');
  await pressButton(page, 'Preview');
  await expectText(activity, 'Enter a whole number from 1 to 100,000.');
  await fillField(activity, 'Number of times', '2');
  await fillField(page, 'Last day', '2020-01-01');
  await pressButton(page, 'Preview');
  await expectText(page, 'The period cannot end before it starts.');
  await expectText(page, 'Write a summary before you send the report.');
  await expect(getField(activity, 'Number of times')).toHaveValue('2');
});

test('"Prepare again" writes the summary for a changed period', async ({ openApp, server }) => {
  const { page, senior } = await openEmptyEditor(server, openApp);
  await fillField(page, 'First day', addDays(senior.today, -20));
  await pressAndConfirm(page, 'Prepare again');
  await expect(getEditor(page)).toContainText('I have no step counts for this period');
});

test('activities can be added, edited, reordered and removed', async ({ openApp, server }) => {
  const { page, getSavedDraft } = await openEmptyEditor(server, openApp);
  for (const title of ['Ring or visit someone', 'Balance practice'])
    await pressButton(getGroup(page, title), 'Remove');
  await pressButton(page, 'Add from the catalogue');
  await fillField(page, 'Search by name or risk', 'ALCOHOL');
  await pressButton(getDialog(page), /^Alcohol-free days/);
  await pressButton(page, 'Add your own');
  const ownActivity = getGroup(page, 'Your own activity');
  await fillField(ownActivity, 'Activity', 'Feed the hens');
  await selectRadio(ownActivity, 'Daily');
  await pressButton(ownActivity, 'Move up');
  await expectText(page, 'Draft saved');
  expect((await getSavedDraft()).recommendations).toMatchObject([
    { title: 'Feed the hens', frequency: '3 times a day' },
    { title: 'Alcohol-free days' },
  ]);
});

test('a double tap on Send sends one report, and the next senior who is due is offered', async ({
  openApp,
  server,
}) => {
  const { senior, formal } = await createAssignedSenior(server);
  await (await server.createUser('senior', { displayName: 'Walter Okoye' })).assignCaregiver(formal);
  server.advanceClock({ days: 31 });
  await server.runScheduledEvaluation();
  const page = await openApp(formal, 'reports');
  await pressButton(page, /^Edith Clarke/);
  await pressButton(page, 'Preview');
  await getButton(page, 'Send to Edith Clarke').evaluate((button) => [button.click(), button.click()]);
  await pressButton(page, 'Next: Walter Okoye');
  await expect(getEditor(page)).toContainText('Dear Walter Okoye');
  expect((await senior.get('/reports')).items).toHaveLength(1);
});

test('the senior sees the reason of a withdrawal in place of the open report', async ({
  openApp,
  server,
}) => {
  const { senior, formal } = await createAssignedSenior(server);
  const path = `reports/${(await sendReport(formal, senior)).id}`;
  const seniorPage = await openApp(senior, path);
  await expectText(seniorPage, 'most days');
  const nursePage = await openApp(formal, path);
  await pressButton(nursePage, 'Withdraw');
  await fillField(nursePage, 'Reason', 'Sent too early');
  await pressButton(getDialog(nursePage), 'Withdraw');
  await expectText(seniorPage, 'Sent too early');
  await expectNoText(seniorPage, 'most days');
});

test("a report's link opens it after signing in, and its PDF downloads", async ({ openApp, server }) => {
  const { senior, formal } = await createAssignedSenior(server);
  const page = await openApp(undefined, `reports/${(await sendReport(formal, senior)).id}`);
  await signIn(page, senior.email, PASSWORD);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download PDF')]);
  expect(download.suggestedFilename()).toBe(`keenwell-report-${senior.today}.pdf`);
});
