/** What a browser cannot show: exact timing, pull to refresh, and services that fail. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, RefreshControl, Text } from 'react-native';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('suggestions wait for 2 characters and a pause of 300 ms', async () => {
  const { backend } = await renderApp();
  for (const [typed, pauseMs] of [
    ['M ', 1000],
    ['Mo', 299],
    ['Moa', 299],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Location'), typed);
    await advanceTimers(pauseMs);
  }
  expect(backend.suggestLocations).not.toHaveBeenCalled();
  await advanceTimers(1);
  expect(backend.suggestLocations.mock.calls).toEqual([['Moa', expect.anything()]]);
  expect(screen.getByText('Moab, UT')).toBeOnTheScreen();
});

test('pull to refresh takes a new fix, and says so when none comes in 10 s', async () => {
  const { device, backend } = await renderApp();
  const pull = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  device.position = { lat: 38.6, lng: -109.6 };
  pull();
  await advanceTimers(100);
  expect(backend.searchPlaces.mock.lastCall[0]).toMatchObject(device.position);

  device.position = null;
  pull();
  await advanceTimers(9_999);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  await advanceTimers(1);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  expect(screen.getByText("Couldn't find your position")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a location' })).toBeOnTheScreen();
});

test('with no map token, the list and Directions still work', async () => {
  const openUrl = jest.fn(async () => {});
  await renderApp({ openUrl });
  await pressControl('Map', 'radio');
  expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
  await pressControl('Show the list');
  await pressControl(/Juniper Flats/);
  await pressControl(/Get directions/);
  expect(openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=38.573,-109.55');
});

test('failed tiles bring a notice, and the map stays', async () => {
  await renderApp({ MapView: ({ onTilesFailed }) => <Text onPress={onTilesFailed}>The map</Text> });
  await pressControl('Map', 'radio');
  fireEvent.press(screen.getByText('The map'));
  expect(screen.getByText("Some of the map didn't load. The list still works.")).toBeOnTheScreen();
  expect(screen.getByText('The map')).toBeOnTheScreen();
});

test('a device that cannot call says so', async () => {
  await renderApp({ openUrl: () => Promise.reject(new Error('No dialer')) });
  await pressControl(/Juniper Flats/);
  await pressControl('Call');
  expect(screen.getByText("This device can't make calls.")).toBeOnTheScreen();
});

test('a page that leads away from https is stopped, with the reason', async () => {
  await renderApp({
    WebView: ({ onFailure }) => <Text onPress={() => onFailure('insecure')}>A plain link</Text>,
  });
  await pressControl(/Juniper Flats/);
  await pressControl(/Park website/);
  fireEvent.press(screen.getByText('A plain link'));
  expect(screen.getByText("This link isn't secure")).toBeOnTheScreen();
  expect(screen.queryByText('A plain link')).toBeNull();
});

test('a blocked link shows a notice and keeps the page open', async () => {
  await renderApp({
    WebView: ({ onNavigationBlocked }) => <Text onPress={onNavigationBlocked}>An http link</Text>,
  });
  await pressControl(/Juniper Flats/);
  await pressControl(/Park website/);
  fireEvent.press(screen.getByText('An http link'));
  expect(screen.getByText('Nearlands opens only secure (https) pages.')).toBeOnTheScreen();
  expect(screen.getByText('An http link')).toBeOnTheScreen();
});

test('the back button closes a sheet, but asks first about typed text', async () => {
  await renderApp();
  const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressControl('Save search');
  pressBack();
  expect(screen.queryByText('Save this search')).toBeNull();

  await pressControl('Save search');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dog d');
  await advanceTimers(1);
  pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a crash in a screen shows the recovery screen, which leads back to a working app', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = ({ still }) => {
    if (!still) throw new Error('The map broke');
    return null;
  };
  await renderApp({ MapView });
  await pressControl(/Juniper Flats/);
  await pressControl('Add to favorites');
  await pressControl('Back');
  await pressControl('Map', 'radio');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');
  await pressControl(/Juniper Flats/);
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
  reactLog.mockRestore();
});
