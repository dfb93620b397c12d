import { beforeEach, expect, test } from 'vitest';
import { buildListing, buildSearchPath, saveListing } from './support/community-fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();
const owner = await server.createUser('informal', { displayName: 'Rosa Bell' });
const searcher = await server.createUser('informal');
const searchListings = async (overrides = {}) =>
  (await searcher.get(buildSearchPath(searcher, overrides))).items;

beforeEach(() => server.query('delete from listings'));

test('a search returns offers within the distance, nearest first', async () => {
  for (const lat of [51.59, 51.52, 51.8]) await saveListing(owner, { lat });
  expect(await searchListings()).toMatchObject([
    { distanceKm: 2, ownerName: 'Rosa Bell' },
    { distanceKm: 10 },
  ]);
});

test('coordinates are stored rounded', async () => {
  expect(await saveListing(owner, { lat: 51.50735, lng: -0.12776 })).toMatchObject({
    lat: 51.51,
    lng: -0.12,
  });
});

test('coordinates are in neither search results nor threads', async () => {
  await searcher.post(`/listings/${(await saveListing(owner)).id}/contact`);
  expect(JSON.stringify([await searchListings(), await searcher.get('/threads')])).not.toMatch(/"(lat|lng)"/);
});

test.each([
  [{ taskType: 'transport' }, 0],
  [{ kind: 'request' }, 0],
  [{ status: 'agreed' }, 0],
  [{ from: '2027-03-11' }, 0],
  [{ from: '2027-03-01', to: '2027-03-10' }, 1],
])('a listing with %j gives %i results', async (overrides, expectedCount) => {
  await saveListing(owner, overrides);
  expect(await searchListings()).toHaveLength(expectedCount);
});

test('a search crosses the antimeridian', async () => {
  await saveListing(owner, { lat: -16.8, lng: 179.98 });
  expect(await searchListings({ lat: -16.8, lng: -179.98 })).toMatchObject([{ distanceKm: 4 }]);
});

test('results at one distance are paged without duplicates', async () => {
  for (let index = 0; index < 35; index++) await saveListing(owner);
  const firstPage = await searcher.get(buildSearchPath(searcher));
  const ids = [...firstPage.items, ...(await searchListings({ cursor: firstPage.nextCursor }))].map(
    ({ id }) => id,
  );
  expect([ids.length, new Set(ids).size]).toEqual([35, 35]);
});

test.each([
  [{ distanceKm: 51 }, 'Enter a distance from 1 to 50 km.'],
  [{ from: '2027-04-01' }, 'The last day cannot be before the first.'],
])('a search with %j is rejected', async (overrides, message) => {
  await expect(searchListings(overrides)).rejects.toThrow(message);
});

test('a replayed creation does not reopen a listing', async () => {
  const { id } = await saveListing(owner);
  await owner.put(`/listings/${id}/status`, { status: 'done' });
  expect((await owner.put(`/listings/${id}`, buildListing(owner))).status).toBe('done');
});

test('contacting an owner twice opens one thread', async () => {
  const path = `/listings/${(await saveListing(owner)).id}/contact`;
  const [first, second] = await Promise.all([searcher.post(path), searcher.post(path)]);
  expect(first).toEqual(second);
});
