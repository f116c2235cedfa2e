/** One activity in the picker. It reads its own state, so a tap redraws only this tile. */
import type { ActivityCode } from '@nearlands/contract';
import { memo, type ReactElement } from 'react';
import { ACTIVITY_INFO } from '../../data/activities';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toggleActivity } from '../../store/search/thunks';
import { Tile } from '../common/Tile';

interface Props {
  code: ActivityCode;
  onExplain: (codes: ActivityCode[]) => void;
}

export const ActivityTile = memo(function ActivityTile({ code, onExplain }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isChosen = useAppSelector(state => state.filters.activities.includes(code));
  const { icon, label, generalDescription } = ACTIVITY_INFO[code];
  return (
    <Tile
      role="checkbox"
      icon={icon}
      label={label}
      isChosen={isChosen}
      accessibilityHint={generalDescription}
      onPress={() => void dispatch(toggleActivity(code))}
      onLongPress={() => onExplain([code])}
    />
  );
});
