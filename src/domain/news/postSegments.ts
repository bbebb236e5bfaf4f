import { tokenize } from 'linkifyjs';
import { isWebUrl } from '../links/webUrl';
import type { Post } from './posts';

export interface PostSegment {
  text: string;
  /** An http or https URL, or null for plain text. */
  url: string | null;
}

/** Splits `text` into plain text and web links. The segments' texts join to `text`. */
export function splitPostText(text: string): PostSegment[] {
  return tokenize(text).map(token => {
    const url = token.t === 'url' ? token.toHref('https') : '';
    return { text: token.toString(), url: isWebUrl(url) ? url : null };
  });
}

/** Returns the post's own `url`, unless it is not a web link or the text already contains it. */
export function getPostLink(
  post: Post,
  segments: PostSegment[],
): string | null {
  const { url } = post;
  const isInText = segments.some(segment => segment.url === url);
  return url !== null && isWebUrl(url) && !isInText ? url : null;
}
