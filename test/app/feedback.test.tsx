/** The confirmation that is shown before unsent feedback is deleted. */
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, submitFeedback } from '../support/renderApp';

jest.useFakeTimers();

test('after a request without a response, it says that the message may have arrived', async () => {
  const { backend } = await renderApp();
  backend.sendFeedback.mockRejectedValue(new Error('Network Error'));
  await submitFeedback('The response was lost.');
  await pressControl('Delete');
  expect(screen.getByText(/^It may already have reached us/)).toBeOnTheScreen();
});
