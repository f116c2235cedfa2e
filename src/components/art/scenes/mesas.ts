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
  'M168 164C182 156 186 146 187 132C188 120 186 112 190 100C193 86 198 74 210 69C222 63 246 62 260 67C274 71 279 84 282 98C285 112 284 122 289 134C292 146 298 154 314 162L258 164C266 154 268 144 266 134C264 126 267 116 263 104C260 90 250 82 237 82C222 82 212 92 208 106C205 116 206 124 203 132C202 142 206 154 214 164Z';
const ARCH_RIM =
  'M203 132C206 124 205 116 208 106C212 92 222 82 237 82C250 82 260 90 263 104C267 116 264 126 266 134C268 144 266 152 261 159C271 150 272 142 270 132C269 122 271 114 267 101C263 86 252 78 237 78C220 78 208 89 204 105C202 114 203 124 203 132Z';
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
    sun: { x: 235, y: 114, radius: 19 },
    layers: [
      { tone: 0.05, opacity: 0.32, shapes: [cloud(140, 66, 56), cloud(318, 78, 50)] },
      { tone: 0.35, mist: [102, 142], shapes: [ridge(FAR_MESAS)] },
      { tone: 0.56, mist: [100, 156], shapes: [ridge(BUTTES)] },
      { tone: 0.3, opacity: 0.45, shapes: BUTTE_FACES },
      { tone: 0.68, shapes: [ridge(SLICKROCK), ARCH] },
      { tone: 0.4, shapes: [ARCH_RIM] },
      { tone: 0.84, shapes: [ground(dunes), stand(tuft, dunes, 8, 38), bird(156, 86, 5)] },
      { tone: 1, shapes: [overgrown(tuft, rolling(189, 3, 20, 380), 15, 56), ...CACTUS, BOULDERS] },
    ],
  };
}
