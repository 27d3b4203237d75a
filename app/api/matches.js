import { http } from './client';

export async function fetchMatches(cursor) {
  return (await http.get('/matches', { params: { cursor } })).data;
}

export async function fetchUnseenMatches(signal) {
  return (await http.get('/matches/unseen', { signal })).data.matches;
}

export async function postMatchSeen(id) {
  await http.post(`/matches/${id}/seen`, {});
}
