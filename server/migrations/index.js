import members from './0001-members.js';
import matching from './0002-matching.js';
import safety from './0003-safety.js';
import changeFeed from './0004-change-feed.js';
import swipeBatches from './0005-swipe-batches.js';
import sanctionList from './0006-sanction-list.js';
import cardProfiles from './0007-card-profiles.js';

/** SQL scripts by name, run in order. A released script is never edited. */
export const MIGRATIONS = {
  '0001-members': members,
  '0002-matching': matching,
  '0003-safety': safety,
  '0004-change-feed': changeFeed,
  '0005-swipe-batches': swipeBatches,
  '0006-sanction-list': sanctionList,
  '0007-card-profiles': cardProfiles,
};
