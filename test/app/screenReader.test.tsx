/** VoiceOver announcements, and the native props that TalkBack depends on. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTimers, pressControl, renderApp, submitFeedback } from '../support/renderApp';

jest.useFakeTimers();

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const getAnnouncements = () => announce.mock.calls.map(([message]) => message);

beforeEach(() => announce.mockClear());

async function getEditNoteButton() {
  await renderApp();
  await pressControl(/Juniper Flats/);
  await pressControl('Add to favorites');
  await pressControl('Favorites');
  return screen.getByRole('button', { name: /^Edit note/ });
}

describe('VoiceOver', () => {
  test('announces the result count', async () => {
    await renderApp();
    expect(getAnnouncements()).toEqual(['1 place']);
  });

  test('announces a banner on the focused screen', async () => {
    const { device } = await renderApp();
    act(() => device.setConnected(false));
    expect(getAnnouncements()).toContain('Offline – showing saved data');
  });

  test('does not announce a banner on an unfocused screen', async () => {
    const { device } = await renderApp();
    await pressControl('More');
    act(() => device.setConnected(false));
    expect(getAnnouncements()).not.toContain('Offline – showing saved data');
  });

  test('announces feedback as queued and then as sent', async () => {
    const { device } = await renderApp();
    act(() => device.setConnected(false));
    await submitFeedback('Read this one aloud.');
    expect(getAnnouncements().at(-1)).toBe('Feedback queued. It sends when you reconnect.');
    act(() => device.setConnected(true));
    await advanceTimers(100);
    expect(getAnnouncements().at(-1)).toBe('Feedback sent. Thank you!');
  });

  test('announces consecutive deliveries once', async () => {
    await renderApp();
    announce.mockClear();
    await submitFeedback('The first message.');
    await pressControl('Write', 'radio');
    fireEvent.changeText(screen.getByLabelText('Message'), 'The second message.');
    await pressControl('Send');
    expect(screen.getAllByText('Sent')).toHaveLength(2);
    expect(getAnnouncements()).toEqual(['Feedback sent. Thank you!']);
  });
});

test('live regions are exempt from view flattening', async () => {
  await renderApp();
  const liveRegions = screen.root.findAll(node => node.type === 'View' && node.props['aria-live']);
  expect(liveRegions.map(region => region.props.collapsable)).toEqual([false, false]);
});

test('results are hidden from screen readers while suggestions cover them', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Location'), 'Mo');
  expect(screen.queryByText(/Juniper Flats/)).toBeNull();
  expect(screen.getByText(/Juniper Flats/, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a button in a swipe row', () => {
  test('passes its label to the native view as accessibilityLabel', async () => {
    const button = await getEditNoteButton();
    expect(button.props.accessibilityLabel).toMatch(/^Edit note for Juniper Flats/);
  });

  test('has a hitSlop that includes (0, 0), the position of a TalkBack click', async () => {
    const button = await getEditNoteButton();
    expect(button.props.hitSlop).toMatchObject({ left: 1, top: 1 });
  });
});
