import type { FakePhone } from '../../fakes/fakePhone';
import type { PhoneState } from '../../fakes/phoneState';

const BACKGROUND_DURATION_MS = 100;

/** A user changes permissions in Settings, so the app leaves the foreground and returns. */
export function changeSystemSetting(
  { state }: FakePhone,
  changes: Partial<PhoneState>,
): void {
  const { isForeground } = state.getValue();
  state.update({ ...changes, isForeground: false });
  if (isForeground) {
    setTimeout(() => state.update({ isForeground }), BACKGROUND_DURATION_MS);
  }
}
