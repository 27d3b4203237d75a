import { usePagedList } from './pagedList';
import { queryClient } from './queryClient';
import {
  deleteSanction,
  fetchQueue,
  fetchSanctions,
  postDecision,
  postTakeDown,
  searchSanctions,
} from '../api/safety';

const QUEUES_KEY = 'moderation';

export const useQueue = (queue) =>
  usePagedList([QUEUES_KEY, queue], (cursor) => fetchQueue(queue, cursor), 'items');

/** Those in force: all, or the one on an `address`. */
export const useSanctions = (address) =>
  usePagedList(
    [QUEUES_KEY, 'sanctions', address],
    address ? () => searchSanctions(address) : fetchSanctions,
    'items'
  );

/** Refreshes the lists after a refusal too: another moderator may have been first. */
const thenRefresh =
  (send) =>
  (...request) =>
    send(...request).finally(() => queryClient.invalidateQueries({ queryKey: [QUEUES_KEY] }));

export const decideCase = thenRefresh(postDecision);

export const takeDownPhoto = thenRefresh(postTakeDown);

export const liftSanction = thenRefresh(deleteSanction);
