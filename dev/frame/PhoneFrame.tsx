/** For a wide window: the app in a phone-sized frame, with the phone's controls beside it. */
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { APP_NAME } from '../../src/config';
import { type Choice, ChoiceList, Glyph, OfflineSwitch } from '../controls';
import { changeDevice, type DeviceState, useDevice } from '../device/state';
import './frame.css';

const POSITION_CHOICES: Choice<DeviceState['position']>[] = [
  { value: 'yellowstone', label: 'Yellowstone', hint: 'Wyoming', icon: 'image-filter-hdr' },
  { value: 'moab', label: 'Moab', hint: 'Utah', icon: 'cactus' },
  { value: 'denver', label: 'Denver', hint: 'Colorado', icon: 'city-variant-outline' },
  { value: undefined, label: 'Where I am', hint: 'From this browser', icon: 'crosshairs-gps' },
];

export function PhoneFrame(): ReactElement {
  const { position } = useDevice();
  const [launch, relaunch] = useReducer((count: number) => count + 1, 0);
  return (
    <div className="stage">
      <Ridges />
      <main className="phone" aria-label="Phone">
        <StatusBar />
        {/* Its own window, so that modals and useWindowDimensions keep to the phone's size. */}
        <iframe key={launch} title={APP_NAME} src={location.pathname} />
      </main>
      <aside className="panel" aria-label="Phone controls">
        <div>
          <h1>{APP_NAME}</h1>
          <p>Put the phone somewhere and see what is near. Then try it with no signal.</p>
        </div>
        <ChoiceList
          legend="Position"
          choices={POSITION_CHOICES}
          chosen={position}
          onChoose={chosen => {
            changeDevice({ position: chosen });
            // "Near me" takes a new fix on launch.
            relaunch();
          }}
        />
        <OfflineSwitch />
        <button className="button" onClick={relaunch}>
          <Glyph name="restart" size={20} />
          Relaunch the app
        </button>
      </aside>
    </div>
  );
}

function StatusBar(): ReactElement {
  const { offline } = useDevice();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const clock = setInterval(() => setNow(new Date()), 10_000);
    return () => clearInterval(clock);
  }, []);
  return (
    <div className="status-bar" aria-hidden>
      <time>{now.toLocaleTimeString('en-US', { timeStyle: 'short' })}</time>
      {!offline && <Glyph name="signal-cellular-3" size={16} />}
      <Glyph name={offline ? 'airplane' : 'wifi'} size={16} />
      <Glyph name="battery" size={16} />
    </div>
  );
}

function Ridges(): ReactElement {
  return (
    <svg className="ridges" viewBox="0 0 1440 420" preserveAspectRatio="none" aria-hidden>
      <path d="M0 170 170 30l120 110 80-50 210 150 260-110 190 90 220-170 190 130v240H0z" />
      <path d="m0 260 130-70 200 90 250-60 300 100 290-110 270 80v130H0z" />
      <path d="M0 340c240-50 420 30 720 20s480-60 720-10v70H0z" />
    </svg>
  );
}
