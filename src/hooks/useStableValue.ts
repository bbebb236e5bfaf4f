import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** Returns the previous render's value when it is deeply equal to `value`. */
export function useStableValue<Value>(value: Value): Value {
  const previous = useRef<Value>(undefined);
  const stableValue = replaceEqualDeep(previous.current, value);
  useEffect(() => {
    previous.current = stableValue;
  });
  return stableValue;
}
