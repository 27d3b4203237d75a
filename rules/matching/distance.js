const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** Positions are kept on a grid of hundredths of a degree, about 1 km, and never finer. */
export const GRID_STEPS_PER_DEGREE = 100;

/** Halves round away from zero, on the decimal as written: 1.005 is 101 steps. */
export const gridSteps = (degrees) =>
  Math.sign(degrees) * Math.round(Number((Math.abs(degrees) * GRID_STEPS_PER_DEGREE).toFixed(8))) ||
  0;

export const roundCoordinate = (degrees) => gridSteps(degrees) / GRID_STEPS_PER_DEGREE;

export const KM_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS;

export const cosDegrees = (degrees) => Math.cos(degrees * RADIANS);

const haversine = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;

/** The haversine formula. It grows with each argument, so lower bounds give a lower bound. */
export function arcKm(latitudeGap, longitudeGap, cosineProduct) {
  const halfChordSquared = haversine(latitudeGap) + cosineProduct * haversine(longitudeGap);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, halfChordSquared)));
}

export const distanceKm = (from, to) =>
  arcKm(to.lat - from.lat, to.lng - from.lng, cosDegrees(from.lat) * cosDegrees(to.lat));

export const shownKm = (km) => Math.max(1, Math.round(km));
