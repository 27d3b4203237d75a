import { scoreBelow } from '@adult-dating-chat/rules/matching/compatibility';

import { ID_BYTES } from './MemberIndex.js';

function compareIds(these, thisStart, those, thatStart) {
  for (let byte = 0; byte < ID_BYTES; byte++) {
    const difference = these[thisStart + byte] - those[thatStart + byte];
    if (difference !== 0) return difference;
  }
  return 0;
}

/** The best `limit` members offered, by descending rank and then ascending id. */
export class Leaders {
  entries = [];
  /** A score under this cannot get in. */
  bar = 0;

  /** `after`, if given, is the `[rank, id]` that an earlier page ended on. */
  constructor({ ids }, limit, after) {
    this.ids = ids;
    this.limit = limit;
    this.after = after && { rank: after[0], id: Buffer.from(after[1].replaceAll('-', ''), 'hex') };
  }

  offer(number, rank) {
    if (this.after && this.#wasOnEarlierPage(number, rank)) return;
    const { entries, limit } = this;
    let place = entries.length;
    while (place > 0 && this.#beats(number, rank, entries[place - 1])) place--;
    if (place === limit) return;
    entries.splice(place, 0, { number, rank });
    if (entries.length > limit) entries.pop();
    if (entries.length === limit) this.bar = scoreBelow(entries[limit - 1].rank);
  }

  #beats(number, rank, other) {
    if (rank !== other.rank) return rank > other.rank;
    return compareIds(this.ids, number * ID_BYTES, this.ids, other.number * ID_BYTES) < 0;
  }

  #wasOnEarlierPage(number, rank) {
    if (rank !== this.after.rank) return rank > this.after.rank;
    return compareIds(this.ids, number * ID_BYTES, this.after.id, 0) <= 0;
  }
}
