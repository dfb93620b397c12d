import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { deleteUnattachedMedia } from '../app/services/media/cleanup';
import { createModerator, getMediaFixturePath, savePost, uploadMedia } from './support/community-fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const author = await server.createUser('informal');
const readFixture = (fileName) => readFile(getMediaFixturePath(fileName));
const downloadBytes = async ({ url }) => Buffer.from(await (await fetch(url)).arrayBuffer());
const getStatus = async ({ url }) => (await fetch(url)).status;
const listStoredFiles = () => readdir(server.context.settings.MEDIA_DIR);

const photo = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'navy' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

test('a photo is served upright and without EXIF', async () => {
  const { exif, width, height } = await sharp(
    await downloadBytes(await uploadMedia(author, photo)),
  ).metadata();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect({ exif, width, height }).toEqual({ exif: undefined, width: 20, height: 40 });
});

test('HEIC bytes that are declared as JPEG are served as a real JPEG', async () => {
  const media = await uploadMedia(author, await readFixture('photo.heic'));
  expect(await sharp(await downloadBytes(media)).metadata()).toMatchObject({ format: 'jpeg', width: 96 });
});

test.each(['with-position.mp4', 'with-position.mov'])(
  '%s is served without its position',
  async (fileName) => {
    const video = await readFixture(fileName);
    const containsPosition = (bytes) => bytes.includes('+51.5074') || bytes.includes('loci');
    expect(containsPosition(video)).toBe(true);
    expect(containsPosition(await downloadBytes(await uploadMedia(author, video)))).toBe(false);
  },
);

test('a video whose position cannot be removed is rejected', async () => {
  expect(await uploadMedia(author, await readFixture('with-position.webm'))).toMatchObject({
    status: 400,
    code: 'position_in_media',
  });
});

test('a Range request gets 206 with Content-Range', async () => {
  const video = await readFixture('plain.webm');
  const response = await fetch((await uploadMedia(author, video)).url, { headers: { range: 'bytes=0-1' } });
  expect([response.status, response.headers.get('content-range')]).toEqual([
    206,
    `bytes 0-1/${video.length}`,
  ]);
});

describe('a rejected upload names its cause and leaves no file', () => {
  async function* streamMegabytes(count) {
    for (let index = 0; index < count; index++) yield Buffer.alloc(1024 * 1024);
  }

  test.each([
    ['60 MB without a declared size', () => streamMegabytes(60), 'too_large'],
    ['one byte over the limit', () => Buffer.alloc(50 * 1024 * 1024 + 1), 'too_large'],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'unsupported_media'],
    ['an empty body', () => Buffer.alloc(0), 'unsupported_media'],
    ['a truncated JPEG', () => photo.subarray(0, 100), 'unreadable_media'],
  ])('%s', async (_name, createBody, expectedCode) => {
    const filesBefore = await listStoredFiles();
    expect((await uploadMedia(author, createBody())).code).toBe(expectedCode);
    expect(await listStoredFiles()).toEqual(filesBefore);
  });
});

describe('a signed link', () => {
  test('expires within two hours', async () => {
    const media = await uploadMedia(author, photo);
    server.advanceClock({ hours: 2 });
    expect(await getStatus(media)).toBe(403);
  });

  test('is invalid with a changed scope', async () => {
    const { url } = await uploadMedia(author, photo);
    expect(await getStatus({ url: url.replace('visible', 'hidden') })).toBe(403);
  });

  test("stops working when its post is hidden, unlike a moderator's link", async () => {
    const media = await uploadMedia(author, photo);
    const post = await savePost(author, { mediaUrls: [media.url] });
    const moderatedPost = await (
      await createModerator(server)
    ).post(`/posts/${post.id}/moderate`, { hidden: true });
    expect([await getStatus(media), await getStatus(moderatedPost.media[0])]).toEqual([403, 200]);
  });
});

test('a fifth file is rejected', async () => {
  const { url } = await uploadMedia(author, photo);
  await expect(savePost(author, { mediaUrls: [url, url, url, url, url] })).rejects.toThrow(
    '4 photos or videos at most',
  );
});

test("another user's upload cannot be attached", async () => {
  const { url } = await uploadMedia(author, photo);
  await expect(savePost(await server.createUser('informal'), { mediaUrls: [url] })).rejects.toThrow(
    'mediaUrls.0',
  );
});

test('deleting an account deletes the media of experiences and keeps that of tutorials', async () => {
  const moderator = await createModerator(server);
  const [experienceMedia, tutorialMedia] = [
    await uploadMedia(moderator, photo),
    await uploadMedia(moderator, photo),
  ];
  await savePost(moderator, { mediaUrls: [experienceMedia.url] });
  await savePost(moderator, { kind: 'tutorial', mediaUrls: [tutorialMedia.url] });
  await moderator.delete('/account');
  expect([await getStatus(experienceMedia), await getStatus(tutorialMedia)]).toEqual([403, 200]);
});

test('after a day, only attached uploads remain on disk', async () => {
  await savePost(author, { mediaUrls: [(await uploadMedia(author, photo)).url] });
  await uploadMedia(author, photo);
  server.advanceClock({ hours: 25 });
  await deleteUnattachedMedia(server.context);
  await server.waitForJobs();
  const attachedMedia = await server.query('select file_name from media where post_id is not null');
  expect((await listStoredFiles()).toSorted()).toEqual(
    attachedMedia.map((media) => media.file_name).toSorted(),
  );
});
