type Listener = (parameters: unknown[]) => void;

export interface NativeRequest {
  url: string;
  headers: Record<string, string>;
  withCredentials: boolean;
  isAborted: boolean;
  sendHeaders(status: number, headers?: Record<string, string>): void;
  /** `totalBytes` is -1 for a response without a Content-Length. */
  sendChunk(text: string, totalBytes?: number): void;
  finish(errorMessage?: string): void;
}

export const nativeRequests: NativeRequest[] = [];

const listeners = new Set<{ eventName: string; listener: Listener }>();

function emitEvent(name: string, ...parameters: unknown[]) {
  [...listeners]
    .filter(({ eventName }) => eventName === name)
    .forEach(({ listener }) => listener(parameters));
}

/** Replaces the native module under React Native's XMLHttpRequest, with Android's events. */
export const nativeNetworking = {
  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },

  sendRequest(
    _method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    _data: unknown,
    _responseType: string,
    _incrementalUpdates: boolean,
    _timeout: number,
    onCreate: (requestId: number) => void,
    withCredentials: boolean,
  ) {
    const id = nativeRequests.length + 1;
    nativeRequests.push({
      url,
      headers,
      withCredentials,
      isAborted: false,
      sendHeaders: (status, responseHeaders = {}) =>
        emitEvent(
          'didReceiveNetworkResponse',
          id,
          status,
          responseHeaders,
          url,
        ),
      // NetworkingModule.kt reads its byte count once, before the first chunk.
      sendChunk: (text, totalBytes = -1) =>
        emitEvent('didReceiveNetworkIncrementalData', id, text, 0, totalBytes),
      finish: errorMessage =>
        emitEvent('didCompleteNetworkResponse', id, errorMessage, false),
    });
    onCreate(id);
  },

  abortRequest(requestId: number) {
    Object.assign(nativeRequests[requestId - 1] ?? {}, { isAborted: true });
  },
};
