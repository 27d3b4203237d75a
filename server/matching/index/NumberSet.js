export const NUMBER_BYTES = 4;

/** Reads member numbers that PostgreSQL sent as consecutive big-endian integers. A list may be null. */
export function unpackNumbers(...lists) {
  const bytes = Buffer.concat(lists.filter(Boolean));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const numbers = new Int32Array(bytes.byteLength / NUMBER_BYTES);
  for (let place = 0; place < numbers.length; place++) {
    numbers[place] = view.getInt32(place * NUMBER_BYTES);
  }
  return numbers;
}

/** A bit for each member number below `capacity`. Higher numbers are ignored. */
export class NumberSet {
  constructor(capacity) {
    this.bits = new Int32Array((capacity >> 5) + 1);
  }

  addAll(numbers) {
    const { bits } = this;
    for (let place = 0; place < numbers.length; place++) {
      bits[numbers[place] >> 5] |= 1 << numbers[place];
    }
    return this;
  }

  bitOf(number) {
    return (this.bits[number >> 5] >> number) & 1;
  }

  has(number) {
    return this.bitOf(number) === 1;
  }
}
