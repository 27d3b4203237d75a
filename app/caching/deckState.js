// The deck and its swipe queue as plain data. Each transition returns the fields that it changes.
import { DECK_SIZE, MAX_EXCLUDED_IDS } from '@adult-dating-chat/rules/limits';

export const FETCH_SIZE = DECK_SIZE.max;
const REFILL_BELOW = 25;

export const EMPTY_DECK = {
  /** The profile and filters that the cards were ranked for. */
  criteria: null,
  cards: [],
  /** Unsaved `{ id, action, card }`, oldest first. An undo has the id of its pass. */
  queue: [],
  /** Cards whose like was refused, until the rest of the queue has been sent. */
  refused: [],
  lastPass: null,
  /** As the server last told it, without the likes in the queue. */
  allowance: { likesLeft: null, likesResetAt: null },
  /** What the server has beyond the held cards: `more`, `unasked` or `none`. */
  supply: 'more',
  nearestKm: null,
  /** The card under the finger, which stays until it is let go, even if the person has gone. */
  touchedId: null,
  touchedIsGone: false,
  /** `{ returned }` while "Out of likes" is to be shown. */
  limitNotice: null,
};

const idsOf = (cards) => cards.map((card) => card.id);
const without = (cards, ids) => cards.filter((card) => !ids.includes(card.id));

/** The people about whom the server may not know the member's last word. */
export const unsavedIds = ({ queue, refused }) => [
  ...new Set(idsOf([...queue.map((entry) => entry.card), ...refused])),
];

export const canFetch = (deck) => unsavedIds(deck).length <= MAX_EXCLUDED_IDS;

export const wantsCards = (deck) =>
  deck.cards.length < { more: REFILL_BELOW, unasked: 1, none: 0 }[deck.supply] && canFetch(deck);

/** Null when there is no limit, or when likes have come back and only the server knows how many. */
export function likesLeft({ allowance, queue }, now) {
  if (allowance.likesLeft === null || Date.parse(allowance.likesResetAt) <= now) return null;
  const queued = queue.filter((entry) => entry.action === 'like').length;
  return Math.max(0, allowance.likesLeft - queued);
}

const allowanceOf = (answer) => ({
  likesLeft: answer.likesLeft,
  likesResetAt: answer.likesResetAt,
});

/** Puts cards first, or second if a finger is on the first. */
function putOnTop({ cards, touchedId }, returning) {
  const held = cards.filter((card) => card.id === touchedId);
  const first = [...held, ...without(returning, [touchedId])];
  return [...first, ...without(cards, idsOf(first))];
}

export const touched = (deck, touchedId) => ({ touchedId, touchedIsGone: false });

export const letGo = (deck) => ({
  cards: deck.touchedIsGone ? without(deck.cards, [deck.touchedId]) : deck.cards,
  touchedId: null,
  touchedIsGone: false,
});

export const swiped = (deck, entry) => ({
  cards: without(deck.cards, [entry.card.id]),
  queue: [...deck.queue, entry],
  lastPass: entry.action === 'pass' ? entry : null,
});

export const undone = (deck) => ({
  cards: putOnTop(deck, [deck.lastPass.card]),
  queue: [...deck.queue, { ...deck.lastPass, action: 'undo' }],
  lastPass: null,
});

/** Takes the oldest entry off the queue, given the server's `answer` or its refusal's `code`. */
export function settled(deck, { answer, code }) {
  const [entry, ...queue] = deck.queue;
  const next = { ...deck, queue };
  if (entry.action === 'undo') {
    if (!answer?.card) next.cards = without(deck.cards, [entry.card.id]);
  } else if (answer) {
    next.allowance = allowanceOf(answer);
  } else if (code === 'out_of_likes') {
    next.refused = [...deck.refused, entry.card];
    next.allowance = { ...deck.allowance, likesLeft: 0 };
  } else if (deck.lastPass?.id === entry.id) {
    next.lastPass = null;
  }
  if (queue.length > 0 || next.refused.length === 0) return next;
  const limitNotice = { returned: next.refused.length };
  return { ...next, cards: putOnTop(next, next.refused), refused: [], limitNotice };
}

export const criteriaChanged = (deck, criteria) => ({
  criteria,
  cards: deck.cards.filter((card) => card.id === deck.touchedId),
  supply: 'more',
  nearestKm: null,
});

/**
 * Takes in a fresh ranking. The cards on show keep their place unless they are `gone`, and the
 * ranking replaces the rest. `inFlux` names everyone who was unsaved at any moment of the request:
 * the answer may be behind on them, so it neither adds nor removes them.
 */
export function ranked(deck, { answer, gone, inFlux }) {
  const fresh = without(answer.cards, inFlux);
  const onShow = deck.touchedId ? 2 : 1;
  const stays = ({ id }, place) =>
    id === deck.touchedId || inFlux.includes(id) || (place < onShow && !gone.includes(id));
  const kept = deck.cards
    .filter(stays)
    .map((held) => fresh.find((card) => card.id === held.id) ?? held);
  const found = answer.cards.length;
  return {
    cards: [...kept, ...without(fresh, idsOf(kept))],
    supply: found === FETCH_SIZE ? 'more' : found > 0 ? 'unasked' : 'none',
    nearestKm: answer.nearestKm,
    touchedIsGone: gone.includes(deck.touchedId) && !inFlux.includes(deck.touchedId),
    allowance: inFlux.length > 0 ? deck.allowance : allowanceOf(answer),
  };
}
