import { useEffect, useState } from 'react';
import { usePersistentValue } from '../contexts/PersistentValuesContext';
import { countUnreadPosts, type Post } from '../domain/news/posts';
import { MINUTE_MS } from '../domain/time/durations';
import { readPostIdsDefinition } from '../persistence/newsDefinitions';
import { useObservedValue } from './useObservedValue';
import { usePosts } from './usePosts';

const UNREAD_COUNT_MAX_AGE_MS = 5 * MINUTE_MS;

export function useUnreadPostCount(): number {
  const { posts } = usePosts(UNREAD_COUNT_MAX_AGE_MS);
  const readPostIds = useObservedValue(
    usePersistentValue(readPostIdsDefinition),
  );
  return countUnreadPosts(posts ?? [], readPostIds);
}

/** Marks `posts` as read, and returns the ids that were read before the caller mounted. */
export function useMarkPostsRead(posts: Post[]): Set<string> {
  const readPostIds = usePersistentValue(readPostIdsDefinition);
  const [previouslyReadIds] = useState(() => new Set(readPostIds.getValue()));
  useEffect(() => {
    readPostIds.setValue(posts.map(post => post.id));
  }, [posts, readPostIds]);
  return previouslyReadIds;
}
