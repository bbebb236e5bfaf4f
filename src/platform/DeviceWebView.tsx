import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../contexts/platformAdapters';
import { isWebUrl } from '../domain/links/webUrl';

/** The library hands a URL outside this list to the operating system, unchecked. */
const ALL_ORIGINS = ['*'];

/** Release builds block cleartext. */
const upgradeToHttps = (url: string) => url.replace(/^http:/i, 'https:');

export function DeviceWebView({
  ref,
  url,
  onProgress,
  onNavigate,
  onError,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [page, setPage] = useState({ uri: upgradeToHttps(url), key: 0 });
  const isUrlAllowed = isWebUrl(url);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
  }));

  // Android does not pass the first URL to `shouldLoadRequest`.
  useEffect(() => {
    if (!isUrlAllowed) {
      onError();
    }
  }, [isUrlAllowed, onError]);

  function openPage(targetUrl: string) {
    if (isWebUrl(targetUrl)) {
      const uri = upgradeToHttps(targetUrl);
      // The native view ignores an unchanged source, so that case remounts it.
      setPage({ uri, key: uri === page.uri ? page.key + 1 : page.key });
    }
  }

  function shouldLoadRequest(request: { url: string; isTopFrame?: boolean }) {
    const secureUrl = upgradeToHttps(request.url);
    // A page that redirects from https back to http is upgraded only once.
    const needsUpgrade =
      request.isTopFrame !== false &&
      secureUrl !== request.url &&
      secureUrl !== page.uri;
    if (needsUpgrade) {
      openPage(secureUrl);
    }
    return isWebUrl(request.url) && !needsUpgrade;
  }

  if (!isUrlAllowed) {
    return null;
  }
  return (
    <WebView
      key={page.key}
      ref={webViewRef}
      source={{ uri: page.uri }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onOpenWindow={event => openPage(event.nativeEvent.targetUrl)}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onNavigationStateChange={state =>
        onNavigate({ url: state.url, canGoBack: state.canGoBack })
      }
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
    />
  );
}
