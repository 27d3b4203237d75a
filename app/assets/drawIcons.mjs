// Draws the PNG files beside it: node app/assets/drawIcons.mjs
import path from 'node:path';
import sharp from 'sharp';

// Two arches lean together into a heart, brightest where they overlap.
const arch = (turn) =>
  `<path d="M-150 110V-150a150 150 0 0 1 300 0V110q0 40-40 40H-110q-40 0-40-40Z" fill="#fff" opacity="0.72"
     transform="rotate(${turn})"/>`;
const heart = (scale) =>
  `<g transform="translate(512 512) scale(${scale}) translate(0 45)">${arch(45)}${arch(-45)}</g>`;
const ground = (corner) =>
  `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#1D4ED8"/><stop offset="1" stop-color="#6D28D9"/></linearGradient>
   <rect width="1024" height="1024" rx="${corner}" fill="url(#g)"/>`;

const draw = (shapes) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`)
  );
const beside = (name) => path.join(import.meta.dirname, name);

await draw(ground(0) + heart(1.15))
  .removeAlpha()
  .toFile(beside('icon.png'));
await draw(heart(0.8)).toFile(beside('mark.png'));
await draw(ground(230) + heart(1.3))
  .resize(96)
  .toFile(beside('favicon.png'));
