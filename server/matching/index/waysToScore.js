import { INTEREST_COUNT } from '@adult-dating-chat/rules/limits';
import { overlap, score } from '@adult-dating-chat/rules/matching/compatibility';

import { fewInterestsColumn } from './columns.js';
import { MOST_TALLIED } from './tally.js';

// The score needed is rounded down to a step, so that few lists of ways are ever worked out.
const STEPS = 256;

/** The most tags that someone with this tally can share with a viewer who has `mine`. */
const mostShared = (tallied, mine) => (tallied === MOST_TALLIED ? mine : tallied);

function listWays(needed, interestCount, lifestyleCount) {
  // Every interest of their own lowers the overlap. Their own lifestyle tags are taken as none.
  function mostInterests(sharedTally, alikeTally) {
    if (sharedTally < 0 || alikeTally < 0) return -1;
    const shared = mostShared(sharedTally, interestCount);
    const alike = mostShared(alikeTally, lifestyleCount);
    const lifestyle = overlap(alike, lifestyleCount, alike);
    for (let theirs = Math.max(shared, INTEREST_COUNT.max); theirs >= sharedTally; theirs--) {
      const interests = overlap(Math.min(shared, theirs), interestCount, theirs);
      if (score(interests, 0, lifestyle, 0) >= needed) return theirs;
    }
    return -1;
  }

  const mostAlike = Math.min(lifestyleCount, MOST_TALLIED);
  const byInterests = [];
  const byAllTags = [];
  for (let shared = 0; shared <= Math.min(interestCount, MOST_TALLIED); shared++) {
    const atBest = mostInterests(shared, mostAlike);
    if (atBest > mostInterests(shared - 1, mostAlike)) {
      byInterests.push(shared, 0, fewInterestsColumn(atBest));
    }
    for (let alike = 0; alike <= mostAlike; alike++) {
      const most = mostInterests(shared, alike);
      const covered = Math.max(mostInterests(shared - 1, alike), mostInterests(shared, alike - 1));
      if (most > covered) byAllTags.push(shared, alike, fewInterestsColumn(most));
    }
  }
  return { byInterests: Uint8Array.from(byInterests), byAllTags: Uint8Array.from(byAllTags) };
}

/** By the viewer's number of interests, then of lifestyle tags, then by step. */
const knownWays = [];

/**
 * For a viewer with this many tags, returns `(needed)`, which lists the least demanding ways for
 * tags alone to score that. Each way is three numbers: shared interests, shared lifestyle tags and a
 * column of few interests. The ways `byInterests` take the lifestyle to be a perfect fit.
 */
export function waysToScore(interestCount, lifestyleCount) {
  knownWays[interestCount] ??= [];
  knownWays[interestCount][lifestyleCount] ??= new Array(STEPS + 1).fill(null);
  const byStep = knownWays[interestCount][lifestyleCount];
  return (needed) => {
    const step = Math.floor(Math.min(1, Math.max(0, needed)) * STEPS);
    byStep[step] ??= listWays(step / STEPS, interestCount, lifestyleCount);
    return byStep[step];
  };
}
