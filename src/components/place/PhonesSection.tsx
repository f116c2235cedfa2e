/** A place's phone numbers. One that cannot be read as a US number is plain text. */
import type { Place } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { useHandOffs } from '../../hooks/useHandOffs';
import { readPhone } from '../../rules/phone';
import { ListRow } from '../common/ListRow';
import { RowsSection } from '../common/RowsSection';

export function PhonesSection({ phones }: Pick<Place, 'phones'>): ReactElement {
  const { dial } = useHandOffs();
  return (
    <RowsSection title="Phone numbers">
      {phones.map(({ label, number }, index) => {
        const { text, dialUrl } = readPhone(number);
        return (
          <ListRow
            key={index}
            icon="phone-outline"
            title={text}
            detail={label}
            onPress={dialUrl ? () => dial(dialUrl) : undefined}
          />
        );
      })}
    </RowsSection>
  );
}
