/** What a browser cannot show: exact timing, pull to refresh, VoiceOver, and services that fail. */
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, RefreshControl, Text } from 'react-native';
import { App } from '../../src/App';
import { makePlace } from '../support/places';
import { createDevice, MOAB } from '../support/simulatedDevice';

const PLACE = makePlace({
  phones: [{ label: 'Office', number: '4352592100' }],
  links: [{ title: 'Park website', kind: 'website', url: 'https://park.example' }],
});

jest.useFakeTimers();

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(500);
}

async function openApp(overrides = {}) {
  const device = createDevice();
  const backend = {
    searchPlaces: jest.fn(async () => ({ places: [PLACE], total: 1, nextOffset: null })),
    getPlace: async () => PLACE,
    suggestLocations: jest.fn(async () => [{ label: 'Moab, UT', ...MOAB }]),
    sendFeedback: async () => {},
  };
  await renderAsync(
    <App services={{ ...device.services(), backend, MapView: null, ...overrides }} />,
  );
  await press('Allow');
  return { device, backend };
}

test('suggestions wait for 2 characters and a pause of 300 ms', async () => {
  const { backend } = await openApp();
  for (const [typed, pauseMs] of [
    ['M ', 1000],
    ['Mo', 299],
    ['Moa', 299],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Location'), typed);
    await pass(pauseMs);
  }
  expect(backend.suggestLocations).not.toHaveBeenCalled();
  await pass(1);
  expect(backend.suggestLocations.mock.calls).toEqual([['Moa', expect.anything()]]);
  expect(screen.getByText('Moab, UT')).toBeOnTheScreen();
});

test('pull to refresh takes a new fix, and says so when none comes in 10 s', async () => {
  const { device, backend } = await openApp();
  const pull = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  device.position = { lat: 38.6, lng: -109.6 };
  pull();
  await pass(100);
  expect(backend.searchPlaces.mock.lastCall[0]).toMatchObject(device.position);

  device.position = null;
  pull();
  await pass(9_999);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  await pass(1);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  expect(screen.getByText("Couldn't find your position")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a location' })).toBeOnTheScreen();
});

test('with no map token, the list and Directions still work', async () => {
  const openUrl = jest.fn(async () => {});
  await openApp({ openUrl });
  await press('Map', 'radio');
  expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
  await press('Show the list');
  await press(/Juniper Flats/);
  await press(/Get directions/);
  expect(openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=38.573,-109.55');
});

test('failed tiles bring a notice, and the map stays', async () => {
  await openApp({ MapView: ({ onTilesFailed }) => <Text onPress={onTilesFailed}>The map</Text> });
  await press('Map', 'radio');
  fireEvent.press(screen.getByText('The map'));
  expect(screen.getByText("Some of the map didn't load. The list still works.")).toBeOnTheScreen();
  expect(screen.getByText('The map')).toBeOnTheScreen();
});

test('a device that cannot call says so', async () => {
  await openApp({ openUrl: () => Promise.reject(new Error('No dialer')) });
  await press(/Juniper Flats/);
  await press('Call');
  expect(screen.getByText("This device can't make calls.")).toBeOnTheScreen();
});

test('a page that leads away from https is stopped, with the reason', async () => {
  await openApp({
    WebView: ({ onFailure }) => <Text onPress={() => onFailure('insecure')}>A plain link</Text>,
  });
  await press(/Juniper Flats/);
  await press(/Park website/);
  fireEvent.press(screen.getByText('A plain link'));
  expect(screen.getByText("This link isn't secure")).toBeOnTheScreen();
  expect(screen.queryByText('A plain link')).toBeNull();
});

test('the back button closes a sheet, but asks first about typed text', async () => {
  await openApp();
  const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await press('Save search');
  pressBack();
  expect(screen.queryByText('Save this search')).toBeNull();

  await press('Save search');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dog d');
  await pass(1);
  pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('VoiceOver hears feedback being queued and sent', async () => {
  const { device } = await openApp();
  act(() => device.setConnected(false));
  await press('More');
  await press(/Feedback/);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Read this one aloud.');
  await press('Send');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Feedback queued. It sends when you reconnect.',
  );
  act(() => device.setConnected(true));
  await pass(100);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Feedback sent. Thank you!',
  );
});

test('a crash in a screen shows the recovery screen, which leads back to a working app', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = ({ still }) => {
    if (!still) throw new Error('The map broke');
    return null;
  };
  await openApp({ MapView });
  await press(/Juniper Flats/);
  await press('Add to favorites');
  await press('Back');
  await press('Map', 'radio');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');
  await press(/Juniper Flats/);
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
  reactLog.mockRestore();
});
