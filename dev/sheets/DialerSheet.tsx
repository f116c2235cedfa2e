/** The dialer, with the number of a tel: URL ready to call. */
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ReactElement } from 'react';
import { Glyph } from '../controls';
import { CopyButton } from './actions';
import { type Closable, Sheet } from './Sheet';

export function DialerSheet({ url, onClose }: Closable & { url: string }): ReactElement {
  const dialed = new URL(url).pathname;
  const number = parsePhoneNumberFromString(dialed, 'US')?.formatNational() ?? dialed;
  return (
    <Sheet title="Phone" action={<CopyButton text={number} />} onClose={onClose}>
      <div className="card spotlight">
        <div className="emblem">
          <Glyph name="phone" size={32} />
        </div>
        <p className="title">{number}</p>
        <p className="hint">Ready to dial</p>
      </div>
    </Sheet>
  );
}
