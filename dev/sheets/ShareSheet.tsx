/** The share sheet, with the text that a friend would get. */
import type { ReactElement } from 'react';
import { CopyButton } from './actions';
import { type Closable, Sheet } from './Sheet';

export function ShareSheet({ message, onClose }: Closable & { message: string }): ReactElement {
  return (
    <Sheet title="Share" action={<CopyButton text={message} />} onClose={onClose}>
      <p className="card passage">{message}</p>
    </Sheet>
  );
}
