/** Each land type's scene, built when it is first shown. */
import type { LandType } from '@nearlands/contract';
import type { Scene } from '../scene';
import { deepForest } from './deepForest';
import { lake } from './lake';
import { marsh } from './marsh';
import { mesas } from './mesas';
import { peaks } from './peaks';
import { prairie } from './prairie';
import { townGreen } from './townGreen';
import { woodedHills } from './woodedHills';

const BUILDERS: Record<LandType, () => Scene> = {
  national_park: peaks,
  state_park: woodedHills,
  local_park: townGreen,
  national_forest: deepForest,
  wildlife_refuge: marsh,
  blm_site: mesas,
  usace_area: lake,
  other_federal: prairie,
};

const built: Partial<Record<LandType, Scene>> = {};

export function sceneOf(landType: LandType): Scene {
  return (built[landType] ??= BUILDERS[landType]());
}
