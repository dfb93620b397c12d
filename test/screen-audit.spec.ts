import { randomUUID } from 'node:crypto';
import { ApiClient } from '@keenwell/backend/test/support/client';
import { DEMO_LOGINS, DEMO_PASSWORD } from '@keenwell/dev-server/demo/accounts';
import { expectText } from './support/actions';
import { expect, test as journeyTest } from './support/fixtures';
import { listViolations } from './support/layout-audit';
import { SCREENS } from './support/screens';

/** Set this variable to also save a screenshot of every screen in every layout. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LAYOUTS = [
  { name: 'phone', textSize: 'normal', viewports: PHONE_VIEWPORTS },
  { name: 'phone', textSize: 'largest', viewports: PHONE_VIEWPORTS },
  { name: 'wide', textSize: 'normal', viewports: [{ width: 1280, height: 900 }] },
];
const CAREGIVERS = ['newFormal', 'formal', 'moderator', 'informal'];

const test = journeyTest.extend({
  demoIds: [
    async ({ server }, provide) => {
      await server.seedDemoData();
      const [ids] = await server.query(`
        with senior as (select user_id as id from credentials where email = '${DEMO_LOGINS.senior}')
        select (table senior) as "seniorId",
          (select id from users where display_name like 'Winifred%') as "longNameSeniorId",
          (select senior_id from pauses) as "pausedSeniorId",
          (select senior_id from alert_handlings where outcome = 'visit_booked') as "handledSeniorId",
          (select id from reports where senior_id = (table senior) order by sent_at desc limit 1) as "reportId",
          (select id from test_sessions where senior_id = (table senior) and test_type = 'recall' limit 1) as "sessionId",
          (select id from posts where kind = 'tutorial') as "tutorialId",
          (select id from posts where kind = 'experience') as "experienceId",
          (select id from threads) as "threadId",
          (select code from invite_codes join threads on contact_id = user_id) as "inviteCode"`);
      await provide(ids);
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

async function getUser(server, userName) {
  const startSession = async (path, body) =>
    new ApiClient(server, await server.anonymous.post(path, { password: DEMO_PASSWORD, ...body }));
  switch (userName) {
    case 'signedOut':
      return undefined;
    case 'seniorWithoutProfile':
      return startSession('/auth/register', { email: `${randomUUID()}@example.com`, role: 'senior' });
    case 'newSenior':
      return server.createUser('senior', { displayName: 'Wilhelmina Featherstone-Hayes' });
    case 'newFormal':
      return server.createUser('formal');
    default:
      return startSession('/auth/login', { email: DEMO_LOGINS[userName] });
  }
}

/** Waits until the data has loaded and the layout has been measured. */
async function waitForStableLayout(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => setTimeout(resolve, 60));
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
  });
}

/** Enlarges the viewport first, so that the screenshot includes the scrolled content. */
async function saveScreenshot(page, viewport, fileName) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[
        ...(document.querySelector('[role="dialog"]') ?? document).querySelectorAll(
          'div:not([aria-hidden="true"] *)',
        ),
      ].map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({ ...viewport, height: Math.min(5000, viewport.height + hiddenHeight) });
  await waitForStableLayout(page);
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}.png` });
}

for (const [userName, screens] of Object.entries(SCREENS)) {
  for (const { name: layoutName, textSize, viewports } of LAYOUTS) {
    if (layoutName === 'wide' && !CAREGIVERS.includes(userName)) continue;

    test(`the screens of ${userName} pass the audit: ${layoutName}, ${textSize} text`, async ({
      openApp,
      server,
      demoIds,
    }) => {
      test.slow();
      const page = await openApp(await getUser(server, userName), '../health', {
        permissions: ['geolocation'],
        geolocation: { latitude: 51.55, longitude: -0.1 },
      });
      await page.evaluate((size) => localStorage.setItem('textSize', JSON.stringify(size)), textSize);

      for (const [screenName, path, readyText, runStep] of screens) {
        await page.setViewportSize(viewports[0]);
        await page.goto(path.replace(/\{(\w+)\}/g, (_match, key) => demoIds[key]));
        await page.getByRole('heading').first().waitFor();
        await runStep?.(page, demoIds);
        await expectText(page, readyText);
        await page.mouse.move(0, 0);
        for (const viewport of viewports) {
          const caseName = `${userName}-${screenName}-${viewport.width}-${textSize}`;
          await page.setViewportSize(viewport);
          await waitForStableLayout(page);
          // The elements do not depend on the text size or the phone, so axe runs once per screen and layout.
          expect
            .soft(
              await listViolations(page, { withAxe: textSize === 'normal' && viewport === viewports.at(-1) }),
              caseName,
            )
            .toEqual([]);
          if (SCREENSHOT_DIRECTORY) await saveScreenshot(page, viewport, caseName);
        }
      }
    });
  }
}
