import { decisionOf } from './swipeGesture';

test.each([
  ['a long drag to the right', 150, 0, 'like'],
  ['a long drag to the left', -150, 0, 'pass'],
  ['a short flick', 60, 1200, 'like'],
  ['a short, slow drag', 60, 200, null],
  ['a twitch', 20, 2000, null],
  ['a long drag thrown back', 150, -1200, null],
])('%s', (name, x, speed, decision) => {
  expect(decisionOf(x, speed, 360)).toBe(decision);
});
