import { MAX_EXCLUDED_IDS } from '@adult-dating-chat/rules/limits';
import * as fc from 'fast-check';

import {
  canFetch,
  criteriaChanged,
  EMPTY_DECK,
  FETCH_SIZE,
  letGo,
  likesLeft,
  ranked,
  settled,
  swiped,
  touched,
  undone,
  unsavedIds,
  wantsCards,
} from './deckState';

const cardsOf = (...ids) => ids.map((id) => ({ id }));
const idsOf = (cards) => cards.map((card) => card.id);
const after = (deck, transition, detail) => ({ ...deck, ...transition(deck, detail) });
const answerOf = (cards) => ({ cards, nearestKm: null, likesLeft: 5, likesResetAt: null });
const likesOn = (cards) => cards.map((card) => ({ id: card.id, action: 'like', card }));

/** A member, the deck and a model of the server, with each step of a request taken separately. */
function world(population, allowance) {
  const people = cardsOf(...Array.from({ length: population }, (_, rank) => `person ${rank}`));
  const saved = new Map();
  const decided = new Map();
  let deck = EMPTY_DECK;
  let request = null;
  let outcome = null;

  function change(transition, detail) {
    deck = after(deck, transition, detail);
    unsavedIds(deck).forEach((id) => request?.inFlux.add(id));
  }

  function decide(action) {
    const [card] = deck.cards;
    if (!card) return;
    decided.set(card.id, action);
    change(swiped, { id: `${action} ${card.id}`, action, card });
    change(letGo);
  }

  function save({ action, card }) {
    const likes = [...saved.values()].filter((each) => each === 'like').length;
    if (action === 'like' && likes >= allowance) return { code: 'out_of_likes' };
    if (action === 'undo') saved.delete(card.id);
    else saved.set(card.id, action);
    return { answer: { card, likesLeft: null, likesResetAt: null } };
  }

  const steps = {
    like: () => decide('like'),
    pass: () => decide('pass'),
    undo() {
      if (!deck.lastPass) return;
      decided.delete(deck.lastPass.card.id);
      change(undone);
    },
    touch: () => deck.cards[0] && change(touched, deck.cards[0].id),
    letGo: () => change(letGo),
    advanceQueue() {
      if (deck.queue.length === 0) return;
      if (!outcome) return (outcome = save(deck.queue[0]));
      if (outcome.code) decided.delete(deck.queue[0].card.id);
      change(settled, outcome);
      outcome = null;
    },
    advanceFetch() {
      if (!request)
        return (request = { exclude: unsavedIds(deck), inFlux: new Set(unsavedIds(deck)) });
      const offered = people.filter(({ id }) => !saved.has(id) && !request.exclude.includes(id));
      if (!request.answer) return (request.answer = answerOf(offered.slice(0, FETCH_SIZE)));
      change(ranked, { answer: request.answer, gone: [], inFlux: [...request.inFlux] });
      request = null;
    },
  };
  return { people, saved, decided, steps, deck: () => deck };
}

test('in any order of swipes, undos, answers and refills, no card repeats, moves or is lost', () => {
  const step = fc.constantFrom(
    'like',
    'pass',
    'undo',
    'touch',
    'letGo',
    ...Array(3).fill(['advanceQueue', 'advanceFetch']).flat()
  );
  const script = fc.array(step, { minLength: 40, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 70 }),
      fc.nat(12),
      script,
      (population, allowance, names) => {
        const { people, saved, decided, steps, deck } = world(population, allowance);
        function take(name) {
          const before = deck();
          steps[name]();
          const held = idsOf(deck().cards);
          expect(new Set(held).size).toBe(held.length);
          expect(held.filter((id) => decided.has(id))).toEqual([]);
          if (deck().touchedId) expect(held[0]).toBe(deck().touchedId);
          if (name === 'advanceFetch' && before.cards[0]) expect(held[0]).toBe(before.cards[0].id);
        }
        names.forEach(take);

        for (
          let turn = 0;
          turn < 6 ||
          deck().cards.length > 0 ||
          deck().supply !== 'none' ||
          deck().queue.length > 0;
          turn += 1
        ) {
          ['pass', 'advanceQueue', 'advanceQueue', 'advanceFetch'].forEach((name) => steps[name]());
        }
        expect(saved).toEqual(decided);
        expect(saved.size).toBe(people.length);
      }
    ),
    { seed: 1, numRuns: 150 }
  );
});

test('a new ranking keeps the top card in place, with fresh details, and reorders the rest', () => {
  const deck = { ...EMPTY_DECK, cards: cardsOf('a', 'b', 'c') };
  const answer = answerOf([{ id: 'new' }, { id: 'c' }, { id: 'a', bio: 'Edited' }]);
  expect(ranked(deck, { answer, gone: ['b'], inFlux: [] }).cards).toEqual([
    { id: 'a', bio: 'Edited' },
    { id: 'new' },
    { id: 'c' },
  ]);
});

test('a top card that is gone leaves at once, or when the finger lets go', () => {
  const deck = { ...EMPTY_DECK, cards: cardsOf('a', 'b') };
  const news = { answer: answerOf(cardsOf('b')), gone: ['a'], inFlux: [] };
  expect(idsOf(ranked(deck, news).cards)).toEqual(['b']);

  const held = after(after(deck, touched, 'a'), ranked, news);
  expect(idsOf(held.cards)).toEqual(['a', 'b']);
  expect(idsOf(letGo(held).cards)).toEqual(['b']);
});

test('new criteria drop the cards and keep the queue', () => {
  const deck = { ...EMPTY_DECK, cards: cardsOf('a'), queue: likesOn(cardsOf('b')), supply: 'none' };
  const next = after(deck, criteriaChanged, 'other');
  expect(next).toMatchObject({ cards: [], queue: deck.queue });
  expect(wantsCards(next)).toBe(true);
});

test('with more unsaved swipes than a request can exclude, fetching waits for the queue', () => {
  const queue = likesOn(cardsOf(...Array(MAX_EXCLUDED_IDS + 1).keys()));
  const deck = { ...EMPTY_DECK, queue };
  expect([canFetch(deck), wantsCards(deck)]).toEqual([false, false]);
  expect(wantsCards(after(deck, settled, { answer: answerOf([]) }))).toBe(true);
});

test('queued likes count against the allowance until the moment likes return', () => {
  const resetAt = Date.UTC(2030, 0, 1);
  const allowance = { likesLeft: 3, likesResetAt: new Date(resetAt).toISOString() };
  const deck = { ...EMPTY_DECK, allowance, queue: likesOn(cardsOf('a', 'b')) };
  expect(likesLeft(deck, resetAt - 1)).toBe(1);
  expect(likesLeft(deck, resetAt)).toBeNull();
});
