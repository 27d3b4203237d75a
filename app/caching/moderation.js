import { usePagedList } from './pagedList';
import { queryClient } from './queryClient';
import { fetchQueue, postDecision } from '../api/safety';

const QUEUES_KEY = 'moderation';

export const useQueue = (queue) =>
  usePagedList([QUEUES_KEY, queue], (cursor) => fetchQueue(queue, cursor), 'items');

/** Refreshes the queues after a refusal too: another moderator may have been first. */
export const decideCase = (queue, id, verdict) =>
  postDecision(queue, id, verdict).finally(() =>
    queryClient.invalidateQueries({ queryKey: [QUEUES_KEY] })
  );
