/** A lake between headlands, with a sailboat and a dock. */
import { farPine, pine, stand } from '../plants';
import type { Scene } from '../scene';
import { bird, box, cloud, glints, ridge, steps, streak } from '../shapes';

const FAR_HILLS =
  'M0 92C30 80 56 84 84 98C112 110 140 116 172 114C210 110 236 88 272 86C310 84 340 104 400 92';
const NEAR_HILLS =
  'M0 106C40 102 84 118 132 130H206C252 124 290 106 330 106C360 106 380 112 400 110';
const HEADLANDS = [
  'M0 130C40 130 84 136 116 143C80 147 30 148 0 148Z',
  'M400 152C360 152 310 150 276 146C310 138 360 132 400 132Z',
];
const SAILS = [
  'M229 108C240 120 247 138 249 154H229Z',
  'M226.5 114V154H208C212 140 218 126 226.5 114Z',
];
const HULL = 'M205 157H252L246 164H213ZM227 105H228.5V158H227Z';
const SHORE = 'M0 172C30 172 60 182 96 188C170 196 260 194 310 187C346 182 372 176 400 176';

export function lake(): Scene {
  const dock = [box(40, 171, 88, 3), ...steps(70, 124, 18).map(x => box(x, 166, 3, 18))];
  const ripples = [
    streak(230, 167, 44, 1.4),
    streak(234, 171, 26, 1.4),
    streak(300, 162, 30, 1),
    streak(80, 156, 36, 1),
  ];
  return {
    zenith: '#182E44',
    shade: '#356078',
    sun: { x: 160, y: 96, radius: 24 },
    layers: [
      { tone: 0.03, opacity: 0.35, shapes: [cloud(244, 64, 60), cloud(104, 76, 44)] },
      { tone: 0.42, mist: [88, 130], shapes: [ridge(FAR_HILLS)] },
      { tone: 0.6, mist: [104, 146], shapes: [ridge(NEAR_HILLS)] },
      { tone: 0.46, mist: [185, 130], shapes: [ridge('M0 130H400')] },
      { tone: 0.02, opacity: 0.8, shapes: glints(160, 133, 173) },
      { tone: 0.1, opacity: 0.4, shapes: ripples },
      {
        tone: 0.72,
        shapes: [
          ...HEADLANDS,
          stand(farPine, x => 130 + x * 0.1, 18, 6, [0, 92]),
          stand(farPine, x => 172 - x * 0.1, 19, 6, [298, 400]),
          bird(204, 72, 5),
          bird(216, 81, 3.5),
        ],
      },
      { tone: 0, shapes: SAILS },
      { tone: 0.88, shapes: [HULL] },
      {
        tone: 1,
        shapes: [
          ridge(SHORE),
          ...dock,
          pine(14, 175, 70),
          pine(44, 178, 52),
          pine(346, 184, 56),
          pine(380, 180, 74),
        ],
      },
    ],
  };
}
