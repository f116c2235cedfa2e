/** Open range under the moon, with a windmill, a fence and a dirt road. */
import { farOak, oak, overgrown, stand, tuft } from '../plants';
import type { Scene } from '../scene';
import { box, cloud, ground, oval, polygon, ridge, rolling, steps, type Vertex } from '../shapes';

const BLUFFS =
  'M0 104L36 98 62 100 84 112 130 116 190 112 214 104 262 106 290 96 330 94 356 106 400 108';
const ROAD =
  'M178 138H182C168 144 170 149 186 155C212 165 208 180 196 196H132C166 180 190 168 172 157C156 148 164 142 178 138Z';
const WINDMILL = [
  'M250.5 100H252.5L243 172H240.5ZM251.5 100H253.5L263.5 172H261Z',
  'M248 126L259 146V148L248 128ZM256 126V128L245 148V146Z',
  'M245 147L262 166V168L245 149ZM259 147V149L242 168V166Z',
  'M252 97.4H270L281 92V104L270 98.6H252Z',
  box(245, 120, 14, 1.6),
  oval(252, 98, 2.6),
];

export function prairie(): Scene {
  const pasture = rolling(142, 5, 120, 420);
  const foot = rolling(188, 3, 30, 360);
  const onWheel = (turn: number, reach: number): Vertex => [
    252 + reach * Math.cos((turn * Math.PI) / 6),
    98 + reach * Math.sin((turn * Math.PI) / 6),
  ];
  const vanes = steps(0, 11, 1).map(n =>
    polygon([onWheel(n, 1), onWheel(n - 0.3, 16), onWheel(n + 0.3, 16)]),
  );
  const fence = [
    ...steps(8, 112, 26).map(x => box(x, 160 + x * 0.06, 3.4, 32)),
    'M0 165L116 172V174L0 167.4ZM0 175L116 181V183L0 177.4Z',
  ];
  return {
    zenith: '#1E2C3A',
    shade: '#5F6B55',
    sun: { x: 146, y: 88, radius: 23 },
    layers: [
      { tone: 0.02, opacity: 0.35, shapes: [cloud(84, 78, 46), cloud(214, 64, 58)] },
      { tone: 0.38, mist: [96, 130], shapes: [ridge(BLUFFS)] },
      { tone: 0.48, mist: [120, 150], shapes: [ground(rolling(127, 6, 330, 340))] },
      {
        tone: 0.6,
        mist: [138, 185],
        shapes: [
          ground(pasture),
          oak(92, 138, 22),
          stand(farOak, pasture, 7, 7, [52, 80]),
          stand(farOak, pasture, 7, 7, [320, 372]),
        ],
      },
      { tone: 0.74, shapes: [overgrown(tuft, rolling(168, 5, 320, 480), 6, 34)] },
      { tone: 0.48, mist: [196, 140], shapes: [ROAD] },
      { tone: 0.92, shapes: [...WINDMILL, ...vanes] },
      {
        tone: 1,
        shapes: [overgrown(tuft, foot, 11, 24), stand(tuft, foot, 32, 11, [326, 400]), ...fence],
      },
    ],
  };
}
