import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { addDays } from '@keenwell/domain/calendar';
import { setModerator } from '../../app/services/accounts/administration';

export const TOWN_CENTER = { lat: 51.5, lng: -0.12 };
export const TEN_KM_NORTH = { lat: 51.59, lng: -0.12 };

export async function createModerator(server) {
  const moderator = await server.createUser('formal', { displayName: 'Maya Okafor' });
  await setModerator(server.context, moderator.email, true);
  return moderator;
}

export function savePost(author, overrides = {}) {
  return author.put(`/posts/${randomUUID()}`, {
    kind: 'experience',
    title: 'Baking together',
    body: 'It was a good day.',
    mediaUrls: [],
    ...overrides,
  });
}

/** Reports the post as `count` new users, and returns them. */
export async function reportPostAsNewUsers(server, post, count) {
  const reporters = await Promise.all(Array.from({ length: count }, () => server.createUser('informal')));
  await Promise.all(reporters.map((reporter) => reporter.post(`/posts/${post.id}/report`)));
  return reporters;
}

export function getMediaFixturePath(fileName) {
  return fileURLToPath(new URL(`../media/${fileName}`, import.meta.url));
}

/** `body` is a buffer or an async iterable. An iterable is sent without a declared size. */
export async function uploadMedia(user, body) {
  const headers = { authorization: `Bearer ${await user.getAccessToken()}`, 'content-type': 'image/jpeg' };
  const response = await fetch(`${user.server.url}/media/${randomUUID()}`, {
    method: 'PUT',
    headers,
    body,
    duplex: 'half',
  });
  return { status: response.status, ...(await response.json()) };
}

export function buildListing(owner, overrides = {}) {
  return {
    kind: 'offer',
    taskType: 'shopping',
    from: owner.today,
    to: addDays(owner.today, 7),
    ...TEN_KM_NORTH,
    note: 'I have a car.',
    ...overrides,
  };
}

export function saveListing(owner, overrides = {}) {
  return owner.put(`/listings/${randomUUID()}`, buildListing(owner, overrides));
}

export function buildSearchPath(user, overrides = {}) {
  return `/listings?${new URLSearchParams({ taskType: 'shopping', from: user.today, to: user.today, ...TOWN_CENTER, distanceKm: 20, ...overrides })}`;
}
