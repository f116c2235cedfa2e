/** A campsite among wooded hills. */
import { farOak, oak, overgrown, pine, stand, tuft } from '../plants';
import type { Scene } from '../scene';
import { bird, cloud, ground, oval, rolling } from '../shapes';

const TRAIL =
  'M150 153H156C140 159 150 163 168 168C190 175 182 186 170 196H122C150 184 168 177 150 170C130 163 134 158 150 153Z';
const TENT = 'M206 174L224 147 254 149 272 172 242 176Z';
const TENT_FRONT = 'M206 174L224 147 242 176Z';
const TENT_DOOR = 'M216 174.5Q222 166 224 155Q226 167 232 175.4Z';

export function woodedHills(): Scene {
  const meadow = rolling(151, 6, 330, 460);
  const foot = rolling(188, 4, 20, 380);
  return {
    zenith: '#1C3538',
    shade: '#3F6B4E',
    sun: { x: 150, y: 90, radius: 24 },
    layers: [
      { tone: 0.03, opacity: 0.35, shapes: [cloud(232, 66, 58), cloud(84, 72, 40)] },
      { tone: 0.39, mist: [88, 125], shapes: [ground(rolling(100, 13, 262, 250))] },
      {
        tone: 0.46,
        mist: [100, 140],
        shapes: [overgrown(farOak, rolling(117, 14, 50, 340), 6, 5)],
      },
      {
        tone: 0.6,
        mist: [118, 160],
        shapes: [overgrown(farOak, rolling(134, 12, 300, 360), 9, 7)],
      },
      {
        tone: 0.72,
        shapes: [
          ground(meadow),
          stand(oak, meadow, 26, 17, [0, 112]),
          stand(oak, meadow, 28, 19, [282, 400]),
        ],
      },
      { tone: 0.6, mist: [190, 152], shapes: [TRAIL] },
      { tone: 0.1, opacity: 0.16, shapes: [oval(222, 178, 30, 4)] },
      { tone: 0.92, shapes: [TENT, bird(200, 62, 5), bird(188, 54, 3.5)] },
      { tone: 0.32, shapes: [TENT_FRONT] },
      { tone: 0, shapes: [TENT_DOOR] },
      {
        tone: 1,
        shapes: [
          overgrown(tuft, foot, 9, 44),
          oak(46, 186, 74),
          pine(322, 187, 50),
          oak(368, 186, 68),
        ],
      },
    ],
  };
}
