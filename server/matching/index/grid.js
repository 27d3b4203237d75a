// The globe in cells a tenth of a degree wide. Positions are in grid steps, hundredths of a degree.
import {
  arcKm,
  cosDegrees,
  GRID_STEPS_PER_DEGREE as STEPS,
  KM_PER_DEGREE_OF_LATITUDE,
} from '@adult-dating-chat/rules/matching/distance';

const CELL = STEPS / 10;
const POLE = 90 * STEPS;
const HALF_TURN = 180 * STEPS;
const COLUMNS = (2 * HALF_TURN) / CELL;
const ROUNDING_SLACK_KM = 1e-6;

const rowOf = (latSteps) => Math.floor((latSteps + POLE) / CELL);
const columnOf = (lngSteps) => Math.floor((lngSteps + HALF_TURN) / CELL);
const cellAt = (row, column) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

export const cellOf = ({ latSteps, lngSteps }) => cellAt(rowOf(latSteps), columnOf(lngSteps));

/** Steps from a value to the cell that starts at `start`; 0 inside it. */
const gapTo = (value, start) => Math.max(0, start - value, value - (start + CELL - 1));

/** No point of the cell is nearer than this. */
export function nearestKmOfCell({ latSteps, lngSteps }, cell) {
  const south = Math.floor(cell / COLUMNS) * CELL - POLE;
  const west = (cell % COLUMNS) * CELL - HALF_TURN;
  const lngGap = Math.min(
    gapTo(lngSteps, west),
    gapTo(lngSteps - 2 * HALF_TURN, west),
    gapTo(lngSteps + 2 * HALF_TURN, west)
  );
  const mostPolar = Math.min(POLE, Math.max(Math.abs(south), Math.abs(south + CELL - 1)));
  const cosines = cosDegrees(latSteps / STEPS) * cosDegrees(mostPolar / STEPS);
  const km = arcKm(gapTo(latSteps, south) / STEPS, lngGap / STEPS, cosines);
  return Math.max(0, km - ROUNDING_SLACK_KM);
}

/** The columns that a circle touches. One that holds a pole touches them all. */
function columnsAround({ latSteps, lngSteps }, reach) {
  if (Math.abs(latSteps) + reach >= POLE) return [0, COLUMNS - 1];
  const sine = cosDegrees(90 - reach / STEPS) / cosDegrees(latSteps / STEPS);
  const width = Math.ceil((Math.asin(sine) / Math.PI) * HALF_TURN);
  return [columnOf(lngSteps - width), columnOf(lngSteps + width)];
}

/** Calls `visit` once for each cell that may hold a point within `km`. */
export function forEachCellAround(centre, km, visit) {
  const reach = Math.ceil((km / KM_PER_DEGREE_OF_LATITUDE) * STEPS) + 1;
  const [west, east] = columnsAround(centre, reach);
  const north = rowOf(Math.min(POLE, centre.latSteps + reach));
  for (let row = rowOf(Math.max(-POLE, centre.latSteps - reach)); row <= north; row++) {
    for (let column = west; column <= east; column++) visit(cellAt(row, column));
  }
}
