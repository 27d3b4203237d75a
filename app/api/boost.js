import { http } from './client';

export const postBoost = async () => (await http.post('/boost', {})).data;
