import { useCallback, useEffect, useRef, useState } from 'react';
import { usePersistentValue } from '../contexts/PersistentValuesContext';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { locationAnswerDefinition } from '../persistence/locationAnswerDefinition';
import { useIsForeground } from './useDeviceState';

export type PermissionState = 'pending' | 'notRequested' | 'granted' | 'denied';

/**
 * Follows the location permission for `LocationProvider`. It stays
 * `notRequested` until the first `requestPermission`, the only call that prompts.
 */
export function useLocationPermission() {
  const { location } = usePlatformAdapters();
  const lastAnswer = usePersistentValue(locationAnswerDefinition);
  const isForeground = useIsForeground();
  const isRequesting = useRef(false);
  const [permission, setPermission] = useState<PermissionState>(
    lastAnswer.getValue() === 'none' ? 'notRequested' : 'pending',
  );

  const checkPermission = useCallback(async () => {
    const result = await location.checkLocationPermission();
    const wasRefused = lastAnswer.getValue() === 'denied';
    return result === 'undetermined' && wasRefused ? 'denied' : result;
  }, [lastAnswer, location]);

  const applyAnswer = useCallback(
    (answer: 'granted' | 'denied') => {
      lastAnswer.setValue(answer);
      setPermission(answer);
    },
    [lastAnswer],
  );

  const requestPermission = useCallback(async () => {
    if (isRequesting.current) {
      return;
    }
    isRequesting.current = true;
    setPermission(state => (state === 'notRequested' ? 'pending' : state));
    try {
      const result = await checkPermission();
      applyAnswer(
        result === 'undetermined'
          ? await location.requestLocationPermission()
          : result,
      );
    } finally {
      isRequesting.current = false;
    }
  }, [applyAnswer, checkPermission, location]);

  // The user may have changed the permission in Settings. The prompt itself
  // also leaves and re-enters the foreground, and then its own answer counts.
  useEffect(() => {
    if (!isForeground || lastAnswer.getValue() === 'none') {
      return;
    }
    checkPermission().then(result => {
      if (isRequesting.current) {
        return;
      }
      if (result === 'undetermined') {
        // A grant for one use has expired.
        setPermission('notRequested');
      } else {
        applyAnswer(result);
      }
    });
  }, [applyAnswer, checkPermission, isForeground, lastAnswer]);

  return { permission, requestPermission };
}
