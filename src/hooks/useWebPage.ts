import { useRef, useState } from 'react';
import type { WebViewHandle, WebViewProps } from '../contexts/platformAdapters';

/** Tracks the in-app browser's page. Render the web view with `webViewProps` unless `hasFailed`. */
export function useWebPage(initialUrl: string) {
  const webViewRef = useRef<WebViewHandle>(null);
  const [startUrl, setStartUrl] = useState(initialUrl);
  const [page, setPage] = useState({ url: initialUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const webViewProps: WebViewProps = {
    ref: webViewRef,
    url: startUrl,
    onProgress: setProgress,
    onNavigate: setPage,
    onError: () => setHasFailed(true),
  };

  return {
    webViewProps,
    url: page.url,
    hasFailed,
    canGoBack: page.canGoBack && !hasFailed,
    progress: hasFailed ? 1 : progress,
    goBack: () => webViewRef.current?.goBack(),
    /** Mounts a new web view, since one whose process ended cannot be reused. */
    retry() {
      setStartUrl(page.url);
      setPage({ url: page.url, canGoBack: false });
      setProgress(0);
      setHasFailed(false);
    },
  };
}
