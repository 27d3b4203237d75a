import { http } from './client';

export async function putPreferences(preferences) {
  return (await http.put('/me/preferences', preferences)).data.user;
}
