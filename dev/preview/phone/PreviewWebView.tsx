import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { WebViewProps } from '../../../src/contexts/platformAdapters';
import { usePhone } from './PhoneContext';

/** Shows the URL and makes no request. It reports an error while the phone is offline. */
export function PreviewWebView({ ref, url, ...callbacks }: WebViewProps) {
  const { isOnline } = usePhone().adapters;
  useImperativeHandle(ref, () => ({ goBack() {} }));

  const reportLoad = useEffectEvent((loadedUrl: string) => {
    if (isOnline.getValue()) {
      callbacks.onNavigate({ url: loadedUrl, canGoBack: false });
      callbacks.onProgress(1);
    } else {
      callbacks.onError();
    }
  });
  useEffect(() => reportLoad(url), [url]);

  return (
    <div className="web-view">
      <p>The preview loads no web pages. A phone shows this address here:</p>
      <code>{url}</code>
    </div>
  );
}
