// What the screens-* tests share. They run on the hardest device unless TEST_SCREEN names another.
import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { afterEach } from 'node:test';

import { appForTests, SMALL_PHONE } from './support/app.js';
import { layoutFaults } from './support/layout.js';
import { accessibilityFaults, button, screenshot } from './support/page.js';
import { must } from '../server/testing/apiClient.js';
import { samplePhotos } from '../server/trial/samplePhotos.js';

const SCREEN = process.env.TEST_SCREEN ?? `${SMALL_PHONE.width}x${SMALL_PHONE.height}x2`;
const [width, height, textScale] = SCREEN.split('x').map(Number);

export const LONG_NAME = 'Maria Wilhelmina Featherstones';

/** A profile with every field as long as it may be. */
export const WORDY = {
  displayName: LONG_NAME,
  bio: 'I spend my weekdays in spreadsheets and my weekends in muddy boots. '
    .repeat(5)
    .slice(0, 300),
  interests: ['hiking', 'cooking', 'travel', 'photography', 'gardening', 'concerts', 'music'],
  lifestyle: ['non_smoker', 'early_bird'],
  verified: true,
};

const drawnPhoto = async () => (await samplePhotos('woman', tmpdir()))[0];

export const portraitFile = async () => ({
  name: 'me.jpg',
  mimeType: 'image/jpeg',
  buffer: await drawnPhoto(),
});

export const closeSheet = (page) => button(page, 'Close').last().click();

export function tourForTests(options) {
  const app = appForTests(options);
  const faults = [];
  afterEach(() => assert.deepEqual(faults.splice(0), []));

  return {
    app,
    open: (device) => app.open({ viewport: { width, height }, textScale, ...device }),

    /** Keeps a picture of the screen, and checks it with axe-core and for what does not fit. */
    async look(page, name) {
      await screenshot(page, `${SCREEN}/${name}`);
      const found = [...(await layoutFaults(page)), ...(await accessibilityFaults(page))];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    },

    /** Gives `members` portraits in place of their plain photos, so that the pictures can be judged. */
    async portray(...members) {
      const moderator = await app.server.moderator();
      for (const member of members) {
        const upload = async () => must(await member.upload(await drawnPhoto())).storageKey;
        const photos = [await upload(), await upload()];
        must(await member.put('/me/profile', { ...member.profile, photos }));
        for (const { id } of must(await moderator.get('/moderation/photos')).items) {
          must(await moderator.post(`/moderation/photos/${id}`, { decision: 'approve' }));
        }
      }
    },
  };
}
