import { http } from './client';

const pageAt = async (path, cursor) => (await http.get(path, { params: { cursor } })).data;

export const postReport = (report) => http.post('/reports', report);

export const postBlock = (userId) => http.post('/blocks', { userId });

export const deleteBlock = (userId) => http.delete(`/blocks/${userId}`);

export const deleteMatch = (matchId) => http.delete(`/matches/${matchId}`);

export const fetchBlocks = (cursor) => pageAt('/blocks', cursor);

export const fetchPastMatches = (cursor) => pageAt('/matches/past', cursor);

export const fetchQueue = (queue, cursor) => pageAt(`/moderation/${queue}`, cursor);

export const postDecision = (queue, id, verdict) =>
  http.post(`/moderation/${queue}/${id}`, verdict);
