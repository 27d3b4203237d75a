import { DAY, MINUTE } from '../time.js';

export const BOOST_FACTOR = 1.5;
export const BOOST_LENGTH = 30 * MINUTE;
const BOOST_INTERVAL = 7 * DAY;

export const boostFactor = (boostUntil, now) => (boostUntil > now ? BOOST_FACTOR : 1);

/** When the member may boost again, or null if they may now. */
export function nextBoostAt(boostUntil, now) {
  const due = boostUntil ? Number(boostUntil) - BOOST_LENGTH + BOOST_INTERVAL : 0;
  return due > now ? due : null;
}
