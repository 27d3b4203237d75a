import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { portrait, SCENES } from './artwork.js';
import { between, someOf } from './random.js';

const paintedScenes = new Map();

// Uploads arrive as buffers, and that loader stays blocked. Only files of our own are read as SVG.
async function paint(svg, folder) {
  sharp.unblock({ operation: ['VipsForeignLoadSvgFile'] });
  const file = path.join(folder, `${randomUUID()}.svg`);
  await writeFile(file, svg);
  return sharp(file)
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer()
    .finally(() => rm(file));
}

function paintScene(scene, folder) {
  if (!paintedScenes.has(scene)) {
    const painted = paint(scene(), folder);
    painted.catch(() => paintedScenes.delete(scene));
    paintedScenes.set(scene, painted);
  }
  return paintedScenes.get(scene);
}

/** A portrait and one or two scenes, as JPEGs. `folder` holds the drafts for a moment. */
export const samplePhotos = (gender, folder) =>
  Promise.all([
    paint(portrait(gender), folder),
    ...someOf(SCENES, between(1, 2)).map((scene) => paintScene(scene, folder)),
  ]);
