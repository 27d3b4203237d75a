import { distanceKm } from '@adult-dating-chat/rules/matching/distance';
import {
  fitsPreferences,
  isWithinReach,
  seekerOf,
} from '@adult-dating-chat/rules/matching/eligibility';
import { traitsOf } from '@adult-dating-chat/rules/matching/traits';
import { isAvailable } from '@adult-dating-chat/rules/standing';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';

import { samplePhotos } from './samplePhotos.js';
import { kindredSampleFor, sampleFor } from './sampleProfile.js';
import * as queries from './sampleQueries.js';
import { dealDeck } from '../matching/discover.js';
import { viewerById } from '../matching/viewer.js';
import { discardMedia } from '../media/mediaOperations.js';
import { findMember, lockMembers } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';

const FEWEST_SAMPLES = 20;
const FULL_SUPPLY = 30;
const FIRST_CARDS = 10;
// Which of the deck's samples like a newcomer, counted from the top.
const ADMIRER_PLACES = [2, 6, 11, 15, 19];

const oneAtATime = new Mutex();

async function addSamples({ db, files, clock, settings }, viewer, profiles) {
  const createdAt = new Date(clock.now());
  const photos = [];
  async function prepare(profile) {
    const id = randomUUID();
    for (const [position, image] of (
      await samplePhotos(profile.gender, settings.dataDir)
    ).entries()) {
      const storageKey = randomUUID();
      await files.put(storageKey, image);
      photos.push({ userId: id, storageKey, position, moderation: 'ok', createdAt });
    }
    const addressHash = queries.sampleHashPrefix(viewer) + id;
    return { ...profile, id, addressHash, isSample: true, createdAt, onboardedAt: createdAt };
  }
  const users = await Promise.all(profiles.map(prepare));
  await inTransaction(db, (trx) => queries.insertSamples(trx, { users, photos }));
  return users.map((user) => user.id);
}

/** Samples made for an earlier place or taste give way, so that edits do not pile them up. */
async function restock(services, viewer, { fitting, unfitting }) {
  const now = services.clock.now();
  const spareIds = unfitting.filter((sample) => sample.isSpare).map((sample) => sample.id);
  const keys = await inTransaction(services.db, (trx) => queries.deleteSamples(trx, spareIds, now));
  await discardMedia(services, keys);

  const all = [...fitting];
  while (all.length < FULL_SUPPLY) {
    const names = all.map((sample) => sample.displayName);
    all.push(sampleFor(viewer, now, names));
  }
  await addSamples(services, viewer, all.slice(fitting.length));
}

async function findAdmirers(services, { id }, fitting) {
  const viewer = await viewerById(services, { id });
  if (!viewer) return [];
  const { cards } = await dealDeck(services, viewer, { limit: FULL_SUPPLY, exclude: [] });
  const sampleIds = (some) => some.filter((card) => card.isSample).map((card) => card.id);
  const early = sampleIds(cards.slice(0, FIRST_CARDS));
  if (fitting.some((sample) => sample.likesViewer && early.includes(sample.id))) return [];

  const [first] =
    early.length > 0
      ? early.slice(0, ADMIRER_PLACES[0] + 1).reverse()
      : await addSamples(services, viewer, [kindredSampleFor(viewer, services.clock.now())]);
  return [first, ...sampleIds(cards).filter((_id, place) => ADMIRER_PLACES.includes(place))];
}

async function fillDeck(services, memberId) {
  const { db, clock, live } = services;
  const viewer = await findMember(db, memberId);
  if (!viewer?.onboarded || viewer.lat === null) return;

  const seeker = seekerOf(viewer, clock.now());
  const fits = (sample) =>
    isAvailable(sample, clock.now()) &&
    fitsPreferences(seeker, traitsOf(sample)) &&
    isWithinReach(seeker, distanceKm(viewer, sample));
  const samples = await queries.findUnansweredSamples(db, viewer);
  const fitting = samples.filter(fits);
  if (fitting.length < FEWEST_SAMPLES) {
    await restock(services, viewer, { fitting, unfitting: samples.filter((one) => !fits(one)) });
  }

  const admirers = await findAdmirers(services, viewer, fitting);
  if (admirers.length === 0) return;
  await inTransaction(db, async (trx) => {
    await lockMembers(trx, [viewer.id, ...admirers]);
    await queries.insertLikes(trx, admirers, viewer, clock.now());
  });
  live.tell(viewer.id, 'likes:changed');
}

/** Keeps a trial member's deck stocked with samples, one of the first ten an admirer. */
export const offerSamples = (services, memberId) =>
  oneAtATime.runExclusive(() => fillDeck(services, memberId));
