/** A land type's name in its color. */
import type { LandType } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { Badge } from '../common/Badge';

export function LandTypeBadge({ landType }: { landType: LandType }): ReactElement {
  const { label, color } = LAND_TYPE_INFO[landType];
  return <Badge label={label} color={color} />;
}
