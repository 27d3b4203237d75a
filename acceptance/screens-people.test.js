import { test } from 'node:test';

import { inChat, openChat, rowOf, write } from './chatPage.js';
import { foundTown, openTab } from './deckPage.js';
import { closeSheet, LONG_NAME, portraitFile, tourForTests, WORDY } from './screenTour.js';
import { button, goOffline, see } from './support/page.js';
import { admiredIn, hiddenCards } from './vipPage.js';
import { must } from '../server/testing/apiClient.js';

const { app, open, look, portray } = tourForTests();

const firstIsWordy = (number) => (number === 1 ? WORDY : {});

test('no likes and no matches', async () => {
  const page = await open((await foundTown(app.server, 0)).device);
  await openTab(page, 'Likes');
  await see(page, 'No likes waiting');
  await look(page, 'likes-none');
  await openTab(page, 'Chats');
  await see(page, 'No matches yet');
  await look(page, 'chats-none');
});

test('likes, the Paywall and the store', async () => {
  const { people, device } = await admiredIn(app.server, 3, { person: firstIsWordy });
  await portray(...people.values());
  const page = await open(device);
  await openTab(page, 'Likes');
  await hiddenCards(page).first().waitFor();
  await look(page, 'likes-free');
  await button(page, 'See who likes you').click();
  await page.getByRole('radio').first().scrollIntoViewIfNeeded();
  await look(page, 'paywall');
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await look(page, 'checkout');
  await button(page, 'Simulate a refused payment').click();
  await page.getByRole('alert').waitFor();
  await look(page, 'paywall-refused');
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await button(page, 'Confirm purchase').click();
  await button(page, `Like back: ${LONG_NAME}`).waitFor();
  await look(page, 'likes-vip');
  await button(page, `Like back: ${LONG_NAME}`).scrollIntoViewIfNeeded();
  await look(page, 'likes-vip-end');
});

test('chats, from the first word to the end', async () => {
  const { viewer, people, device } = await foundTown(app.server, 2, {
    viewer: { verified: true },
    person: firstIsWordy,
  });
  await portray(viewer, ...people.values());
  const matchIds = [];
  for (const person of people.values()) matchIds.push(await app.server.match(viewer, person));
  for (const id of matchIds) must(await viewer.post(`/matches/${id}/seen`));
  const socket = await people.get(LONG_NAME).connect();
  const message = { id: crypto.randomUUID(), matchId: matchIds[0], kind: 'text' };
  socket.emit('message:send', { ...message, body: 'Which trail would you take first?' });

  const page = await open(device);
  await openTab(page, 'Chats');
  await page.getByRole('img', { name: '1 unread' }).waitFor();
  socket.close();
  await look(page, 'chats');
  await rowOf(page, 'Person 2').click();
  await see(page, 'hasn’t been verified yet');
  await look(page, 'chat-locked');
  await button(page, 'Back').click();

  await openChat(page, LONG_NAME);
  await write(page, 'The coast path, definitely');
  await inChat(page, 'Sent').waitFor();
  await look(page, 'chat');
  const library = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await library).setFiles(await portraitFile());
  await see(page, 'Send this photo?');
  await look(page, 'chat-send-photo');
  await button(page, 'Send photo').click();
  await button(page, 'Open photo').waitFor();
  await look(page, 'chat-photo');
  await button(page, 'Open photo').click();
  await page.getByRole('dialog').waitFor();
  await look(page, 'chat-whole-photo');
  await closeSheet(page);
  await button(page, 'Chat options').click();
  await look(page, 'chat-menu');
  await button(page, 'Unmatch').click();
  await look(page, 'chat-unmatch');
  await closeSheet(page);
  must(await people.get(LONG_NAME).delete(`/matches/${matchIds[0]}`));
  await see(page, 'This chat has ended');
  await goOffline(page);
  await look(page, 'chat-ended');
});

test('the app open in another tab', async () => {
  const page = await open();
  await see(page, 'Continue with e-mail');
  await (await page.context().newPage()).goto(app.server.url);
  await see(page, 'The app is open in another tab');
  await look(page, 'elsewhere');
});
