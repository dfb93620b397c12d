import type { List } from '@keenwell/domain/api/common';
import type { ListingMatch, ListingSearch } from '@keenwell/domain/api/matching';
import {
  calculateDistanceKm,
  getSearchBounds,
  type Position,
  roundPosition,
} from '@keenwell/domain/matching/distance';
import { sql } from 'kysely';
import type { UserTransaction } from '../../context';

const PAGE_SIZE = 30;

type SortKey = Pick<ListingMatch, 'id' | 'distanceKm'>;

function compareByDistance(first: SortKey, second: SortKey): number {
  return first.distanceKm - second.distanceKm || first.id.localeCompare(second.id);
}

export async function searchListings(
  tx: UserTransaction,
  search: ListingSearch,
): Promise<List<ListingMatch>> {
  const center = roundPosition(search);
  const { cursor } = search;
  const matches = (await listCandidates(tx, center, search))
    .map((candidate) => ({ id: candidate.id, distanceKm: calculateDistanceKm(center, candidate) }))
    .filter(
      (match) => match.distanceKm <= search.distanceKm && (!cursor || compareByDistance(match, cursor) > 0),
    )
    .sort(compareByDistance);

  const pageIds = matches.slice(0, PAGE_SIZE).map(({ id }) => id);
  const listings = await tx.db
    .selectFrom('listings')
    .selectAll()
    .select(sql<string>`app.get_caregiver_name(owner_id)`.as('ownerName'))
    .where(sql<boolean>`id = any (${pageIds}::uuid[])`)
    .execute();
  const items = listings
    .map(({ lat, lng, ...listing }) => ({
      ...listing,
      distanceKm: calculateDistanceKm(center, { lat, lng }),
    }))
    .sort(compareByDistance);
  const lastMatch = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1] : undefined;
  return { items, nextCursor: lastMatch && `${lastMatch.distanceKm}_${lastMatch.id}` };
}

/** Returns other users' open listings whose dates overlap the search and whose position is inside its bounding box. */
function listCandidates({ db, user }: UserTransaction, center: Position, search: ListingSearch) {
  const { latDegrees, lngDegrees } = getSearchBounds(center, search.distanceKm);
  const lngDifference = sql`abs(lng - ${center.lng})`;
  return (
    db
      .selectFrom('listings')
      .select(['id', 'lat', 'lng'])
      .where('status', '=', sql.lit('open'))
      .where('kind', '=', search.kind)
      .where('taskType', '=', search.taskType)
      .where('ownerId', '<>', user.id)
      .where('from', '<=', search.to)
      .where('to', '>=', search.from)
      .where('lat', '>=', center.lat - latDegrees)
      .where('lat', '<=', center.lat + latDegrees)
      // `least` handles a box that crosses the antimeridian.
      .where(sql`least(${lngDifference}, 360 - ${lngDifference})`, '<=', lngDegrees)
      .execute()
  );
}
