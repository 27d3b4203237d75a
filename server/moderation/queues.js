import { findPhotoPage, findReportPage, findVerificationPage } from './queueQueries.js';
import { FIRST_ID, oldestFirstCursor, readCursor, toPage } from '../platform/paging.js';
import { profilesUnderReview } from '../safety/subjects.js';

export const byAge = ({ createdAt, id }) => [createdAt, id];

function urgentFirstCursor(query) {
  const [priority, at, id] = readCursor(query, [0, 0, FIRST_ID]);
  return { priority, at: new Date(at), id };
}

const presentEvidence = (evidence) => ({
  profile: evidence?.profile ?? null,
  messages: (evidence?.messages ?? []).map(({ seq, ...message }) => message),
});

export const QUEUES = {
  reports: {
    findPage: findReportPage,
    cursorIn: urgentFirstCursor,
    keyOf: (row) => [row.priority, ...byAge(row)],
    details: ({ state, reason, note, evidence }) => ({
      state,
      reason,
      note,
      evidence: presentEvidence(evidence),
    }),
  },
  verifications: {
    findPage: findVerificationPage,
    cursorIn: oldestFirstCursor,
    keyOf: byAge,
    details: ({ selfieKey }) => ({ selfieKey }),
  },
  photos: {
    findPage: findPhotoPage,
    cursorIn: oldestFirstCursor,
    keyOf: byAge,
    details: ({ storageKey }) => ({ storageKey }),
  },
};

/** What every item says, with the `details` of its kind. */
export async function presentItems({ db, clock }, rows, details) {
  const userIds = rows.flatMap(({ userId }) => userId ?? []);
  const profiles = await profilesUnderReview(db, userIds, clock.now());
  return rows.map((row) => ({
    id: row.id,
    userId: row.userId,
    createdAt: row.createdAt,
    member: profiles.get(row.userId) ?? null,
    ...details(row),
  }));
}

export async function listQueue(services, moderator, queue, query) {
  const { findPage, cursorIn, keyOf, details } = QUEUES[queue];
  const { rows, next } = toPage(await findPage(services.db, moderator, cursorIn(query)), keyOf);
  return { items: await presentItems(services, rows, details), next };
}
