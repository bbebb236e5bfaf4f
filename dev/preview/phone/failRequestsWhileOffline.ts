import type { ObservableValue } from '../../../src/contexts/platformAdapters';

/** Only the app uses XMLHttpRequest; the basemap and the panel use `fetch` and keep working. */
export function failRequestsWhileOffline(
  isOnline: ObservableValue<boolean>,
): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null) {
      if (isOnline.getValue()) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}
