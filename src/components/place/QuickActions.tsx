/** Directions, and Call when the place has a number that can be dialed. */
import type { Place } from '@nearlands/contract';
import { type ReactElement, useMemo } from 'react';
import { useHandOffs } from '../../hooks/useHandOffs';
import type { Destination } from '../../rules/handOffs';
import { readPhone } from '../../rules/phone';
import { Button, ButtonRow } from '../common/Button';

export function QuickActions({
  destination,
  phones,
}: {
  destination: Destination;
  phones?: Place['phones'];
}): ReactElement {
  const { dial, openDirections } = useHandOffs();
  const dialUrl = useMemo(
    () => phones?.map(phone => readPhone(phone.number).dialUrl).find(Boolean),
    [phones],
  );
  return (
    <ButtonRow>
      <Button
        grow={1}
        icon="directions"
        label="Directions"
        onPress={() => openDirections(destination)}
      />
      {dialUrl && (
        <Button
          grow={1}
          kind="outlined"
          icon="phone-outline"
          label="Call"
          onPress={() => dial(dialUrl)}
        />
      )}
    </ButtonRow>
  );
}
