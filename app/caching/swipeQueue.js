import { SECOND } from '@adult-dating-chat/rules/time';
import { MutationObserver } from '@tanstack/react-query';

import { recheckDeck } from './deck';
import { likesLeft, settled, swiped, undone } from './deckState';
import { changeDeck, useDeckStore } from './deckStore';
import { announceMatch } from './matchesUnseen';
import { queryClient } from './queryClient';
import { postSwipe, postUndo } from '../api/swipes';
import { newId } from '../device/ids';
import { isConnected, useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { showToast } from '../stores/toast';
import { errorText } from '../utils/errors';

const LONGEST_WAIT = 10 * SECOND;
const SHUT_OUT = ['session_over', 'suspended', 'banned'];

/** The one mutation that may send. Any that it has replaced ends at its next step. */
let activeRun = null;

const isActive = (run) => run === activeRun && run.token === useSession.getState().token;

const request = ({ id, action, card }) =>
  action === 'undo' ? postUndo(id) : postSwipe({ id, action, toId: card.id });

async function outcomeOf(entry) {
  try {
    return { answer: await request(entry) };
  } catch (error) {
    if (error.retryable || SHUT_OUT.includes(error.code)) throw error;
    return { code: error.code, error };
  }
}

function report(entry, { answer, code, error }) {
  if (answer?.match) announceMatch(answer.match);
  if (entry.action === 'undo' && answer?.card === null)
    showToast(errorText({ code: 'unavailable' }));
  if (error && code !== 'out_of_likes') showToast(errorText(error));
}

async function sendInOrder(run) {
  run.sending = true;
  try {
    while (isActive(run) && useDeckStore.getState().queue.length > 0) {
      const [entry] = useDeckStore.getState().queue;
      const outcome = await outcomeOf(entry);
      if (!isActive(run)) return;
      changeDeck(settled, outcome);
      report(entry, outcome);
      run.sawRefusal ||= Boolean(outcome.error);
    }
    if (run === activeRun) activeRun = null;
    if (run.sawRefusal) recheckDeck();
  } finally {
    run.sending = false;
  }
}

/** Sends what is queued now, cutting short any wait between tries. */
function sendQueue() {
  const { token } = useSession.getState();
  if (!token || useDeckStore.getState().queue.length === 0) return;
  if (activeRun?.sending && isActive(activeRun)) return;
  activeRun = { token, sending: false, sawRefusal: false };
  new MutationObserver(queryClient, {
    mutationFn: sendInOrder,
    networkMode: 'online',
    retry: (failures, error) => error.retryable,
    retryDelay: (failures) => Math.min(LONGEST_WAIT, SECOND * 2 ** failures),
  })
    .mutate(activeRun)
    // Only being shut out gets here. The queue stays until the member is let in again.
    .catch(() => {});
}

/** Sends what an earlier run of the app left, and again when the server is back. Returns the way to stop. */
export function keepSendingSwipes() {
  const stops = [
    useDeckStore.persist.onFinishHydration(sendQueue),
    useConnection.subscribe(
      (now, before) => isConnected(now) && !isConnected(before) && sendQueue()
    ),
  ];
  sendQueue();
  return () => stops.forEach((stop) => stop());
}

function enqueue(transition, detail) {
  changeDeck(transition, detail);
  if (!activeRun || !isActive(activeRun)) sendQueue();
}

const likesLeftNow = (deck) =>
  useSession.getState().user?.isVip ? null : likesLeft(deck, Date.now());

/** Null when no limit is known. */
export const useLikesLeft = () => useDeckStore(likesLeftNow);

/** Likes or passes at once, and saves it when it can. False if the member is out of likes. */
export function swipe(card, action) {
  const deck = useDeckStore.getState();
  if (action === 'like' && likesLeftNow(deck) === 0) {
    useDeckStore.setState({ limitNotice: { returned: 0 } });
    recheckDeck();
    return false;
  }
  enqueue(swiped, { id: newId(), action, card });
  return true;
}

export function undoPass() {
  if (useDeckStore.getState().lastPass) enqueue(undone);
}

export const dismissLimitNotice = () => useDeckStore.setState({ limitNotice: null });
