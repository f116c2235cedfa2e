/** A row that names a place. */
import type { ReactElement, ReactNode } from 'react';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { dotted } from '../../rules/words';
import type { PlaceMention } from '../../types/place';
import { ListRow } from '../common/ListRow';

interface Props {
  place: PlaceMention;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PlaceMentionRow({ place, ...row }: Props): ReactElement {
  const { icon, color, label } = LAND_TYPE_INFO[place.landType];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={place.name}
      detail={dotted(label, place.state)}
      {...row}
    />
  );
}
