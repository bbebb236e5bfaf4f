import type { DeepLinkAdapter } from '../../src/contexts/platformAdapters';

export interface FakeDeepLinks {
  adapter: DeepLinkAdapter;
  /** Sets the URL that the next launch receives. */
  setInitialUrl(url: string | null): void;
  /** Delivers `url` to the running app. */
  openUrl(url: string): void;
}

export function createFakeDeepLinks(): FakeDeepLinks {
  const listeners = new Set<(url: string) => void>();
  let initialUrl: string | null = null;
  return {
    adapter: {
      getInitialUrl: async () => initialUrl,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setInitialUrl(url) {
      initialUrl = url;
    },
    openUrl: url => listeners.forEach(listener => listener(url)),
  };
}
