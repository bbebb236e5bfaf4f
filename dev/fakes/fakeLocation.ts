import type {
  LocationAdapter,
  PositionResult,
} from '../../src/contexts/platformAdapters';
import type { ObservableState } from './observableState';
import type { PhoneCalls, PhoneState } from './phoneState';

export function createFakeLocation(
  state: ObservableState<PhoneState>,
  calls: PhoneCalls,
): LocationAdapter {
  const waitForPosition = () =>
    new Promise<PositionResult>(resolve => {
      const resolveIfKnown = () => {
        const { position } = state.getValue();
        if (position !== 'pending') {
          unsubscribe();
          resolve(position);
        }
      };
      const unsubscribe = state.subscribe(resolveIfKnown);
      resolveIfKnown();
    });

  return {
    checkLocationPermission: async () => state.getValue().locationPermission,
    async requestLocationPermission() {
      calls.locationPromptCount += 1;
      const { locationPermission, locationPromptAnswer } = state.getValue();
      if (locationPermission !== 'undetermined') {
        return locationPermission;
      }
      state.update({ locationPermission: locationPromptAnswer });
      return locationPromptAnswer;
    },
    async getPosition() {
      calls.positionRequestCount += 1;
      return state.getValue().locationPermission === 'granted'
        ? waitForPosition()
        : { status: 'unavailable' };
    },
  };
}
