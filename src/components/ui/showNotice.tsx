import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { WriteResult } from '../../persistence/persistentValue';
import { IconButton } from './IconButton';
import { InlineAction, type LabeledAction } from './InlineAction';

interface Notice {
  title: string;
  description?: string;
  /** Such as Undo. Pressing it also hides the notice. */
  action?: LabeledAction;
}

const NOTICE_DURATION_MS = 4000;
const ACTION_NOTICE_DURATION_MS = 7000;

/** Shows and announces a brief message. An open sheet covers it, so close that first. */
export function showNotice({ title, description, action }: Notice): void {
  AccessibilityInfo.announceForAccessibility(
    joinSpokenParts(title, description),
  );
  showMessage({
    message: title,
    description,
    duration: action ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS,
    renderAfterContent: () => (
      <>
        {action && (
          <InlineAction
            label={action.label}
            color="onPrimary"
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon="close"
          label="Dismiss"
          color="onPrimary"
          onPress={() => hideMessage()}
        />
      </>
    ),
  });
}

/** Tells the user when a change to their data was not stored. Returns true when it was. */
export function reportWriteResult(result: WriteResult): boolean {
  if (result !== 'saved') {
    showNotice({
      title: "Couldn't save that change",
      description:
        result === 'newerVersion'
          ? 'Your data was saved by a newer Waypost. Update the app to change it.'
          : 'Your phone may be out of space. Free some and try again.',
    });
  }
  return result === 'saved';
}

/** Answers a retry while offline, which changes nothing else on screen. */
export function showStillOfflineNotice(): void {
  showNotice({ title: "You're still offline" });
}
