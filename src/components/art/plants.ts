/** Path data for trees and grasses. Each stands on (x, y). */
import { type Contour, ground, oval, polygon, scatter, steps, type Vertex } from './shapes';
import { SCENE_WIDTH } from './scene';

type Plant = (x: number, y: number, height: number) => string;

/** A plant from its right half, tip to root, as shares of its height across and up. */
function mirrored(half: Vertex[]): Plant {
  const outline = [...half, ...half.map(([across, up]): Vertex => [-across, up]).reverse()];
  return (x, y, height) =>
    polygon(outline.map(([across, up]) => [x + across * height, y - up * height]));
}

function conifer(tiers: number): Plant {
  const boughs = steps(1, tiers, 1).flatMap((tier): Vertex[] => {
    const reach = 0.03 + (0.21 * tier) / tiers;
    const up = 1 - (0.88 * tier) / tiers;
    return [
      [reach, up],
      [tier === tiers ? 0.022 : reach * 0.45, up + 0.02],
    ];
  });
  return mirrored([[0, 1], ...boughs, [0.022, -0.1]]);
}

export const pine = conifer(6);
export const farPine = conifer(3);

const trunk = mirrored([
  [0.02, 0.5],
  [0.032, 0.08],
  [0.07, -0.06],
]);

/** Each clump of leaves: across, up and radius. */
const CROWN = [
  [0, 0.79, 0.21],
  [-0.2, 0.66, 0.17],
  [0.2, 0.68, 0.16],
  [-0.29, 0.47, 0.14],
  [0.3, 0.49, 0.15],
  [-0.1, 0.45, 0.18],
  [0.11, 0.47, 0.19],
] as const;

export const oak: Plant = (x, y, height) =>
  trunk(x, y, height) +
  CROWN.map(([across, up, radius]) =>
    oval(x + across * height, y - up * height, radius * height),
  ).join('');

export const farOak: Plant = (x, y, height) => oval(x, y - height * 0.2, height * 0.58);

export const poplar: Plant = (x, y, height) =>
  trunk(x, y, height * 0.7) + oval(x, y - height * 0.58, height * 0.16, height * 0.42);

function blade(x: number, y: number, height: number, lean: number): string {
  const bend = (y - height * 0.65).toFixed(1);
  const tip = `${(x + lean).toFixed(1)} ${(y - height).toFixed(1)}`;
  const root = (y + 3).toFixed(1);
  return `M${x - 1} ${root}Q${x - 0.8} ${bend} ${tip}Q${x + 0.8} ${bend} ${x + 1} ${root}Z`;
}

export const tuft: Plant = (x, y, height) =>
  steps(-2, 2, 1)
    .map(n => blade(x + n * 1.5, y, height * (0.6 + 0.4 * scatter(x + n)), n * height * 0.17))
    .join('');

export const cattail: Plant = (x, y, height) =>
  blade(x, y, height, 0) +
  oval(x, y - height * 0.78, 2.2, height * 0.11) +
  tuft(x, y, height * 0.7);

/** Plants of uneven height and spacing along a contour, between two x. */
export function stand(
  plant: Plant,
  contour: Contour,
  height: number,
  spacing: number,
  [from, to] = [0, SCENE_WIDTH],
): string {
  return steps(from, to, spacing)
    .map(slot => {
      const x = Math.round(slot + (scatter(slot + height) - 0.5) * spacing * 0.7);
      return plant(x, contour(x) + height * 0.2, height * (0.75 + 0.5 * scatter(slot * height)));
    })
    .join('');
}

/** Ground that is overgrown from edge to edge. */
export function overgrown(plant: Plant, contour: Contour, height: number, spacing: number): string {
  return ground(contour) + stand(plant, contour, height, spacing);
}
