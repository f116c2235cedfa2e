/** The fixed codes for activities and land types. */
import { z } from 'zod';

export const ACTIVITY_CODES = [
  'auto_touring',
  'baseball',
  'basketball',
  'bicycling',
  'bird_watching',
  'boating',
  'camping',
  'caving',
  'climbing',
  'disc_golf',
  'dog_run',
  'fishing',
  'football_soccer',
  'golfing',
  'hiking',
  'historic_cultural',
  'horseback_riding',
  'hunting',
  'off_highway_vehicle',
  'picnicking',
  'playgrounds',
  'recreation_facility',
  'running_track',
  'rving',
  'skate_park',
  'tennis',
  'volleyball',
  'water_sports',
  'wildlife_watching',
  'winter_sports',
] as const;

export const LAND_TYPES = [
  'national_park',
  'state_park',
  'local_park',
  'national_forest',
  'wildlife_refuge',
  'blm_site',
  'usace_area',
  'other_federal',
] as const;

export const activityCodeSchema = z.enum(ACTIVITY_CODES);
export const landTypeSchema = z.enum(LAND_TYPES);

export type ActivityCode = z.infer<typeof activityCodeSchema>;
export type LandType = z.infer<typeof landTypeSchema>;
