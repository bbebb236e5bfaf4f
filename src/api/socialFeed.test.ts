import fc from 'fast-check';
import { parsePosts } from './socialFeed';

const LONDON = 'Europe/London';
const POST = { id: 'p1', text: 'Closed', createdAt: '2027-07-01T10:00:00Z' };

test("reads a timestamp without an offset in the operator's zone", () => {
  const [post] = parsePosts(
    [{ ...POST, createdAt: '2027-07-01T10:00:00' }],
    LONDON,
  );
  expect(post.createdAt).toBe(Date.parse('2027-07-01T09:00:00Z'));
});

test('skips an invalid post', () => {
  expect(parsePosts([POST, { id: 'p2' }, null], LONDON)).toHaveLength(1);
});

test('skips a post with a duplicate id', () => {
  expect(parsePosts([POST, POST], LONDON)).toHaveLength(1);
});

test('rejects a response in which no post is valid', () => {
  expect(() => parsePosts([{}], LONDON)).toThrow('/posts has no valid Post');
});

test('throws nothing but a FeedError on any JSON', () => {
  const field = fc.jsonValue();
  const post = fc.record({
    id: field,
    text: field,
    createdAt: field,
    url: field,
  });
  const getErrorName = json => {
    try {
      parsePosts(json, LONDON);
      return null;
    } catch (error) {
      return error.name;
    }
  };
  fc.assert(
    fc.property(fc.oneof(field, fc.array(post)), json => {
      expect([null, 'FeedError']).toContain(getErrorName(json));
    }),
    { seed: 1 },
  );
});
