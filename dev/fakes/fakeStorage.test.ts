import { createFakeStorage } from './fakeStorage';

test('keeps the previous value when a write fails', () => {
  const { stores, failWritesAfter } = createFakeStorage();
  failWritesAfter(1);
  stores.cache.set('key', 'first');

  expect(() => stores.cache.set('key', 'second')).toThrow('Injected');
  expect(stores.cache.getString('key')).toBe('first');
});

test('rejects a removal after an interruption', () => {
  const { stores, interruptWritesAfter } = createFakeStorage();

  interruptWritesAfter(0);

  expect(() => stores.cache.remove('key')).toThrow('Injected');
});
