import type { Instant } from '../time/calendar';

export interface Post {
  id: string;
  text: string;
  createdAt: Instant;
  url: string | null;
}

export function sortNewestFirst(posts: Post[]): Post[] {
  return [...posts].sort((first, second) => second.createdAt - first.createdAt);
}

export function countUnreadPosts(posts: Post[], readPostIds: string[]): number {
  const readIds = new Set(readPostIds);
  return posts.filter(post => !readIds.has(post.id)).length;
}
