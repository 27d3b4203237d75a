import { http } from './client';

export const fetchLikes = async (cursor, signal) =>
  (await http.get('/likes', { params: { cursor }, signal })).data;
