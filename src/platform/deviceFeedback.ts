import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticKind } from '../contexts/platformAdapters';

const feedbackTypesByKind = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function triggerHaptic(kind: HapticKind): void {
  HapticFeedback.trigger(feedbackTypesByKind[kind]);
}

/** One global flag with no reference count: the last call wins. */
export function setKeepAwake(isEnabled: boolean): void {
  if (isEnabled) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}
