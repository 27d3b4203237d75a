import { http } from './client';

export async function postSwipe({ id, toId, action }) {
  return (await http.post('/swipes', { id, toId, action })).data;
}

export async function postUndo(passId) {
  return (await http.post('/swipes/undo', { id: passId })).data;
}
