/** The maps app, showing where a directions URL leads. */
import type { Point } from '@nearlands/contract';
import { type ReactElement, useState } from 'react';
import { isHttps } from '../../src/rules/links';
import { colors } from '../../src/theme';
import { LazyMap } from '../map/LazyMap';
import { CopyButton, NewTabLink } from './actions';
import { type Closable, Sheet } from './Sheet';

interface Destination extends Point {
  name?: string;
}

interface MapsSheetProps extends Closable {
  url: string;
  destination: Destination;
}

/** Reads Apple's `daddr`, Google's `destination`, and the `q=lat,lng(name)` of Android's geo: URLs. */
export function destinationOf(url: string): Destination | undefined {
  const query = new URL(url).searchParams;
  const target = query.get('daddr') ?? query.get('destination') ?? query.get('q');
  const [, lat, lng, name] = target?.match(/^(-?[\d.]+),(-?[\d.]+)(?:\((.*)\))?$/) ?? [];
  return lat ? { lat: Number(lat), lng: Number(lng), name } : undefined;
}

export function MapsSheet({ url, destination, onClose }: MapsSheetProps): ReactElement {
  const [mapFailed, setMapFailed] = useState(false);
  const coordinates = `${destination.lat}, ${destination.lng}`;
  const action = isHttps(url) ? <NewTabLink url={url} /> : <CopyButton text={coordinates} />;
  return (
    <Sheet title="Maps" action={action} onClose={onClose}>
      <div className="card">
        {!mapFailed && (
          <div className="sheet-map">
            <LazyMap
              still
              accessibilityLabel="Map of the destination"
              pins={[{ ...destination, id: 'destination', color: colors.action }]}
              selectedId="destination"
              onTilesFailed={() => setMapFailed(true)}
            />
          </div>
        )}
        <div className="passage">
          <p className="hint">Directions to</p>
          <p className="heading">{destination.name ?? coordinates}</p>
          {destination.name && <p className="hint">{coordinates}</p>}
        </div>
      </div>
    </Sheet>
  );
}
