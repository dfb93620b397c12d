import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setModerator } from '../app/services/accounts/administration';
import { createModerator, reportPostAsNewUsers, savePost } from './support/community-fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const author = await server.createUser('informal');
const reader = await server.createUser('formal');
const moderator = await createModerator(server);
const findInFeed = async (post) =>
  (await reader.get(`/posts?kind=${post.kind}`)).items.find(({ id }) => id === post.id);
const isInQueue = async (post) =>
  (await moderator.get('/moderation/posts')).items.some(({ id }) => id === post.id);

test.each(['guideline', 'tutorial'])('only a moderator can publish a %s', async (kind) => {
  await expect(savePost(author, { kind })).rejects.toThrow('403');
  await expect(savePost(reader, { kind })).rejects.toThrow('403');
  expect(await findInFeed(await savePost(moderator, { kind }))).toMatchObject({ authorName: 'Maya Okafor' });
});

test('a former moderator cannot edit their guideline', async () => {
  const formerModerator = await createModerator(server);
  const guideline = await savePost(formerModerator, { kind: 'guideline' });
  await setModerator(server.context, formerModerator.email, false);
  expect(
    (await formerModerator.request('PUT', `/posts/${guideline.id}`, { ...guideline, kind: 'experience' }))
      .status,
  ).toBe(403);
});

test('three distinct reporters hide a post and queue it for moderation', async () => {
  const post = await savePost(author);
  await reportPostAsNewUsers(server, post, 3);
  expect(await findInFeed(post)).toBeUndefined();
  expect(await isInQueue(post)).toBe(true);
});

test('one user reporting three times counts once', async () => {
  const post = await savePost(author);
  for (let attempt = 0; attempt < 3; attempt++) await reader.post(`/posts/${post.id}/report`);
  expect(await findInFeed(post)).toMatchObject({ reportCount: 1, reportedByMe: true });
});

test('the earlier reporters of a restored post no longer count', async () => {
  const post = await savePost(author);
  const reporters = await reportPostAsNewUsers(server, post, 3);
  await moderator.post(`/posts/${post.id}/moderate`, { hidden: false });
  for (const reporter of reporters) await reporter.post(`/posts/${post.id}/report`);
  expect(await findInFeed(post)).toMatchObject({ reportCount: 0 });
});

test('a post that a moderator hides is in neither the feed nor the queue', async () => {
  const post = await savePost(author);
  await moderator.post(`/posts/${post.id}/moderate`, { hidden: true });
  expect([await findInFeed(post), await isInQueue(post)]).toEqual([undefined, false]);
});

test('the author cannot edit a hidden post', async () => {
  const post = await savePost(author);
  await moderator.post(`/posts/${post.id}/moderate`, { hidden: true });
  expect((await author.request('PUT', `/posts/${post.id}`, post)).status).toBe(403);
});

test('the posts and comments of a deleted account are by "Former member"', async () => {
  const leaver = await server.createUser('informal');
  const post = await savePost(leaver);
  await leaver.put(`/comments/${randomUUID()}`, { postId: post.id, body: 'Thanks, all' });
  await leaver.delete('/account');
  expect(await findInFeed(post)).toMatchObject({
    authorId: null,
    authorName: 'Former member',
    commentCount: 1,
  });
  expect((await reader.get(`/posts/${post.id}/comments`)).items).toMatchObject([
    { authorName: 'Former member' },
  ]);
});

test('the feed is paged without gaps or duplicates', async () => {
  for (let index = 0; index < 25; index++) await savePost(author);
  const firstPage = await reader.get('/posts');
  const secondPage = await reader.get(`/posts?cursor=${firstPage.nextCursor}`);
  const visiblePosts = await server.query(
    'select id from posts where not hidden order by created_at desc, id desc',
  );
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => ({ id }))).toEqual(visiblePosts);
});
