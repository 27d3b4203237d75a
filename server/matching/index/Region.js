import {
  arcKm,
  cosDegrees,
  GRID_STEPS_PER_DEGREE as STEPS,
} from '@adult-dating-chat/rules/matching/distance';

const POLE = 90 * STEPS;
const TURN = 360 * STEPS;
const ROUNDING_SLACK_KM = 1e-6;

const gapTo = (value, low, high) => Math.max(0, low - value, value - high);

/** A box of grid points, edges included. It holds either buckets of members or its two halves. */
export class Region {
  /** By the place of their group. */
  buckets = [];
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

  /** Cuts the longer side in two, and gives up the buckets. */
  split() {
    const { south, north, west, east } = this;
    const [midLat, midLng] = [(south + north) >> 1, (west + east) >> 1];
    this.buckets = null;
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

  /** `{buckets, nearestKm}` for each region that may hold someone within `km`, nearest first. */
  regionsWithin(centre, km) {
    const found = [];
    this.#gather(centre, cosDegrees(centre.latSteps / STEPS), km, found);
    return found.sort((a, b) => a.nearestKm - b.nearestKm);
  }

  #gather(centre, cosine, km, found) {
    const { halves, buckets } = this;
    const nearestKm = this.#nearestKm(centre, cosine);
    if (nearestKm > km) return;
    if (halves) for (const half of halves) half.#gather(centre, cosine, km, found);
    else found.push({ buckets, nearestKm });
  }

  /** No point of the box is nearer to the centre than this. */
  #nearestKm({ latSteps, lngSteps }, cosine) {
    const { south, north, west, east } = this;
    const latGap = gapTo(latSteps, south, north);
    const lngGap = Math.min(
      gapTo(lngSteps, west, east),
      gapTo(lngSteps - TURN, west, east),
      gapTo(lngSteps + TURN, west, east)
    );
    const km = arcKm(latGap / STEPS, lngGap / STEPS, cosine * this.leastCosine);
    return Math.max(0, km - ROUNDING_SLACK_KM);
  }
}
