import { REFUSALS } from '@adult-dating-chat/rules/refusals';
import { SECOND } from '@adult-dating-chat/rules/time';

const TIMING = { patience: 5 * SECOND, retryDelays: [SECOND, 2 * SECOND, 4 * SECOND] };
const UNREACHABLE = { code: 'unreachable', retryable: true };

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function asFailure({ code }) {
  const status = REFUSALS[code]?.status;
  return { code, retryable: status === 429 || status >= 500 };
}

/**
 * The messages that the server has not acknowledged, each `sending` or `failed` with a `code`.
 * `storage` is `{load, save}`; `socket` is `{isConnected, emit, on}`, and `on` returns the way to stop.
 * Nothing is tried while `isOnline()` is false: call `resume` when it turns true.
 */
export function createOutbox({
  storage,
  socket,
  isOnline,
  upload,
  onChange,
  onSent,
  timing = TIMING,
}) {
  let entries = [];
  let closed = false;
  const unsaved = new Set();
  const busyMatches = new Set();
  const restored = storage.load().then((saved) => {
    show(saved);
    resume();
  });
  let saving = restored;

  const find = (id) => entries.find((entry) => entry.id === id);

  function show(next) {
    entries = next;
    if (!closed) onChange(entries);
  }

  function store(next) {
    show(next);
    const saved = saving.then(() => closed || storage.save(entries));
    // Only `add` depends on its write: any other lost write at worst repeats a message id.
    saving = saved.catch(() => {});
    return saved;
  }

  const change = (id, fields) =>
    store(entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)));

  function remove(isGone) {
    if (entries.some(isGone)) store(entries.filter((entry) => !isGone(entry)));
  }

  // Apart from any attempt, since an acknowledgement may come after its message was marked failed.
  const stopListening = socket.on('message:ack', ({ id, status, seq, sentAt }) => {
    const entry = find(id);
    if (!entry || status !== 'sent') return;
    onSent({ ...entry, status, seq, sentAt });
    remove((other) => other.id === id);
  });

  /** Resolves with what went wrong, or null once acknowledged. */
  function transmit({ id, matchId, kind, body, photoKey }) {
    return new Promise((resolve) => {
      const emit = () => socket.emit('message:send', { id, matchId, kind, body, photoKey });
      const timer = setTimeout(finish, timing.patience, UNREACHABLE);
      const stops = [
        socket.on('connect', () => !closed && find(id) && emit()),
        socket.on('disconnect', () => finish(UNREACHABLE)),
        socket.on(
          'message:ack',
          (ack) => ack.id === id && finish(ack.error && asFailure(ack.error))
        ),
      ];
      function finish(failure) {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
        resolve(failure ?? null);
      }
      if (socket.isConnected()) emit();
    });
  }

  async function attempt(entry) {
    if (entry.kind === 'text' || entry.photoKey) return transmit(entry);
    try {
      change(entry.id, { photoKey: await upload(entry) });
      return null;
    } catch ({ code = 'unknown', retryable = false }) {
      return { code, retryable };
    }
  }

  function nextFor(matchId) {
    const head = entries.find((entry) => entry.matchId === matchId && entry.status === 'sending');
    return !closed && isOnline() && head && !unsaved.has(head.id) ? head : null;
  }

  // One message at a time in each match keeps its order, and lets no chat hold up another.
  async function drain(matchId) {
    busyMatches.add(matchId);
    for (let entry = nextFor(matchId); entry; entry = nextFor(matchId)) {
      const failure = await attempt(entry);
      if (!failure || !isOnline()) continue;
      const delay = failure.retryable ? timing.retryDelays[entry.retries] : undefined;
      if (delay === undefined) {
        change(entry.id, { status: 'failed', code: failure.code });
      } else {
        change(entry.id, { retries: entry.retries + 1 });
        await pause(delay);
      }
    }
    busyMatches.delete(matchId);
  }

  function resume() {
    for (const { matchId } of entries) if (!busyMatches.has(matchId)) drain(matchId);
  }

  return {
    resume,

    /** Resolves once the message is on disk, and rejects, holding nothing, if it cannot be. */
    async add(message) {
      await restored;
      unsaved.add(message.id);
      try {
        await store([...entries, { ...message, status: 'sending', retries: 0 }]);
      } catch (error) {
        remove(({ id }) => id === message.id);
        throw error;
      } finally {
        unsaved.delete(message.id);
        resume();
      }
    },

    retry(id) {
      // An upload that no message took expires, so it is made again.
      const expired = find(id)?.code === 'photo_unusable' && { photoKey: null };
      change(id, { status: 'sending', retries: 0, code: null, ...expired });
      resume();
    },

    /** Forgets the entries for which `isGone` holds. */
    remove: (isGone) => restored.then(() => remove(isGone)),

    close() {
      closed = true;
      stopListening();
    },
  };
}
