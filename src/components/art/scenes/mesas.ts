/** Desert mesas, and the sun setting through a stone arch. */
import { overgrown, stand, tuft } from '../plants';
import type { Scene } from '../scene';
import { bird, cloud, ground, ridge, rolling } from '../shapes';

const FAR_MESAS =
  'M0 108H30L34 116 52 126H150L164 119 166 110H186L188 119 204 128H286L304 116 307 102H352L355 110H372L376 118 400 124';
const BUTTES =
  'M0 138L44 134 72 114 75 86 80 83H104L107 87 112 88 114 110 118 111 120 88H124L127 114 152 134 190 141H310L338 134 354 122 356 108H363L366 122 400 138';
const BUTTE_FACES = [
  'M100 83H104L107 87 112 88 114 110 118 111 134 136 112 134 103 112Z',
  'M122 88H124L127 114 152 134 142 135 123 114Z',
];
const ARCH =
  'M164 166L176 156 180 146 186 142 185 130 188 124 186 112 191 98 193 84 202 73 214 70 220 65 246 63 256 66 268 66 277 74 280 88 284 98 283 112 279 124 282 130 281 136 289 143 292 151 304 155 312 166H252L261 153 263 143 269 135 268 128 270 122 264 110 262 98 253 87 238 83 224 86 214 96 210 110 211 122 207 132 210 144 216 152 220 166Z';
const ARCH_RIM = [
  'M238 83L224 86 214 96 210 110 211 122 207 132 210 144 216 152 209 151 204 143 202 131 205 121 204 108 209 93 221 83Z',
  'M238 83L255 84 266 96 268 109 273 122 271 128 272 136 266 145 261 153 263 143 269 135 268 128 270 122 264 110 262 98 253 87Z',
];
const SLICKROCK = 'M0 160C50 152 100 166 150 162C190 154 280 152 330 160C360 164 380 158 400 154';
const CACTUS = [
  'M54 192V124a5 5 0 0 1 10 0V192Z',
  'M55 166C44 166 39 161 39 152V141a3.6 3.6 0 0 1 7.2 0V151C46.2 157 49 158.5 55 158.5Z',
  'M63 150C69 150 71 148 71 143V133a3.6 3.6 0 0 1 7.2 0V144C78.2 153 73 157.5 63 157.5Z',
];
const BOULDERS = 'M318 192L324 176 338 171 349 177 354 164 372 158 390 164 400 176V192Z';

export function mesas(): Scene {
  const dunes = rolling(175, 5, 110, 330);
  return {
    zenith: '#35283A',
    shade: '#84483C',
    sun: { x: 238, y: 116, radius: 19 },
    layers: [
      { tone: 0.05, opacity: 0.32, shapes: [cloud(140, 66, 56), cloud(318, 78, 50)] },
      { tone: 0.35, mist: [102, 142], shapes: [ridge(FAR_MESAS)] },
      { tone: 0.56, mist: [100, 156], shapes: [ridge(BUTTES)] },
      { tone: 0.3, opacity: 0.45, shapes: BUTTE_FACES },
      { tone: 0.68, shapes: [ridge(SLICKROCK), ARCH] },
      { tone: 0.4, shapes: ARCH_RIM },
      { tone: 0.84, shapes: [ground(dunes), stand(tuft, dunes, 8, 38), bird(156, 86, 5)] },
      { tone: 1, shapes: [overgrown(tuft, rolling(189, 3, 20, 380), 15, 56), ...CACTUS, BOULDERS] },
    ],
  };
}
