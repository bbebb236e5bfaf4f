import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import type { ObservableValue, Unsubscribe } from './platformAdapters';
import { usePlatformAdapters } from './PlatformAdaptersContext';

function createQueryClient(): QueryClient {
  // Three default retries would turn the 10 s timeout into about 47 s.
  return new QueryClient({ defaultOptions: { queries: { retry: false } } });
}

function forwardValue(
  source: ObservableValue<boolean>,
  setValue: (value: boolean) => void,
): Unsubscribe {
  setValue(source.getValue());
  return source.subscribe(() => setValue(source.getValue()));
}

/** Provides the query client, and feeds it the phone's state in place of browser events. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { isOnline, isForeground } = usePlatformAdapters();
  const [client] = useState(createQueryClient);

  // Layout effects run before the queries of the first render subscribe.
  useLayoutEffect(
    () => forwardValue(isOnline, value => onlineManager.setOnline(value)),
    [isOnline],
  );
  useLayoutEffect(
    () => forwardValue(isForeground, value => focusManager.setFocused(value)),
    [isForeground],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
