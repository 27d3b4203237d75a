import { http } from './client';

export async function fetchCards({ limit, exclude, signal }) {
  const params = { limit, exclude: exclude.join(',') || undefined };
  return (await http.get('/discover', { params, signal })).data;
}

export async function countPeople(preferences, signal) {
  return (await http.post('/discover/count', preferences, { signal })).data.count;
}
