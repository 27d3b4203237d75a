/** A drag of this share of the card's width is a decision. */
export const DECIDING_SHARE = 0.28;
const FLICK_SPEED = 700;
const SHORTEST_FLICK = 40;

/** What letting go at `x` points from rest, moving at `speed`, means: like, pass or null. */
export function decisionOf(x, speed, width) {
  'worklet';
  const outwardSpeed = speed * Math.sign(x);
  const farEnough = Math.abs(x) >= width * DECIDING_SHARE && outwardSpeed > -FLICK_SPEED;
  const flicked = Math.abs(x) >= SHORTEST_FLICK && outwardSpeed >= FLICK_SPEED;
  if (!farEnough && !flicked) return null;
  return x > 0 ? 'like' : 'pass';
}
