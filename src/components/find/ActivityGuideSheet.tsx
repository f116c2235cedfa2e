/** Explains what one activity, or each of them, covers. */
import type { ActivityCode } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { ACTIVITY_INFO } from '../../data/activities';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export function ActivityGuideSheet({
  codes,
  onClose,
}: {
  codes: readonly ActivityCode[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title={codes.length === 1 ? 'What it covers' : 'What each covers'}
      onClose={onClose}
      buttons={<Button grow={1} kind="outlined" label="Got it" onPress={onClose} />}
    >
      <Card>
        {codes.map(code => {
          const { icon, label, generalDescription } = ACTIVITY_INFO[code];
          return <ListRow key={code} icon={icon} title={label} detail={generalDescription} />;
        })}
      </Card>
    </Sheet>
  );
}
