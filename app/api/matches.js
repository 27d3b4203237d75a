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

export async function fetchMatch(id) {
  return (await http.get(`/matches/${id}`)).data.match;
}

export async function fetchMessages(matchId, range) {
  return (await http.get(`/matches/${matchId}/messages`, { params: range })).data.messages;
}
