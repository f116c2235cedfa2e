/** The web view. Most sites refuse to be framed, so it shows the address and offers a new tab. */
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { hostOf, isHttps } from '../../src/rules/links';
import type { WebViewProps } from '../../src/types/webView';
import { Glyph } from '../controls';
import { isOnline } from '../device/connectivity';
import { NewTabLink } from './actions';
import './sheets.css';

export function PageCard({
  url,
  onProgress,
  onPage,
  onFailure,
}: WebViewProps): ReactElement | null {
  const load = useEffectEvent(() => {
    if (!isHttps(url)) return onFailure('insecure');
    if (!isOnline()) return onFailure('unreachable');
    // The page is not read, so its title is unknown and the app keeps the link's own.
    onPage({ url, title: '' });
    onProgress(1);
  });
  useEffect(() => {
    load();
  }, [url]);

  if (!isHttps(url)) return null;
  return (
    <div className="page-card">
      <div className="card spotlight">
        <div className="emblem">
          <Glyph name="web" size={32} />
        </div>
        <p className="heading">{hostOf(url)}</p>
        <p className="hint">{url}</p>
        <NewTabLink url={url} />
      </div>
    </div>
  );
}
