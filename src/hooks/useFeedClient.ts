import { useMemo } from 'react';
import { createFeedClient, type FeedClient } from '../api/createFeedClient';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';

export function useFeedClient(
  urlName: 'operatorFeedUrl' | 'socialFeedUrl',
): FeedClient {
  const { configuration, clock } = usePlatformAdapters();
  const baseUrl = configuration[urlName];
  return useMemo(
    () => createFeedClient(baseUrl, () => clock.getNow()),
    [baseUrl, clock],
  );
}
