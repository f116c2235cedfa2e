/** Find's empty and offline states, its sheets and its permission banner. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

const EMPTY_PAGE = { places: [], total: 0, nextOffset: null };

jest.useFakeTimers();

async function saveSearchAs(name: string) {
  await pressControl('Save search');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

test('an empty search at 250 mi offers "Clear filters", which searches without them', async () => {
  const { backend } = await renderApp();
  backend.searchPlaces.mockResolvedValue(EMPTY_PAGE);
  await pressControl('Add Hiking');
  await pressControl(/^Radius/);
  await pressControl('250 mi', 'radio');
  expect(screen.getByText(/Try loosening your filters/)).toBeOnTheScreen();
  await pressControl('Clear filters');
  expect(backend.searchPlaces.mock.lastCall[0]).toMatchObject({ activities: [], radiusMi: 250 });
});

test('a search without results can be saved', async () => {
  const { backend } = await renderApp();
  backend.searchPlaces.mockResolvedValue(EMPTY_PAGE);
  await pressControl('Add Hiking');
  await saveSearchAs('Trails');
  await pressControl('Saved');
  expect(screen.getByText('Trails')).toBeOnTheScreen();
});

test('an uncached search can be saved offline', async () => {
  const { backend } = await renderApp();
  backend.searchPlaces.mockRejectedValue(new Error('Network Error'));
  await pressControl('Add Hiking');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await saveSearchAs('Trails');
  await pressControl('Saved');
  expect(screen.getByText('Trails')).toBeOnTheScreen();
});

test('the land type sheet stays open when an empty result replaces the map', async () => {
  const { backend } = await renderApp({ MapView: () => null });
  await pressControl('Map', 'radio');
  await pressControl('All land types');
  backend.searchPlaces.mockResolvedValue(EMPTY_PAGE);
  await pressControl('Wildlife refuge', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Wildlife refuge' })).toBeChecked();
});

test('"Turn on" shows a notice when the system denies the permission without a prompt', async () => {
  const { device } = await renderApp();
  device.permission = 'askable';
  device.answerToPrompt = 'blocked';
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => onAppStateChange('active'));
  await advanceTimers(100);
  await pressControl('Turn on');
  expect(screen.getByText('Turn on location in settings, or enter a place.')).toBeOnTheScreen();
});
