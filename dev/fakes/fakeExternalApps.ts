import type {
  ExternalAppAdapter,
  ObservableValue,
} from '../../src/contexts/platformAdapters';
import type { PhoneCalls, PhoneState } from './phoneState';

export function createFakeExternalApps(
  state: ObservableValue<PhoneState>,
  calls: PhoneCalls,
): ExternalAppAdapter {
  async function recordRequest<Request>(log: Request[], request: Request) {
    if (!state.getValue().canOpenExternalApps) {
      throw new Error('Injected failure: canOpenExternalApps is false');
    }
    log.push(request);
  }

  return {
    openSettings: page => recordRequest(calls.openedSettings, page),
    openMapsApp: ({ lat, lon }, label) =>
      recordRequest(calls.openedMaps, { coordinates: { lat, lon }, label }),
    shareText: text => recordRequest(calls.sharedTexts, text),
  };
}
