/** The browser's entry: the real App and backend client, with a stand-in for each other service. */
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBackendClient } from '../src/services/backendClient';
import { colors } from '../src/theme';
import type { Services } from '../src/types/services';
import { connectivity, cutOffWhenOffline } from './device/connectivity';
import { deviceLocation } from './device/location';
import { createStorage } from './device/storage';
import { PhoneFrame } from './frame/PhoneFrame';
import { LazyMap } from './map/LazyMap';
import { otherApps } from './sheets/otherApps';
import { PageCard } from './sheets/PageCard';

const services: Services = {
  backend: cutOffWhenOffline(createBackendClient('/api')),
  userStorage: createStorage('nearlands-user'),
  cacheStorage: createStorage('nearlands-cache'),
  connectivity,
  location: deviceLocation,
  ...otherApps,
  MapView: LazyMap,
  WebView: PageCard,
};

for (const [name, color] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

// The frame loads this same page in a window that is narrow.
const wideWindow = matchMedia('(min-width: 820px)');
wideWindow.addEventListener('change', () => location.reload());

createRoot(document.getElementById('root')!).render(
  wideWindow.matches ? (
    <PhoneFrame />
  ) : (
    <main className="screen">
      <App services={services} />
    </main>
  ),
);
