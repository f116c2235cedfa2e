/** What a browser can do with the things that a phone hands to other apps. */
import { type ReactElement, useState } from 'react';
import { Glyph } from '../controls';

export function CopyButton({ text }: { text: string }): ReactElement {
  const [label, setLabel] = useState<'Copy' | 'Copied' | "Couldn't copy">('Copy');
  const copy = (): void => {
    navigator.clipboard.writeText(text).then(
      () => setLabel('Copied'),
      () => setLabel("Couldn't copy"),
    );
  };
  return (
    <button className="button primary" aria-live="polite" onClick={copy}>
      <Glyph name={label === 'Copied' ? 'check' : 'content-copy'} size={18} />
      {label}
    </button>
  );
}

export function NewTabLink({ url }: { url: string }): ReactElement {
  return (
    <a className="button primary" href={url} target="_blank" rel="noreferrer">
      <Glyph name="open-in-new" size={18} />
      Open in a new tab
    </a>
  );
}
