/** How each land type is named and drawn. */
import type { LandType } from '@nearlands/contract';
import type { IconName } from '../types/icon';

interface LandTypeInfo {
  label: string;
  color: string;
  icon: IconName;
}

export const LAND_TYPE_INFO: Record<LandType, LandTypeInfo> = {
  national_park: { label: 'National park', color: '#E3B56B', icon: 'image-filter-hdr' },
  state_park: { label: 'State park', color: '#A3CF9A', icon: 'tree' },
  local_park: { label: 'Local park', color: '#D3DB7C', icon: 'bench-back' },
  national_forest: { label: 'National forest', color: '#6FCBA5', icon: 'forest' },
  wildlife_refuge: { label: 'Wildlife refuge', color: '#C4B2F0', icon: 'duck' },
  blm_site: { label: 'BLM land', color: '#F0A47C', icon: 'cactus' },
  usace_area: { label: 'Army Corps area', color: '#86C5E8', icon: 'waves' },
  other_federal: { label: 'Other federal', color: '#C9C4B8', icon: 'shield-star' },
};
