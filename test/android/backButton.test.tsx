/** Android's hardware back button. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('it closes the suggestions', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Location'), 'Mo');
  await pressHardwareBack();
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('');
});

test('it returns from a place to the results', async () => {
  await renderApp();
  await pressControl(/Juniper Flats/);
  await pressHardwareBack();
  expect(screen.queryByTestId('place-page')).toBeNull();
});
