import { nativeModules } from '../../dev/testing/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DeviceWebView } from './DeviceWebView';

const PAGE_URL = 'https://example.com/';

function renderWebView(url = PAGE_URL) {
  const callbacks = {
    onProgress: jest.fn(),
    onNavigate: jest.fn(),
    onError: jest.fn(),
  };
  render(<DeviceWebView url={url} {...callbacks} />);
  return callbacks;
}

const queryNativeView = () =>
  screen.UNSAFE_root.findAll(node => String(node.type) === 'RNCWebView')[0];

const getSourceUrl = () => queryNativeView()?.props.newSource.uri;

function emitNativeEvent(handlerName: string, nativeEvent: object) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  act(() => queryNativeView()?.props[handlerName](event));
}

/** Returns whether the native view is told to load `url`. */
function requestNavigation(url: string): boolean {
  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  const { shouldStartLoadWithLockIdentifier } = nativeModules.RNCWebViewModule;
  return shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test('upgrades the first URL to https', () => {
  renderWebView('http://example.com/post');
  expect(getSourceUrl()).toBe('https://example.com/post');
});

test('reports an error and loads nothing for a first URL that is not http', () => {
  const { onError } = renderWebView('file:///data/favorites');
  expect(onError).toHaveBeenCalledTimes(1);
  expect(queryNativeView()).toBeUndefined();
});

test('allows navigation to an https URL', () => {
  renderWebView();
  expect(requestNavigation('https://example.org/')).toBe(true);
});

test.each(['tel:123', 'intent://scan', 'file:///data', 'waypost://map'])(
  'blocks %s and does not hand it to the operating system',
  url => {
    renderWebView();
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('replaces navigation to an http URL with its https form', () => {
  renderWebView();
  expect(requestNavigation('http://example.org/')).toBe(false);
  expect(getSourceUrl()).toBe('https://example.org/');
});

test('does not upgrade a redirect from https back to http', () => {
  renderWebView();
  expect(requestNavigation('http://example.com/')).toBe(true);
});

test('opens a new-window link in the same view', () => {
  renderWebView();
  emitNativeEvent('onOpenWindow', { targetUrl: 'https://example.org/' });
  expect(getSourceUrl()).toBe('https://example.org/');
});

test('remounts for a new-window link to the current source', () => {
  renderWebView();
  const firstView = queryNativeView();
  emitNativeEvent('onOpenWindow', { targetUrl: PAGE_URL });
  expect(queryNativeView() === firstView).toBe(false);
});

test('ignores a new-window link that is not http', () => {
  renderWebView();
  emitNativeEvent('onOpenWindow', { targetUrl: 'file:///data' });
  expect(getSourceUrl()).toBe(PAGE_URL);
});

test('reports the load progress', () => {
  const { onProgress } = renderWebView();
  emitNativeEvent('onLoadingProgress', { progress: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports the loaded page', () => {
  const { onNavigate } = renderWebView();
  emitNativeEvent('onLoadingFinish', { url: PAGE_URL, canGoBack: true });
  expect(onNavigate).toHaveBeenCalledWith({ url: PAGE_URL, canGoBack: true });
});

test.each([
  'onLoadingError',
  Platform.OS === 'ios'
    ? 'onContentProcessDidTerminate'
    : 'onRenderProcessGone',
])('reports an error for %s', handlerName => {
  const { onError } = renderWebView();
  emitNativeEvent(handlerName, {});
  expect(onError).toHaveBeenCalledTimes(1);
});

test('gives pages no stored cookies, message channel or location', () => {
  renderWebView();
  const props = queryNativeView()?.props;
  expect(props).toMatchObject({ incognito: true, messagingEnabled: false });
  expect(props?.geolocationEnabled).toBeFalsy();
});
