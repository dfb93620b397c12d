import {
  createModerator,
  getMediaFixturePath,
  reportPostAsNewUsers,
  savePost,
  TEN_KM_NORTH,
  TOWN_CENTER,
} from '@keenwell/backend/test/support/community-fixtures';
import {
  blockApi,
  expectNoText,
  expectText,
  fillField,
  getButton,
  getField,
  getGroup,
  pressAndConfirm,
  pressButton,
  selectRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';

const allowPosition = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

async function addFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add photos or videos'),
  ]);
  await chooser.setFiles(files);
}

test.beforeEach(({ server }) => server.query('delete from posts; delete from listings'));

test('the third report hides a post from the feed, until a moderator restores it', async ({
  openApp,
  server,
}) => {
  await reportPostAsNewUsers(server, await savePost(await server.createUser('informal')), 2);
  const page = await openApp(await server.createUser('informal'), 'community');
  await selectRadio(page, 'Experiences');
  await pressButton(page, /^Baking together/);
  await pressAndConfirm(page, 'Report post');
  await expectText(page, 'No posts yet');

  const moderatorPage = await openApp(await createModerator(server), 'moderation');
  await pressButton(moderatorPage, /^Baking together/);
  await pressAndConfirm(moderatorPage, 'Restore');
  await expectText(moderatorPage, 'Nothing to decide');
});

test('an informal caregiver has no option to write a guideline', async ({ openApp, server }) => {
  await expectText(await openApp(await createModerator(server), 'community'), 'Write a guideline');
  const page = await openApp(await server.createUser('informal'), 'community');
  await expectText(page, 'No posts yet');
  await expectNoText(page, 'Write a guideline');
});

test('an experience is published with a photo and a video that plays', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('informal'), 'community');
  await selectRadio(page, 'Experiences');
  await pressButton(page, 'Share an experience');
  await fillField(page, 'Title', 'At the lake');
  await fillField(page, 'Text', 'A calm afternoon.');
  await addFiles(page, ['mobile/assets/favicon.png', getMediaFixturePath('plain.webm')]);
  await expectText(page, 'plain.webm');
  await pressButton(page, 'Publish');
  await pressButton(page, /^At the lake/);
  await expect(page.getByRole('img', { name: /^Attachment 1/ })).toHaveJSProperty('naturalWidth', 96);
  await page.locator('video').evaluate((video) => video.play());
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('a fifth file is refused with its cause', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('informal'), 'community/write/experience');
  await addFiles(page, Array(5).fill('mobile/assets/favicon.png'));
  await expectText(page, 'A post can have 4 photos or videos at most.');
  await expect(getGroup(page, 'favicon.png')).toHaveCount(4);
});

test('a file that is no photo or video is refused with its cause', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('informal'), 'community/write/experience');
  await addFiles(page, ['package.json']);
  await expectText(page, 'This is not a photo or video');
});

test('offline, a comment keeps its text and Retry posts it', async ({ openApp, server }) => {
  const informal = await server.createUser('informal');
  const page = await openApp(informal, `community/posts/${(await savePost(informal)).id}`);
  await fillField(page, 'Your comment', 'Lovely idea');
  await blockApi(page);
  await pressButton(page, 'Add comment');
  await expectText(page, "You're offline");
  await expect(getField(page, 'Your comment')).toHaveValue('Lovely idea');
  await page.unrouteAll();
  await getButton(getGroup(page, 'Comments'), 'Retry').first().click();
  await expect(getField(page, 'Your comment')).toHaveValue('');
  await expectText(page, 'Lovely idea');
});

test('an offer 10 km away is found, and Contact opens a chat with live messages', async ({
  openApp,
  server,
}) => {
  const ownerPage = await openApp(
    await server.createUser('informal', { displayName: 'Rosa Bell' }),
    'match/new',
    allowPosition(TEN_KM_NORTH),
  );
  await selectRadio(ownerPage, 'Shopping');
  await pressButton(ownerPage, 'Publish');
  await expectText(ownerPage, 'Your people');

  const page = await openApp(await server.createUser('informal'), 'match', allowPosition(TOWN_CENTER));
  await selectRadio(page, 'Shopping');
  await pressButton(page, 'Search');
  await expectText(getGroup(page, 'Rosa Bell'), '10 km away');
  await pressButton(page, 'Contact');
  await fillField(page, 'Message', 'Are you free on Friday?');
  await pressButton(page, 'Send');
  await expectText(page, /^Sent ·/);

  await pressButton(ownerPage, /^1 new message/);
  await pressButton(ownerPage, /^Tom Clarke/);
  await fillField(ownerPage, 'Message', 'Yes, at ten.');
  await pressButton(ownerPage, 'Send');
  await expectText(page, 'Yes, at ten.');
  await pressButton(ownerPage, 'Mark agreed');
  await expectText(page, /^Agreed$/);

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await fillField(page, 'Message', 'See you then.');
  await pressButton(page, 'Send');
  await expectText(page, 'Not sent yet');
  await page.context().setOffline(false);
  await expectText(ownerPage, 'See you then.');
});

test('a refused location permission shows a banner', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser('informal'), 'match', { permissions: [] });
  await pressButton(page, 'Search');
  await expectText(page, 'Keenwell may not use your location');
});
