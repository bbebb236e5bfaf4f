/** Caches one result per argument object, for as long as that object is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return key => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
