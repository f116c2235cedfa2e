/** Renders the whole app under Jest, on a simulated device and a mock backend. Needs fake timers. */
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { makePlace } from './places';
import { createDevice, MOAB } from './simulatedDevice';

const PLACE = makePlace({
  phones: [{ label: 'Office', number: '4352592100' }],
  links: [{ title: 'Park website', kind: 'website', url: 'https://park.example' }],
});

export const advanceTimers = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(500);
}

/** Completes onboarding with location allowed. */
export async function renderApp(serviceOverrides = {}) {
  const device = createDevice();
  const backend = {
    searchPlaces: jest.fn(async () => ({ places: [PLACE], total: 1, nextOffset: null })),
    getPlace: jest.fn(async () => PLACE),
    suggestLocations: jest.fn(async () => [{ label: 'Moab, UT', ...MOAB }]),
    sendFeedback: jest.fn(async () => {}),
  };
  await renderAsync(
    <App services={{ ...device.services(), backend, MapView: null, ...serviceOverrides }} />,
  );
  await pressControl('Allow');
  return { device, backend };
}

export async function submitFeedback(message: string) {
  await pressControl('More');
  await pressControl(/Feedback/);
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  await pressControl('Send');
}
