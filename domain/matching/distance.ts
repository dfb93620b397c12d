const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
/** 0.01° of latitude is about 1.1 km. */
const GRID_CELLS_PER_DEGREE = 100;

export interface Position {
  lat: number;
  lng: number;
}

/** Rounds to a grid of about 1 km. Towards the poles, longitude cells span more degrees to keep that width. */
export function roundPosition(position: Position): Position {
  const lat = Math.round(position.lat * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  const lngCellSize = Math.min(GRID_CELLS_PER_DEGREE, Math.round(1 / Math.cos(lat * RADIANS_PER_DEGREE)));
  const lng =
    (Math.round((position.lng * GRID_CELLS_PER_DEGREE) / lngCellSize) * lngCellSize) / GRID_CELLS_PER_DEGREE;
  return { lat, lng: Math.max(-180, Math.min(180, lng)) };
}

/** Returns the haversine distance, rounded to whole kilometres. */
export function calculateDistanceKm(first: Position, second: Position): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor = Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine =
    getHaversine(second.lat - first.lat) + latitudeFactor * getHaversine(second.lng - first.lng);
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

/** Returns how many degrees a position within `distanceKm` of `center` can differ from it. */
export function getSearchBounds(center: Position, distanceKm: number) {
  // One extra kilometre covers distances that round down to `distanceKm`.
  const latDegrees = (distanceKm + 1) / KM_PER_DEGREE;
  const highestLatitude = Math.min(90, Math.abs(center.lat) + latDegrees);
  return {
    latDegrees,
    lngDegrees: Math.min(180, latDegrees / Math.cos(highestLatitude * RADIANS_PER_DEGREE)),
  };
}
