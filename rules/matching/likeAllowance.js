import { DAY } from '../time.js';

export const FREE_LIKES = 50;
export const LIKE_WINDOW = DAY;

/** Likes saved after this moment still count. */
export const likeWindowStart = (now) => now - LIKE_WINDOW;

/**
 * `count` and `oldestAt` describe the newest FREE_LIKES likes in the window, so that a former VIP
 * who sent more is told when a like really returns.
 */
export function likeAllowance({ vip, count, oldestAt }) {
  if (vip) return { likesLeft: null, likesResetAt: null };
  return {
    likesLeft: Math.max(0, FREE_LIKES - count),
    likesResetAt: count > 0 ? new Date(Number(oldestAt) + LIKE_WINDOW).toISOString() : null,
  };
}
