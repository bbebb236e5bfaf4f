import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { FeedError } from '../domain/feed/feedError';
import { sortNewestFirst, type Post } from '../domain/news/posts';
import type { FeedClient } from './createFeedClient';
import { feedPaths } from './feedPaths';
import {
  createRecordSchema,
  createTimestampSchema,
  idSchema,
  parseRecord,
  requireArray,
  textSchema,
} from './fieldSchemas';

/** Returns the valid posts, newest first. Throws a `FeedError` for an unusable response. */
export function parsePosts(json: unknown, timeZone: string): Post[] {
  const postSchema = createRecordSchema({
    id: idSchema,
    text: textSchema,
    createdAt: createTimestampSchema(timeZone),
    url: textSchema,
  });
  const records = requireArray(json, feedPaths.posts);
  const posts = compact(records.map(record => parseRecord(postSchema, record)))
    .filter(post => post.text !== '' || post.url !== '')
    .map(post => ({ ...post, url: post.url || null }));
  if (posts.length === 0 && records.length > 0) {
    throw new FeedError(
      'invalidResponse',
      `${feedPaths.posts} has no valid Post`,
    );
  }
  return sortNewestFirst(uniqBy(posts, post => post.id));
}

export async function fetchPosts(
  client: FeedClient,
  timeZone: string,
  signal: AbortSignal,
): Promise<Post[]> {
  return parsePosts(await client.getJson(feedPaths.posts, signal), timeZone);
}
