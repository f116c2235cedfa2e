/** The web view adapter, on the library's real component. Events come in as its native view sends them. */
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform, TurboModuleRegistry } from 'react-native';

const nativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (name === 'RNCWebViewModule' ? nativeModule : getEnforcing(name)));
// The library warns of its own deep import as it loads.
const warn = jest.spyOn(console, 'warn').mockImplementation();
const { HttpsWebView } = require('../../src/services/native/webView');
warn.mockRestore();

const PAGE = 'https://parks.example/arches';

const nativeView = () => screen.UNSAFE_queryByType('RNCWebView');
const send = (handler, nativeEvent) =>
  act(() =>
    nativeView().props[handler]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }),
  );

function renderWebView(url = PAGE) {
  const props = {
    url,
    onProgress: jest.fn(),
    onPage: jest.fn(),
    onNavigationBlocked: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<HttpsWebView {...props} />);
  return props;
}

function isLoaded(url, isTopFrame = Platform.select({ ios: true })) {
  send('onShouldStartLoadWithRequest', { url, isTopFrame, lockIdentifier: 1 });
  return nativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test('an https page loads, and reports its progress and title', () => {
  const { onProgress, onPage, onFailure } = renderWebView(` ${PAGE} `);
  expect(nativeView().props.newSource.uri).toBe(PAGE);
  expect(isLoaded(PAGE)).toBe(true);
  send('onLoadingStart', { url: 'about:blank', title: '' });
  send('onLoadingProgress', { progress: 0.4 });
  send('onLoadingFinish', { url: PAGE, title: 'Arches' });
  expect(onProgress.mock.calls).toEqual([[0.4]]);
  expect(onPage.mock.calls).toEqual([[{ url: PAGE, title: 'Arches' }]]);
  expect(onFailure).not.toHaveBeenCalled();
});

test('a first page that is not https gets no web view', () => {
  const { onFailure } = renderWebView('http://parks.example');
  expect(nativeView()).toBeNull();
  expect(onFailure.mock.calls).toEqual([['insecure']]);
});

test.each(['http://parks.example', 'tel:+14357192299', 'intent://open', 'data:text/html,hi'])(
  'a link or redirect to %s is not loaded, and goes to no other app',
  url => {
    const { onFailure } = renderWebView();
    expect(isLoaded(url)).toBe(false);
    expect(onFailure.mock.calls).toEqual([['insecure']]);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('after a page has loaded, an http link is reported as blocked and not as a failure', () => {
  const { onNavigationBlocked, onFailure } = renderWebView();
  send('onLoadingFinish', { url: PAGE, title: 'Arches' });
  expect(isLoaded('http://parks.example')).toBe(false);
  expect(onNavigationBlocked).toHaveBeenCalledTimes(1);
  expect(onFailure).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    { canGoBack: true, expectedCallCount: 1 },
    { canGoBack: false, expectedCallCount: 0 },
  ])(
    'with canGoBack $canGoBack, the back button calls goBack $expectedCallCount times',
    ({ canGoBack, expectedCallCount }) => {
      renderWebView();
      send('onLoadingFinish', { url: PAGE, title: 'Arches', canGoBack });
      const { ref } = screen.UNSAFE_getByType(HttpsWebView).children[0].props;
      const goBack = jest.spyOn(ref.current, 'goBack');
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(goBack).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
}

test('an http frame is kept out, and the page around it stays', () => {
  const { onFailure } = renderWebView();
  expect(isLoaded('http://ads.example', false)).toBe(false);
  expect(isLoaded('about:srcdoc', false)).toBe(true);
  expect(onFailure).not.toHaveBeenCalled();
});

test('an http page that starts without asking takes the web view down', () => {
  const { onPage, onFailure } = renderWebView();
  send('onLoadingStart', { url: 'http://parks.example', title: '' });
  expect(nativeView()).toBeNull();
  expect(onPage).not.toHaveBeenCalled();
  expect(onFailure.mock.calls).toEqual([['insecure']]);
});

test('a new window opens in place if it is https, and not at all otherwise', () => {
  const { onFailure } = renderWebView();
  const { ref } = screen.UNSAFE_getByType(HttpsWebView).children[0].props;
  const inject = jest.spyOn(ref.current, 'injectJavaScript');
  send('onOpenWindow', { targetUrl: 'https://parks.example/?q="a"' });
  send('onOpenWindow', { targetUrl: 'http://parks.example' });
  expect(inject.mock.calls).toEqual([
    ['location.assign("https://parks.example/?q=\\"a\\""); true;'],
  ]);
  expect(onFailure.mock.calls).toEqual([['insecure']]);
});

test.each([
  [PAGE, 'unreachable'],
  ['', 'unreachable'],
  ['http://parks.example', 'insecure'],
])("a load error at %j counts as %s, and the library's own text is not shown", (url, reason) => {
  const { onFailure } = renderWebView();
  send('onLoadingError', { url, code: -2, description: 'Failed' });
  expect(onFailure.mock.calls).toEqual([[reason]]);
  expect(screen.queryByText(/Error/)).toBeNull();
});
