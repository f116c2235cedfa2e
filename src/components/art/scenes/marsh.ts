/** A marsh at dusk, with a heron in the shallows and geese overhead. */
import { cattail, farOak, overgrown, stand, tuft } from '../plants';
import type { Scene } from '../scene';
import { bird, cloud, glints, ground, oval, ridge, rolling, steps, streak } from '../shapes';

const HERON = [
  'M128 156C132 146 139 138 149 137C153 137 153 134 150 130C146 124 148 117 154 117C157 117 158 118 160 119L171 122 158 122.6C153 122.6 153 125 155 129C160 137 158 145 152 150C146 155 137 155 128 156Z',
  'M151 118.5L143 120 152 117Z',
  'M142 152H143.6L142.4 163 143.4 176H142.2L141 163ZM146.4 151H148L148 163 150.4 176H149.2L146.6 163Z',
];

export function marsh(): Scene {
  const foot = rolling(189, 4, 0, 400);
  const geese = steps(-3, 3, 1).map(n => bird(190 - Math.abs(n) * 17 + n * 3, 68 + n * 5.5, 5.5));
  return {
    zenith: '#262846',
    shade: '#56587F',
    sun: { x: 232, y: 104, radius: 25 },
    layers: [
      { tone: 0.03, opacity: 0.35, shapes: [cloud(296, 78, 56), cloud(92, 92, 48)] },
      { tone: 0.35, mist: [105, 135], shapes: [ground(rolling(116, 7, 60, 330))] },
      { tone: 0.56, shapes: [overgrown(farOak, rolling(127, 3, 20, 420), 8, 6)] },
      { tone: 0.47, mist: [185, 131], shapes: [ridge('M0 131H400')] },
      {
        tone: 0.02,
        opacity: 0.8,
        shapes: [...glints(232, 134, 174), streak(146, 175.5, 26, 1), streak(148, 179, 12, 1)],
      },
      {
        tone: 0.6,
        shapes: [
          oval(40, 144, 74, 3),
          stand(tuft, () => 141, 11, 8, [0, 100]),
          oval(356, 148, 78, 3),
          stand(tuft, () => 145, 12, 8, [292, 400]),
        ],
      },
      {
        tone: 0.78,
        shapes: [
          oval(20, 168, 84, 4),
          stand(tuft, () => 164, 18, 10, [0, 92]),
          oval(360, 171, 88, 4),
          stand(tuft, () => 167, 18, 10, [286, 400]),
          ...geese,
        ],
      },
      {
        tone: 1,
        shapes: [
          overgrown(tuft, foot, 10, 30),
          stand(cattail, foot, 66, 13, [4, 72]),
          stand(cattail, foot, 62, 13, [326, 400]),
          ...HERON,
        ],
      },
    ],
  };
}
