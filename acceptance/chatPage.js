import { button, field } from './support/page.js';
import { must } from '../server/testing/apiClient.js';

/** Ana and Bruno, matched, with the Match screen behind them. */
export async function couple(server, { anaVerified = true } = {}) {
  const ana = await server.join({ displayName: 'Ana', verified: anaVerified });
  const bruno = await server.join({ displayName: 'Bruno', verified: true, approvePhotos: true });
  const matchId = await server.match(ana, bruno);
  for (const member of [ana, bruno]) must(await member.post(`/matches/${matchId}/seen`));
  const stored = async () => must(await ana.get(`/matches/${matchId}/messages`)).messages;
  return { ana, bruno, matchId, stored };
}

export const chatsTab = (page) => page.getByRole('tab', { name: /^Chats/ });

export const rowOf = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} `) });

export async function openChat(page, name) {
  await chatsTab(page).click();
  await rowOf(page, name).click();
  await field(page, 'Message').waitFor();
  return page;
}

export async function write(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

/** A message or a status in the open chat. */
export const inChat = (page, text) => page.getByRole('log').getByText(text, { exact: true });
