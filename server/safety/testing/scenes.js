// Steps that the safety, moderation and deletion tests share. All go through the public routes.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { must } from '../../testing/apiClient.js';

export const codeOf = async (request) => (await request).body.error?.code;

export const heard = async (socket, event) => (await once(socket, event))[0];

export const userOf = async (member) => must(await member.get('/me')).user;

export const uploadKey = async (member) => must(await member.upload()).storageKey;

export const canRead = async (member, key) => (await member.get(`/media/${key}`)).status === 200;

export const sees = async (viewer, other) =>
  must(await viewer.get('/discover?limit=50')).cards.some(({ id }) => id === other.id);

export const report = async (reporter, { id }, fields) =>
  must(await reporter.post('/reports', { userId: id, reason: 'harassment', ...fields }));

export const block = async (member, { id }) => must(await member.post('/blocks', { userId: id }));

export async function submitSelfie(member) {
  const selfieKey = await uploadKey(member);
  must(await member.post('/verification', { selfieKey }));
  return selfieKey;
}

/** Sends text, or `{photoKey}`, and waits until it is stored. */
export async function say(member, matchId, content) {
  const socket = await member.connect();
  const fields = content.photoKey ? { kind: 'photo', ...content } : { kind: 'text', body: content };
  socket.emit('message:send', { id: randomUUID(), matchId, ...fields });
  assert.equal((await heard(socket, 'message:ack')).status, 'sent');
  socket.close();
}

export function scenesOn(server) {
  async function queue(name) {
    const moderator = await server.moderator();
    const all = [];
    for (let cursor = ''; cursor !== null;) {
      const { items, next } = must(await moderator.get(`/moderation/${name}?cursor=${cursor}`));
      all.push(...items);
      cursor = next;
    }
    return all;
  }

  const itemsOn = async (name, { id }) => (await queue(name)).filter(({ userId }) => userId === id);

  const decide = async (name, { id }, decision, reason) =>
    (await server.moderator()).post(`/moderation/${name}/${id}`, { decision, reason });

  async function decideOn(name, member, decision, reason) {
    for (const item of await itemsOn(name, member))
      must(await decide(name, item, decision, reason));
  }

  async function sanction(member, decision) {
    await report(await server.join({ location: null }), member);
    await decideOn('reports', member, decision);
  }

  async function couple(first, second) {
    const ana = await server.join({ verified: true, approvePhotos: true, ...first });
    const bo = await server.join({ verified: true, approvePhotos: true, ...second });
    return { ana, bo, matchId: await server.match(ana, bo) };
  }

  const hasFile = async (key) =>
    (await readdir(path.join(server.dataDir, 'media'), { recursive: true })).some((file) =>
      file.endsWith(key)
    );

  return { queue, itemsOn, decide, decideOn, sanction, couple, hasFile };
}
