import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The CHROMIUM setting, else the first Chromium on the PATH, else undefined. */
export const findChromium = () =>
  process.env.CHROMIUM ??
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('No Chromium on the PATH. Install it, or set CHROMIUM.');
  return chromium.launch({ executablePath });
}
