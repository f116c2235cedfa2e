/** Opening a favorite when the server is unreachable and the place is not cached. */
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function renderAppWithFavorite() {
  const app = await renderApp();
  await pressControl(/Juniper Flats/);
  await pressControl('Add to favorites');
  await pressControl('Back');
  return app;
}

async function openUncachedFavoriteOffline({ backend, device }) {
  backend.searchPlaces.mockRejectedValue(new Error('Network Error'));
  backend.getPlace.mockRejectedValue(new Error('Network Error'));
  device.cache.clear();
  // A failed search removes the place from the results in memory.
  await pressControl('Find');
  await pressControl('Add Hiking');
  await pressControl('Favorites');
  await pressControl(/^Juniper Flats/);
}

test('it shows its note and Directions', async () => {
  const app = await renderAppWithFavorite();
  await pressControl('Favorites');
  await pressControl(/^Edit note/);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Go in May');
  await pressControl('Save');
  await openUncachedFavoriteOffline(app);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Go in May')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('it shows "No longer listed" if the last response for it was a 404', async () => {
  const app = await renderAppWithFavorite();
  app.backend.getPlace.mockResolvedValue(null);
  await pressControl('Favorites');
  await openUncachedFavoriteOffline(app);
  expect(screen.getByRole('heading', { name: 'No longer listed' })).toBeOnTheScreen();
});
