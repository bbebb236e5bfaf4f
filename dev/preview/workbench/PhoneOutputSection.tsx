import { formatClockTime } from '../../../src/domain/time/formatTime';
import type { FakePhone } from '../../fakes/fakePhone';

/** Shows what a phone would show outside the app. */
export function PhoneOutputSection({ phone }: { phone: FakePhone }) {
  const { notifications, calls, adapters } = phone;
  const pendingTimes = notifications
    .listPending()
    .map(({ triggerAt }) =>
      formatClockTime(triggerAt, adapters.configuration.timeZone),
    );
  const valuesByLabel = {
    'Pending notifications': pendingTimes.join(', '),
    'Shared text': calls.sharedTexts.at(-1),
    'Opened in Maps': calls.openedMaps.at(-1)?.label,
    'Opened settings': calls.openedSettings.at(-1),
    'Screen kept awake': calls.isKeptAwake ? 'Yes' : 'No',
  };

  return (
    <section>
      <h2>Outside the app</h2>
      {notifications.listDelivered().map(({ id, triggerAt, title, body }) => (
        <button
          key={`${id}@${triggerAt}`}
          className="notification"
          onClick={() => notifications.press(id)}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
      <dl>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <div key={label} className="field">
            <dt>{label}</dt>
            <dd>{value || '–'}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
