import { http } from './client';

export const searchCities = async (q, signal) =>
  (await http.get('/cities', { params: { q }, signal })).data.cities;
