/** Path data for land, water and sky. Every outline runs clockwise, so overlaps leave no holes. */
import { SCENE_HEIGHT, SCENE_WIDTH } from './scene';

export type Vertex = [x: number, y: number];

/** The ground's y at each x. */
export type Contour = (x: number) => number;

/** From 0 to 1: irregular to the eye, and the same on every draw. */
export function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9 + 1) * 437.5) % 1;
}

export function steps(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, n) => from + n * step);
}

export function polygon(vertices: Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function box(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  const arcTo = (end: number): string =>
    `A${rx.toFixed(2)} ${ry.toFixed(2)} 0 0 1 ${end.toFixed(2)} ${y.toFixed(1)}`;
  return `M${(x - rx).toFixed(2)} ${y.toFixed(1)}${arcTo(x + rx)}${arcTo(x - rx)}Z`;
}

/** A level bar with round ends, centered on x: a wisp of cloud or a glint on water. */
export function streak(x: number, y: number, width: number, thickness: number): string {
  const cap = `a${thickness / 2} ${thickness / 2} 0 0 1 0`;
  return `M${x - width / 2} ${y}h${width}${cap} ${thickness}h${-width}${cap} ${-thickness}Z`;
}

export function cloud(x: number, y: number, width: number): string {
  return streak(x, y, width, 4) + streak(x + width * 0.14, y - 3.5, width * 0.45, 5);
}

/** The sun's path on water, narrowing from the first y to the second. */
export function glints(x: number, from: number, to: number): string[] {
  return steps(from, to, 5).map(y => {
    const width = (34 + scatter(y) * 22) * (1 - (0.8 * (y - from)) / (to - from));
    return streak(x + scatter(y + 1) * 10 - 5, y, width, 1.8);
  });
}

/** Hills about a level, with a crest at `crestX` and the next one `span` further on. */
export function rolling(level: number, rise: number, crestX: number, span: number): Contour {
  return x => level - rise * Math.cos(((x - crestX) / span) * 2 * Math.PI);
}

/** Fills a skyline, drawn from the left edge to the right, down past the scene's foot. */
export function ridge(skyline: string): string {
  return `${skyline}V${SCENE_HEIGHT + 2}H0Z`;
}

export function ground(contour: Contour): string {
  const skyline = steps(0, SCENE_WIDTH, 8).map(x => `${x} ${contour(x).toFixed(2)}`);
  return ridge(`M${skyline.join('L')}`);
}

export function bird(x: number, y: number, wing: number): string {
  const at = (dx: number, dy: number): string =>
    `${(x + dx * wing).toFixed(1)} ${(y + dy * wing).toFixed(1)}`;
  const upper = `Q${at(-0.35, -0.7)} ${at(0, -0.1)}Q${at(0.35, -0.8)} ${at(1, -0.55)}`;
  const lower = `Q${at(0.4, -0.45)} ${at(0, 0.28)}Q${at(-0.4, -0.35)} ${at(-1, -0.4)}`;
  return `M${at(-1, -0.4)}${upper}${lower}Z`;
}
