import type {
  NotificationAdapter,
  ScheduledNotification,
} from '../../src/contexts/platformAdapters';
import type { Instant } from '../../src/domain/time/calendar';
import type { ObservableState } from './observableState';
import type { PhoneCalls, PhoneState } from './phoneState';

export interface FakeNotifications {
  adapter: NotificationAdapter;
  listPending(): ScheduledNotification[];
  /** Notifications whose `triggerAt` has passed and that were not pressed. */
  listDelivered(): ScheduledNotification[];
  /** Opens the URL of a delivered notification and dismisses it. */
  press(id: string): void;
}

interface Dependencies {
  state: ObservableState<PhoneState>;
  calls: PhoneCalls;
  getNow(): Instant;
  openUrl(url: string): void;
}

export function createFakeNotifications({
  state,
  calls,
  getNow,
  openUrl,
}: Dependencies): FakeNotifications {
  const notifications = new Set<ScheduledNotification>();
  const listPending = () =>
    [...notifications].filter(({ triggerAt }) => triggerAt > getNow());
  const listDelivered = () =>
    [...notifications].filter(({ triggerAt }) => triggerAt <= getNow());
  const removePending = (id: string) =>
    listPending()
      .filter(notification => notification.id === id)
      .forEach(notification => notifications.delete(notification));

  const adapter: NotificationAdapter = {
    checkNotificationPermission: async () =>
      state.getValue().notificationPermission,
    async requestNotificationPermission() {
      calls.notificationPromptCount += 1;
      const { notificationPermission, notificationPromptAnswer } =
        state.getValue();
      if (notificationPermission === 'undetermined') {
        state.update({ notificationPermission: notificationPromptAnswer });
      }
      return state.getValue().notificationPermission;
    },
    async scheduleNotification(notification) {
      if (notification.triggerAt <= getNow()) {
        throw new Error(`triggerAt ${notification.triggerAt} is in the past`);
      }
      removePending(notification.id);
      notifications.add(notification);
    },
    cancelNotification: async id => removePending(id),
    listPendingNotificationIds: async () => listPending().map(({ id }) => id),
  };

  function pressNotification(id: string) {
    const notification = listDelivered().find(item => item.id === id);
    if (!notification) {
      throw new Error(`No delivered notification has id "${id}"`);
    }
    notifications.delete(notification);
    state.update({ isForeground: true });
    openUrl(notification.url);
  }

  return { adapter, listPending, listDelivered, press: pressNotification };
}
