import { array, number, object, string } from 'yup';
import type { Post } from '../domain/news/posts';
import type { PersistentValueDefinition } from './persistentValue';

const postsSchema = array(
  object({
    id: string().required(),
    text: string().defined(),
    createdAt: number().required(),
    url: string().nullable().defined(),
  }),
)
  .nullable()
  .defined();

/** The last good response, newest first; null before the first one. */
export const postsDefinition: PersistentValueDefinition<Post[] | null> = {
  storeName: 'cache',
  key: 'posts',
  version: 1,
  initialValue: null,
  parse: data => postsSchema.validateSync(data, { strict: true }),
};

const postIdsSchema = array(string().required()).required();

export const readPostIdsDefinition: PersistentValueDefinition<string[]> = {
  storeName: 'cache',
  key: 'readPostIds',
  version: 1,
  initialValue: [],
  parse: data => postIdsSchema.validateSync(data, { strict: true }),
};
