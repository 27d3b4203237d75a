// Counts shared tags for a block of members at once, by adding bit columns as a circuit would.
import { NOBODY } from './columns.js';

const MOST_COLUMNS = 10;
/** A tally of this stands for any higher one too. */
export const MOST_TALLIED = 7;

/** Room for the tallies of `blocks` blocks. Everyone has a tally of at least none. */
export const talliesFor = (blocks) => new BigInt64Array(blocks << 3).fill(-1n);

/** The columns as `tally` takes them. */
export function talliedColumns(columns) {
  const padded = new Uint8Array(MOST_COLUMNS).fill(NOBODY);
  padded.set(columns);
  return padded;
}

/**
 * For each of the first `count` of `places`, leaves in `tallies[8 * place + n]` the rows of block
 * `first + place` that are set in `n` or more of the `wanted` columns. It is spelt out, with no
 * branch, so that the processor fetches all the columns at once.
 */
export function tally({ words, blocks }, wanted, first, places, count, tallies) {
  const start0 = wanted[0] * blocks + first;
  const start1 = wanted[1] * blocks + first;
  const start2 = wanted[2] * blocks + first;
  const start3 = wanted[3] * blocks + first;
  const start4 = wanted[4] * blocks + first;
  const start5 = wanted[5] * blocks + first;
  const start6 = wanted[6] * blocks + first;
  const start7 = wanted[7] * blocks + first;
  const start8 = wanted[8] * blocks + first;
  const start9 = wanted[9] * blocks + first;
  for (let nth = 0; nth < count; nth++) {
    const place = places[nth];
    const a = words[start0 + place];
    const b = words[start1 + place];
    const c = words[start2 + place];
    const d = words[start3 + place];
    const e = words[start4 + place];
    const f = words[start5 + place];
    const g = words[start6 + place];
    const h = words[start7 + place];
    const i = words[start8 + place];
    const j = words[start9 + place];

    const oddToC = a ^ b ^ c;
    const oddToE = d ^ e ^ oddToC;
    const oddToG = f ^ g ^ oddToE;
    const oddToI = h ^ i ^ oddToG;
    const twoAtC = (a & b) | ((a ^ b) & c);
    const twoAtE = (d & e) | ((d ^ e) & oddToC);
    const twoAtG = (f & g) | ((f ^ g) & oddToE);
    const twoAtI = (h & i) | ((h ^ i) & oddToG);
    const twoAtJ = j & oddToI;
    const twosToG = twoAtC ^ twoAtE ^ twoAtG;
    const fourAtG = (twoAtC & twoAtE) | ((twoAtC ^ twoAtE) & twoAtG);
    const fourAtJ = (twoAtI & twoAtJ) | ((twoAtI ^ twoAtJ) & twosToG);

    const ones = j ^ oddToI;
    const twos = twoAtI ^ twoAtJ ^ twosToG;
    const fourOrMore = fourAtG | fourAtJ;
    const eightOrMore = fourAtG & fourAtJ;
    const at = place << 3;
    tallies[at + 1] = fourOrMore | twos | ones;
    tallies[at + 2] = fourOrMore | twos;
    tallies[at + 3] = fourOrMore | (twos & ones);
    tallies[at + 4] = fourOrMore;
    tallies[at + 5] = eightOrMore | (fourOrMore & (twos | ones));
    tallies[at + 6] = eightOrMore | (fourOrMore & twos);
    tallies[at + 7] = eightOrMore | (fourOrMore & twos & ones);
  }
}
