import { sortNewestFirst } from './posts';

test('sorts the newest post first', () => {
  const posts = [2, 3, 1].map(createdAt => ({ createdAt }));

  expect(sortNewestFirst(posts).map(post => post.createdAt)).toEqual([3, 2, 1]);
});
