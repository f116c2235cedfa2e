/** What we hand to other apps: directions and shared text. */
import type { Place, Point } from '@nearlands/contract';
import { APP_NAME } from '../config';
import { isHttps } from './links';
import { stateName } from './place';

export type Destination = Point & { name: string };

export const APP_SHARE_TEXT = `Try ${APP_NAME}. It finds US parks and public lands near you by what you want to do, from hiking and camping to dog runs and disc golf.`;

export function directionsUrl({ lat, lng, name }: Destination, platform: string): string {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // Parentheses in the name would end the label early.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export function placeShareText({ name, state, lat, lng, links }: Place): string {
  const website = links.find(link => link.kind === 'website' && isHttps(link.url));
  const link = website?.url ?? `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
  return `${name}, ${stateName(state)}\n${link}\nFound with ${APP_NAME}`;
}
