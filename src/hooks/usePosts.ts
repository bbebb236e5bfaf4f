import { useQuery } from '@tanstack/react-query';
import { fetchPosts } from '../api/socialFeed';
import { usePersistentValue } from '../contexts/PersistentValuesContext';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { postsDefinition } from '../persistence/newsDefinitions';
import { useIsOnline } from './useDeviceState';
import { useFeedClient } from './useFeedClient';
import { useObservedValue } from './useObservedValue';

export type PostsProblem = 'offline' | 'error';

/**
 * Returns the cached posts. They are requested again on mount, on foreground
 * and on reconnection when the last response is older than `maxAgeMs`.
 */
export function usePosts(maxAgeMs: number) {
  const { timeZone } = usePlatformAdapters().configuration;
  const client = useFeedClient('socialFeedUrl');
  const cachedPosts = usePersistentValue(postsDefinition);
  const isOnline = useIsOnline();
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['posts'],
    async queryFn({ signal }) {
      const posts = await fetchPosts(client, timeZone, signal);
      cachedPosts.setValue(posts);
      return posts;
    },
    staleTime: maxAgeMs,
  });
  const requestProblem = isError ? 'error' : null;
  const problem: PostsProblem | null = isOnline ? requestProblem : 'offline';
  return {
    posts: useObservedValue(cachedPosts),
    problem,
    isFetching,
    refresh: () => refetch(),
  };
}
