/** Ridge behind ridge of misty conifers, with a fire lookout. */
import { farPine, overgrown, pine, stand } from '../plants';
import type { Scene } from '../scene';
import { bird, box, ground, ridge, rolling } from '../shapes';

const FAR_RIDGE = 'M0 96L40 80 84 96 120 92 170 108 232 96 300 76 346 92 400 82';
const LOOKOUT = [
  'M221 66L234 58 247 66Z',
  box(224, 66, 2, 7),
  box(233, 66, 2, 7),
  box(242, 66, 2, 7),
  box(224, 72, 20, 5),
  box(220, 76, 28, 2),
  'M226 78H228L222 122H220ZM240 78H242L248 122H246Z',
  'M227 78L243 92V93.5L227 79.5ZM241 78V79.5L225 93.5V92Z',
  'M225 93L245 109V110.5L225 94.5ZM243 93V94.5L223 110.5V109Z',
];

export function deepForest(): Scene {
  const foot = rolling(189, 4, 0, 400);
  return {
    zenith: '#14302F',
    shade: '#27665A',
    sun: { x: 156, y: 86, radius: 23 },
    layers: [
      { tone: 0.41, mist: [80, 122], shapes: [ridge(FAR_RIDGE)] },
      {
        tone: 0.49,
        mist: [102, 136],
        shapes: [overgrown(farPine, rolling(117, 9, 40, 300), 11, 5)],
      },
      {
        tone: 0.66,
        mist: [114, 150],
        shapes: [overgrown(farPine, rolling(133, 13, 250, 340), 16, 6), ...LOOKOUT],
      },
      {
        tone: 0.76,
        mist: [140, 176],
        shapes: [overgrown(farPine, rolling(156, 11, 70, 400), 23, 8)],
      },
      {
        tone: 0.85,
        shapes: [
          overgrown(pine, rolling(178, 8, 350, 380), 32, 12),
          bird(112, 62, 5),
          bird(100, 70, 3.5),
        ],
      },
      {
        tone: 1,
        shapes: [
          ground(foot),
          stand(pine, foot, 88, 26, [4, 60]),
          pine(92, 192, 48),
          pine(306, 192, 54),
          stand(pine, foot, 86, 27, [340, 400]),
        ],
      },
    ],
  };
}
