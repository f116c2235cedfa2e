/** A town green with a bandstand, a bench and a lamp, under the town's roofs. */
import { farOak, oak, overgrown, poplar } from '../plants';
import type { Scene } from '../scene';
import { box, cloud, ground, oval, ridge, rolling, steps } from '../shapes';

const ROOFS =
  'M0 112H18V102H40V114L52 105 64 114V98H86V110H94L104 102 113 109V88H115L121 60 127 88H129V106H146L154 114H162V100H166V96H182V100H186V116L198 107 210 116H222V110H244V118L256 109 268 118V104H290V94H310V112L322 103 334 112H346V100H370V110H400';
const BANDSTAND_ROOF =
  'M140 138Q158 132 166 122V118H168V114H169V118H171V122Q179 132 197 138V140.5H140Z';
const WALK = 'M162 162H175C182 170 222 174 226 196H164C178 180 164 172 162 162Z';
const LAMP =
  'M293 190L294.6 178V142H297.4V178L299 190ZM289 131L296 125 303 131ZM292 140H300V142.5H292Z';
const LAMP_GLASS = 'M290.5 131H301.5L299.5 140H292.5Z';
const KITE = 'M186 52L193 60 182 72 179 58Z';
const KITE_TAIL = 'M182 72C182 80 172 78 172 88C171 77 181 79 181.4 71Z';

export function townGreen(): Scene {
  const windows = [69, 77, 168, 176, 274, 282, 295, 302, 352, 360].flatMap(x => [
    box(x, 107, 3, 4),
    box(x, 115, 3, 4),
  ]);
  const bandstand = [
    BANDSTAND_ROOF,
    ...[145, 159, 176, 190].map(x => box(x, 140, 2, 18)),
    box(145, 151, 16, 1.2),
    box(176, 151, 16, 1.2),
    box(142, 157, 53, 5),
  ];
  const bench = [
    ...steps(166, 174, 4).map(y => box(240, y, 40, 2.6)),
    box(237, 179, 46, 2.8),
    box(243, 165, 2.4, 27),
    box(274.6, 165, 2.4, 27),
  ];
  return {
    zenith: '#213630',
    shade: '#506E42',
    sun: { x: 236, y: 92, radius: 23 },
    layers: [
      { tone: 0.03, opacity: 0.32, shapes: [cloud(80, 70, 46), cloud(290, 62, 54)] },
      { tone: 0.52, mist: [95, 140], shapes: [ridge(ROOFS)] },
      { tone: 0.06, opacity: 0.8, shapes: [...windows, oval(121, 95, 3.2)] },
      {
        tone: 0.61,
        mist: [126, 152],
        shapes: [overgrown(farOak, rolling(137, 3, 40, 300), 13, 10)],
      },
      {
        tone: 0.7,
        shapes: [
          ground(rolling(160, 4, 170, 460)),
          poplar(104, 159, 42),
          poplar(120, 158, 32),
          oak(222, 158, 30),
          poplar(322, 163, 40),
        ],
      },
      { tone: 0.52, mist: [196, 162], shapes: [WALK] },
      { tone: 0.88, shapes: bandstand },
      { tone: 0.05, opacity: 0.2, shapes: [oval(296, 135, 14)] },
      { tone: 0, shapes: [LAMP_GLASS, KITE, KITE_TAIL] },
      {
        tone: 1,
        shapes: [
          ground(rolling(188, 2, 0, 400)),
          oak(44, 187, 80),
          oak(372, 187, 74),
          LAMP,
          ...bench,
        ],
      },
    ],
  };
}
