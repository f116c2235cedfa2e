/** What a landscape is made of, and how its colors follow from its land type's. */
import { colors } from '../../theme';

/** Scenes are drawn on this grid, with y running down. More sky lies above y = 0. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 200;
export const HORIZON = 125;

export interface Layer {
  shapes: string[];
  /** From 0, the sun's light, through the land type's color and the shade, to 1, the canvas. */
  tone: number;
  opacity?: number;
  /** The layer pales into mist from the first y to the second. */
  mist?: [number, number];
}

export interface Scene {
  /** The top of the sky, dark enough for the status bar's light text. */
  zenith: string;
  /** The middle distance. */
  shade: string;
  sun: { x: number; y: number; radius: number };
  /** Farthest first. */
  layers: Layer[];
}

const SUNLIGHT = '#FFF6DF';
const LAND_TONE = 0.2;
const SHADE_TONE = 0.6;

/** How far down the sky, and how much of the land's color has come in by there. */
const SKY_BLEND = [
  [0, 0],
  [0.16, 0.08],
  [0.32, 0.23],
  [0.48, 0.47],
  [0.66, 0.79],
  [0.82, 1],
] as const;

function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map(at => {
    const read = (color: string): number => parseInt(color.slice(at, at + 2), 16);
    const value = Math.round(read(from) + (read(to) - read(from)) * share);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export interface Palette {
  /** Gradient stops, from the top of the picture to the horizon. */
  sky: { offset: number; color: string }[];
  colorAt: (tone: number) => string;
}

export function paletteOf({ zenith, shade }: Scene, landColor: string): Palette {
  function colorAt(tone: number): string {
    if (tone < LAND_TONE) return mix(landColor, SUNLIGHT, 0.85 * (1 - tone / LAND_TONE));
    if (tone < SHADE_TONE) {
      return mix(landColor, shade, (tone - LAND_TONE) / (SHADE_TONE - LAND_TONE));
    }
    return mix(shade, colors.canvas, (tone - SHADE_TONE) / (1 - SHADE_TONE));
  }
  const sky = [
    ...SKY_BLEND.map(([offset, share]) => ({ offset, color: mix(zenith, landColor, share) })),
    { offset: 1, color: colorAt(0.12) },
  ];
  return { sky, colorAt };
}
