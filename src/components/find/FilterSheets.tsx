/** The sheets that choose the radius and the land types. */
import { LAND_TYPES } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatDistanceWithUnit, RADIUS_STEPS_MI } from '../../rules/distance';
import { selectFilters } from '../../store/search/filters';
import { changeFilters, toggleLandType } from '../../store/search/thunks';
import { selectUnit } from '../../store/settings';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface Props {
  onClose: () => void;
}

export function RadiusSheet({ onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  const { radiusMi } = useAppSelector(selectFilters);

  function choose(step: number): void {
    void dispatch(changeFilters({ radiusMi: step }));
    onClose();
  }

  return (
    <Sheet title="Search radius" onClose={onClose}>
      <Card>
        {RADIUS_STEPS_MI.map(step => (
          <ListRow
            key={step}
            role="radio"
            aria-checked={step === radiusMi}
            icon={step === radiusMi ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={step === radiusMi ? colors.leaf : colors.softInk}
            title={formatDistanceWithUnit(step, unit)}
            trailing={false}
            onPress={() => choose(step)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function LandTypeSheet({ onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { landTypes } = useAppSelector(selectFilters);
  const buttons = (
    <>
      <Button
        grow={1}
        kind="outlined"
        label="Clear"
        onPress={() => void dispatch(changeFilters({ landTypes: [] }))}
      />
      <Button grow={2} label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Land types" onClose={onClose} buttons={buttons}>
      <Card>
        {LAND_TYPES.map(landType => {
          const { icon, color, label } = LAND_TYPE_INFO[landType];
          const isChosen = landTypes.includes(landType);
          const box = isChosen ? (
            <Icon name="checkbox-marked" />
          ) : (
            <Icon name="checkbox-blank-outline" color={colors.softInk} />
          );
          return (
            <ListRow
              key={landType}
              role="checkbox"
              aria-checked={isChosen}
              icon={icon}
              iconColor={color}
              title={label}
              trailing={box}
              onPress={() => void dispatch(toggleLandType(landType))}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
