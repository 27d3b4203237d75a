// Flat illustrations as SVG text, on a canvas of 600 by 800. Nobody real is pictured.
import { between, oneOf } from './random.js';

// Each runs from the lightest colour to the darkest.
const PALETTES = [
  ['#FFE8D1', '#FFB997', '#F67E7D', '#843B62', '#3B1F4A'],
  ['#E6F6F1', '#A8DADC', '#5FA8B8', '#35708F', '#1D3557'],
  ['#F1ECFF', '#CDBDFB', '#9583EC', '#5B4FC9', '#2B2670'],
  ['#FBF3D5', '#D5E2A6', '#8DB580', '#4B7F62', '#234338'],
  ['#FFF3D6', '#FFD27D', '#F2994A', '#C1573A', '#5E2B2B'],
  ['#FFEEF2', '#FBC4D4', '#E58FB1', '#9B5DA5', '#432C6B'],
];
const SKINS = ['#F6D5BD', '#EBBD9A', '#D9A074', '#B97A50', '#8F5A3A', '#69402B'];
const HAIRS = ['#1F1A24', '#2F2020', '#4A2C1D', '#7A4524', '#A8512B', '#C99A4B'];

const path = (fill, d, opacity = 1) => `<path fill="${fill}" opacity="${opacity}" d="${d}"/>`;
const oval = (fill, x, y, rx, ry = rx, opacity = 1) =>
  `<ellipse fill="${fill}" opacity="${opacity}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`;
const line = (colour, d, width = 5) =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" d="${d}"/>`;
const times = (length, draw) => Array.from({ length }, (_, place) => draw(place)).join('');

const picture = ([light, soft], ...shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960" viewBox="0 0 600 800">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${soft}"/><stop offset="0.7" stop-color="${light}"/>
    </linearGradient>
    <rect width="600" height="800" fill="url(#sky)"/>${shapes.join('')}
  </svg>`;

const PARTED = 'M204 300C186 150 414 150 396 300C372 276 334 256 318 222C292 262 240 276 204 300Z';
const SWEPT = 'M207 296C176 190 250 150 326 164C400 160 414 230 393 296L376 236Q290 256 228 232Z';
const curls = (hair, reach, size) =>
  times(9, (place) => {
    const angle = (place * Math.PI) / 8;
    return oval(hair, 300 + reach * Math.cos(angle), 272 - reach * Math.sin(angle), size);
  });

// What is drawn behind the head, and what in front.
const HAIRSTYLES = {
  long: (hair) => [path(hair, 'M184 290C176 120 424 120 416 290L444 540H156Z'), path(hair, PARTED)],
  bob: (hair) => [
    path(hair, 'M182 290C178 126 422 126 418 290Q446 424 370 428H230Q154 424 182 290Z'),
    path(hair, PARTED),
  ],
  bun: (hair) => [oval(hair, 300, 160, 52), path(hair, PARTED)],
  full: (hair) => [oval(hair, 300, 290, 146) + curls(hair, 116, 46), curls(hair, 88, 24)],
  swept: (hair) => ['', path(hair, SWEPT)],
  curly: (hair) => ['', curls(hair, 84, 28)],
  beard: (hair) => [oval(hair, 300, 356, 90, 84), path(hair, SWEPT)],
};
const STYLES_BY_GENDER = {
  woman: ['long', 'long', 'bob', 'bun', 'full'],
  man: ['swept', 'curly', 'beard'],
  non_binary: ['bob', 'bun', 'swept', 'curly', 'full'],
};

export function portrait(gender) {
  const palette = oneOf(PALETTES);
  const [skin, hair, shirt] = [oneOf(SKINS), oneOf(HAIRS), oneOf(PALETTES)[3]];
  const style = oneOf(STYLES_BY_GENDER[gender]);
  const [behind, inFront] = HAIRSTYLES[style](hair);
  const ink = '#2A1A1F';
  const isBearded = style === 'beard';
  return picture(
    palette,
    oval(palette[2], between(220, 380), between(300, 360), 236, 236, 0.45),
    isBearded ? '' : behind,
    path(shirt, 'M70 800C70 560 130 484 300 474C470 484 530 560 530 800Z'),
    path(skin, 'M262 380V476Q300 540 338 476V380Z'),
    path(ink, 'M262 380V424Q300 452 338 424V380Z', 0.14),
    isBearded ? behind : '',
    oval(skin, 208, 312, 15, 21) + oval(skin, 392, 312, 15, 21),
    oval(skin, 300, 300, 92, isBearded ? 100 : 112),
    oval('#E8606A', 246, 340, 18, 12, 0.25) + oval('#E8606A', 354, 340, 18, 12, 0.25),
    line(ink, 'M250 310q14 -14 28 0M322 310q14 -14 28 0M276 358q24 22 48 0'),
    inFront
  );
}

const sun = () => oval('#FFFFFF', between(150, 450), between(170, 280), 76, 76, 0.8);

const hills = (palette) =>
  times(4, (layer) => {
    const y = () => 390 + layer * 95 + between(-70, 70);
    return path(palette[layer + 1], `M0 ${y()}C200 ${y() - 90} 380 ${y() + 60} 600 ${y()}V800H0Z`);
  });

const peaks = (palette) =>
  times(4, (layer) => {
    const ridge = times(7, (n) => `L${n * 100} ${440 + layer * 95 - (n % 2) * between(40, 150)}`);
    return path(palette[layer + 1], `M0 800${ridge}V800Z`);
  });

const sea = (palette) =>
  path(palette[4], 'M220 484H390L362 524H246ZM304 290V474H386ZM294 330V474H228Z') +
  times(3, (layer) => {
    const swell = `q50 -30 100 0${'t100 0'.repeat(7)}`;
    return path(palette[layer + 2], `M${-between(0, 150)} ${516 + layer * 90}${swell}V800H-150Z`);
  });

const skyline = (palette) =>
  times(3, (layer) =>
    times(9, (n) => {
      const top = between(330, 480) + layer * 110;
      return path(palette[layer + 2], `M${n * 76 - layer * 28} ${top}h77V800h-77Z`);
    })
  );

export const SCENES = PALETTES.flatMap((palette) =>
  [hills, peaks, sea, skyline].map((draw) => () => picture(palette, sun(), draw(palette)))
);
