import { randomInt } from 'node:crypto';

/** A whole number from `min` to `max`, both included. */
export const between = (min, max) => randomInt(min, max + 1);

export const oneOf = (items) => items[randomInt(items.length)];

export function someOf(items, count) {
  const rest = [...items];
  const length = Math.min(count, rest.length);
  return Array.from({ length }, () => rest.splice(randomInt(rest.length), 1)[0]);
}
