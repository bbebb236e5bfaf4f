import { string } from 'yup';
import type { PersistentValueDefinition } from './persistentValue';

const STOP_ORDERS = ['alphabetical', 'nearest'] as const;

export type StopOrder = (typeof STOP_ORDERS)[number];

export const stopOrderDefinition: PersistentValueDefinition<StopOrder> = {
  storeName: 'cache',
  key: 'stopOrder',
  version: 1,
  initialValue: 'alphabetical',
  parse: data => string().required().oneOf(STOP_ORDERS).validateSync(data),
};
