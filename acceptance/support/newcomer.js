// The steps of signing in and onboarding, as a person takes them.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { button, field, see } from './page.js';

export const newEmail = () => `${randomUUID()}@example.com`;

export async function askForCode(page, email) {
  await button(page, 'Continue with e-mail').click();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
}

export async function enterCode(page, code) {
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
}

export async function signIn(page, server, email = newEmail()) {
  await askForCode(page, email);
  await enterCode(page, await server.codeFor(email));
  await field(page, 'Code').waitFor({ state: 'detached' });
  return email;
}

export const proceed = (page) => button(page, 'Continue').click();

export async function enterBirthDate(page, { day = '27', month = '4', year = '1992' } = {}) {
  await field(page, 'Day').fill(day);
  await field(page, 'Month').fill(month);
  await field(page, 'Year').fill(year);
  await proceed(page);
}

export const confirmTheAge = (page) => page.getByRole('button', { name: /^Yes, I’m/ }).click();

export async function answer(page, question, choices, role = 'checkbox') {
  await page.getByRole('button', { name: question }).click();
  for (const name of choices) await page.getByRole(role, { name, exact: true }).click();
  await button(page, 'Done').click();
}

export async function introduceYourself(page, name = 'Marta') {
  await field(page, 'Name').fill(name);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await answer(page, 'Who would you like to see?', ['Women', 'Men']);
  await proceed(page);
}

export async function describeYourself(page) {
  await answer(page, 'What are you looking for?', ['Long-term relationship'], 'radio');
  await answer(page, 'What are you into?', ['Hiking', 'Cooking', 'Travel']);
  await answer(page, 'How do you live?', ['Non-smoker', 'Early bird']);
  await proceed(page);
}

export async function reachPhotos(page) {
  await enterBirthDate(page);
  await confirmTheAge(page);
  await introduceYourself(page);
  await describeYourself(page);
  await see(page, 'Add your photos');
}

export async function photoFile({
  name = 'photo.jpg',
  width = 600,
  height = 800,
  color = 'teal',
} = {}) {
  const create = { width, height, channels: 3, background: color };
  return { name, mimeType: 'image/jpeg', buffer: await sharp({ create }).jpeg().toBuffer() };
}

export async function addPhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(files);
}

/** From the first step to the tabs, on a page that was given a `geolocation`. */
export async function onboard(page) {
  await reachPhotos(page);
  await addPhotos(page, [await photoFile()]);
  await proceed(page);
  await button(page, 'Use my location').click();
  await proceed(page);
  await button(page, 'Accept and start').click();
  await button(page, 'Browse first').click();
  await page.getByRole('tablist').waitFor();
}
