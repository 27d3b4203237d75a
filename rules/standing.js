// Pause, sanction and deletion are stored apart, so that ending one never lifts another.
// Times are milliseconds or Dates.

export function statusOf({ deleting, banned, suspendedUntil, paused }, now) {
  if (deleting) return 'deleting';
  if (banned) return 'banned';
  if (suspendedUntil > now) return 'suspended';
  return paused ? 'paused' : 'active';
}

/** Until when nobody can like or reach this member: 0 if they are available, or Infinity. */
export const unavailableUntil = ({ deleting, banned, suspendedUntil }) =>
  deleting || banned ? Infinity : Number(suspendedUntil ?? 0);

export const isAvailable = (member, now) => unavailableUntil(member) <= now;

export const isVip = ({ vipUntil }, now) => vipUntil > now;

export const isVerified = ({ verification }) => verification === 'approved';
