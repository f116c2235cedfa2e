/** Snowy peaks over a river valley. */
import { farPine, overgrown, pine, stand } from '../plants';
import type { Scene } from '../scene';
import { bird, cloud, ground, oval, ridge, rolling, scatter, steps } from '../shapes';

const FAR_RANGE =
  'M0 98L22 86 50 100 120 92 206 104 232 113 262 103 280 108 338 82 362 94 380 86 400 96';
export const RANGE =
  'M0 122L30 104 46 110 70 91 78 88 92 74 112 88 128 70 136 67 156 42 174 64 181 70 190 65 208 90 218 96 240 122 266 114 284 100 291 98 304 87 330 110 352 103 400 126';
export const SUNLIT_FACES = [
  'M156 42L174 64 181 70 190 65 208 90 218 96 240 122 252 150H186L172 118 177 104 160 86 165 74 154 60Z',
  'M92 74L112 88 124 108 142 128 148 150H116L102 114 105 102 92 89 95 83Z',
  'M304 87L301 99 306 108 294 122 296 150H252L240 122 266 114 284 100 291 98Z',
  'M30 104L46 110 66 136H44L33 119Z',
];
const GULLY = 'M190 65L189 80 198 94 195 104 210 132 188 106 188 95 180 82 181 70Z';
export const SHADED_SNOW = [
  'M156 42L165 74 160 86 153 74 146 83 143 73 131 81 128 70 136 67Z',
  'M92 74L95 83 92 89 87 86 81 93 78 88Z',
];
export const SUNLIT_SNOW = [
  'M156 42L174 64 181 70 180 82 173 73 171 84 165 74 154 60Z',
  'M190 65L201 80 195 78 194 87 189 80Z',
  'M92 74L108 85 102 85 101 92 95 83Z',
];
const RIVER =
  'M232 150H240C222 154 226 157 242 161C268 168 246 175 228 180C214 184 222 190 240 196H160C150 184 186 177 214 172C238 168 232 165 222 161C208 156 218 152 232 150Z';

export function peaks(): Scene {
  const slopes = rolling(168, 16, 20, 390);
  const foot = rolling(189, 4, 0, 400);
  const stars = steps(10, 390, 10).map(x =>
    oval(x, -160 + scatter(x) * 135, 0.4 + scatter(x + 3) * 0.5),
  );
  return {
    zenith: '#1B3334',
    shade: '#456650',
    sun: { x: 243, y: 92, radius: 24 },
    layers: [
      { tone: 0, opacity: 0.55, shapes: stars },
      { tone: 0.05, opacity: 0.3, shapes: [cloud(96, 54, 50), cloud(300, 58, 62)] },
      { tone: 0.8, shapes: [bird(214, 52, 5), bird(228, 45, 3.6)] },
      { tone: 0.31, mist: [85, 135], shapes: [ridge(FAR_RANGE)] },
      { tone: 0.64, mist: [80, 140], shapes: [ridge(RANGE)] },
      { tone: 0.5, mist: [140, 70], shapes: SUNLIT_FACES },
      { tone: 0.53, mist: [80, 132], shapes: [GULLY] },
      { tone: 0.02, opacity: 0.5, shapes: SHADED_SNOW },
      { tone: 0.02, shapes: SUNLIT_SNOW },
      {
        tone: 0.6,
        mist: [128, 160],
        shapes: [overgrown(farPine, rolling(140, 8, 50, 350), 9, 4)],
      },
      {
        tone: 0.68,
        shapes: [
          ridge('M0 150H400'),
          stand(farPine, () => 150, 14, 6, [0, 206]),
          stand(farPine, () => 150, 14, 6, [262, 400]),
        ],
      },
      { tone: 0.3, mist: [190, 150], shapes: [RIVER] },
      {
        tone: 0.8,
        shapes: [
          ground(slopes),
          stand(pine, slopes, 26, 10, [0, 140]),
          stand(pine, slopes, 26, 10, [286, 400]),
        ],
      },
      {
        tone: 1,
        shapes: [
          ground(foot),
          pine(20, 187, 76),
          pine(56, 188, 62),
          pine(84, 190, 40),
          pine(316, 190, 42),
          pine(346, 188, 68),
          pine(384, 187, 80),
        ],
      },
    ],
  };
}
