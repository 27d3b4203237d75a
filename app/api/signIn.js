import { http } from './client';

/** `address` is `{email}` or `{phone, region}`. */
export const requestCode = (address) => http.post('/auth/start', address);

export const verifyCode = async (address, code) =>
  (await http.post('/auth/verify', { ...address, code })).data;

export const revokeToken = (token) =>
  http.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });

export const fetchHealth = async () => (await http.get('/health')).data;
