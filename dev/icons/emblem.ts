/** The app's emblem as SVG: the national park scene's summit and sun, bold enough for an icon. */
import { pine } from '../../src/components/art/plants';
import { paletteOf } from '../../src/components/art/scene';
import {
  peaks,
  RANGE,
  SHADED_SNOW,
  SUNLIT_FACES,
  SUNLIT_SNOW,
} from '../../src/components/art/scenes/peaks';
import { box, ground, oval, ridge, rolling } from '../../src/components/art/shapes';
import { LAND_TYPE_INFO } from '../../src/data/landTypes';

/** The square of the scene that an icon shows. */
const CENTER = { x: 178, y: 84 };
const SIDE = 132;

/** An Android adaptive layer is 108 dp wide, and a launcher shows the middle 72. */
const ADAPTIVE_SIDE = (SIDE * 108) / 72;

const { colorAt } = paletteOf(peaks(), LAND_TYPE_INFO.national_park.color);

const SUN = oval(205, 66, 21);
const DISC = oval(CENTER.x, CENTER.y, SIDE / 2 - 2);
const PINES = [pine(146, 136, 46), pine(166, 139, 30), pine(213, 137, 38)];
const FOOT = [ground(rolling(134, 4, 100, 170)), ...PINES];

const fill = (color: string, ...shapes: string[]): string =>
  `<path fill="${color}" d="${shapes.join('')}"/>`;

const rim = (color: string, width: number): string =>
  `<path fill="none" stroke="${color}" stroke-width="${width}" d="${DISC}"/>`;

const sky = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-10" y2="95">
    <stop stop-color="${colorAt(0.36)}"/>
    <stop offset="0.6" stop-color="${colorAt(0.22)}"/>
    <stop offset="1" stop-color="${colorAt(0.17)}"/>
  </linearGradient>
  ${fill('url(#sky)', box(0, -100, 400, 400))}${fill(colorAt(0), SUN)}`;

const land = [
  fill(colorAt(0.72), ridge(RANGE)),
  fill(colorAt(0.54), ...SUNLIT_FACES),
  `<g opacity="0.6">${fill(colorAt(0), ...SHADED_SNOW)}</g>`,
  fill(colorAt(0), ...SUNLIT_SNOW.slice(0, 1)),
  fill(colorAt(0.95), ...FOOT),
].join('');

/** One color: each nearer shape is cut from those behind it by a thin gap. */
const silhouette = `
  <mask id="cuts">
    <g stroke="black" stroke-width="9" stroke-linejoin="round" paint-order="stroke">
      ${fill('white', SUN)}${fill('white', ridge(RANGE))}
    </g>
    ${fill('black', pine(160, 132, 54), pine(190, 135, 38))}
  </mask>
  <g mask="url(#cuts)">${fill('white', DISC)}</g>${rim('white', 7)}`;

function svg(content: string, side: number): string {
  const viewBox = [CENTER.x - side / 2, CENTER.y - side / 2, side, side].join(' ');
  return `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`;
}

export const emblem = {
  square: svg(sky + land, SIDE),
  round: svg(
    `<clipPath id="disc"><path d="${DISC}"/></clipPath><g clip-path="url(#disc)">${sky}${land}</g>${rim(colorAt(0), 3.5)}`,
    SIDE,
  ),
  background: svg(sky, ADAPTIVE_SIDE),
  foreground: svg(land, ADAPTIVE_SIDE),
  monochrome: svg(silhouette, ADAPTIVE_SIDE * 1.45),
};
