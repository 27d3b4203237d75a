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

export const postTakeDown = (reportId, photo) =>
  http.post(`/moderation/reports/${reportId}/take-down`, photo);

export const fetchSanctions = (cursor) => pageAt('/moderation/sanctions', cursor);

export const searchSanctions = async (address) =>
  (await http.post('/moderation/sanctions/search', address)).data;

export const deleteSanction = (id) => http.delete(`/moderation/sanctions/${id}`);
