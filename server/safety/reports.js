import { ENDED_CHAT_RETENTION, NOTE_LENGTH } from '@adult-dating-chat/rules/limits';
import { reportSchema } from '@adult-dating-chat/rules/schemas/safety';

import { findOpenReport, findRecentMessages, holdMedia, saveReport } from './reportQueries.js';
import { lockSubject, profilesUnderReview } from './subjects.js';
import { inTransaction } from '../platform/database/rows.js';
import { parse } from '../platform/parse.js';

const RECENT_MESSAGES = 50;
// What reporting again and again can make one open report grow to.
const MOST_MESSAGES = 4 * RECENT_MESSAGES;
const LONGEST_NOTE = 4 * NOTE_LENGTH.max;

async function gatherEvidence(trx, reporterId, reportedId, now) {
  const profiles = await profilesUnderReview(trx, [reportedId], now);
  const messages = await findRecentMessages(trx, reporterId, reportedId, {
    endedAfter: now - ENDED_CHAT_RETENTION,
    limit: RECENT_MESSAGES,
  });
  return { profile: profiles.get(reportedId), messages };
}

function joinEvidence(first, second) {
  const lastSeq = first.messages.at(-1)?.seq ?? 0;
  const since = second.messages.filter(({ seq }) => seq > lastSeq);
  return { ...first, messages: [...first.messages, ...since].slice(0, MOST_MESSAGES) };
}

function joinNotes(first, second) {
  if (!first || !second || first.includes(second)) return first ?? second;
  return Array.from(`${first}\n\n${second}`).slice(0, LONGEST_NOTE).join('');
}

/** Evidence is about one pair of accounts. That of a newer pair replaces it only if it has a chat. */
function joinCases(open, { reporterId, reportedId, evidence }) {
  const keepsFirst =
    open.evidence &&
    open.reporterId === reporterId &&
    (open.reportedId === reportedId || evidence.messages.length === 0);
  return keepsFirst
    ? { reportedId: open.reportedId, evidence: joinEvidence(open.evidence, evidence) }
    : { reportedId, evidence };
}

/** A pair has one open report, so a second adds to the first, and a retry adds nothing. */
const addTo = (open, filed) => ({
  ...filed,
  ...joinCases(open, filed),
  reason: filed.reason === 'underage' ? filed.reason : open.reason,
  note: joinNotes(open.note, filed.note),
});

const photosIn = ({ profile, messages }) => [
  ...profile.photos,
  ...messages.flatMap(({ photoKey }) => photoKey ?? []),
];

export async function report({ db, clock }, reporter, body) {
  const { userId, reason, note } = parse(reportSchema, body);
  const now = clock.now();

  await inTransaction(db, async (trx) => {
    const { subject } = await lockSubject(trx, reporter, userId);
    const filed = {
      reporterId: reporter.id,
      reporterHash: reporter.addressHash,
      reportedId: subject.id,
      reportedHash: subject.addressHash,
      reason,
      note: note || null,
      evidence: await gatherEvidence(trx, reporter.id, subject.id, now),
    };
    const open = await findOpenReport(trx, filed);
    const whole = open ? addTo(open, filed) : filed;
    const { id } = await saveReport(trx, whole, now);
    await holdMedia(trx, id, photosIn(whole.evidence));
  });
}
