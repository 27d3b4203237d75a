import {
  arcKm,
  cosDegrees,
  GRID_STEPS_PER_DEGREE as STEPS,
} from '@adult-dating-chat/rules/matching/distance';

const POLE = 90 * STEPS;
const TURN = 360 * STEPS;
const ROUNDING_SLACK_KM = 1e-6;

const gapTo = (value, low, high) => Math.max(0, low - value, value - high);

/** A box of grid points, edges included. It holds either a bucket of members or its two halves. */
export class Region {
  bucket = null;
  halves = null;

  constructor(south = -POLE, north = POLE, west = -TURN / 2, east = TURN / 2) {
    this.south = south;
    this.north = north;
    this.west = west;
    this.east = east;
    this.leastCosine = cosDegrees(Math.max(-south, north) / STEPS);
  }

  get isPoint() {
    return this.south === this.north && this.west === this.east;
  }

  /** Cuts the longer side in two, and gives up the bucket. */
  split() {
    const { south, north, west, east } = this;
    const [midLat, midLng] = [(south + north) >> 1, (west + east) >> 1];
    this.bucket = null;
    this.halves =
      north - south > east - west
        ? [new Region(south, midLat, west, east), new Region(midLat + 1, north, west, east)]
        : [new Region(south, north, west, midLng), new Region(south, north, midLng + 1, east)];
  }

  smallestAround(point) {
    if (!this.halves) return this;
    const first = this.halves[0];
    const isInFirst = point.latSteps <= first.north && point.lngSteps <= first.east;
    return this.halves[isInFirst ? 0 : 1].smallestAround(point);
  }

  /** No point of the box is nearer to `centre` than this. */
  nearestKm({ latSteps, lngSteps }) {
    const { west, east } = this;
    const lngGap = Math.min(
      gapTo(lngSteps, west, east),
      gapTo(lngSteps - TURN, west, east),
      gapTo(lngSteps + TURN, west, east)
    );
    const cosines = cosDegrees(latSteps / STEPS) * this.leastCosine;
    const km = arcKm(gapTo(latSteps, this.south, this.north) / STEPS, lngGap / STEPS, cosines);
    return Math.max(0, km - ROUNDING_SLACK_KM);
  }

  /** Calls `visit(bucket, nearestKm)` for each bucket that may hold someone within `km`. */
  forEachBucket(centre, km, visit) {
    if (!this.bucket && !this.halves) return;
    const nearestKm = this.nearestKm(centre);
    if (nearestKm > km) return;
    if (this.bucket) visit(this.bucket, nearestKm);
    else for (const half of this.halves) half.forEachBucket(centre, km, visit);
  }
}
