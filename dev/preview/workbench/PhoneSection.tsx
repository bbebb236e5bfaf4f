import type { PropsWithChildren } from 'react';
import type { NotificationPermission } from '../../../src/contexts/platformAdapters';
import { useObservedValue } from '../../../src/hooks/useObservedValue';
import type { FakePhone } from '../../fakes/fakePhone';
import { changeSystemSetting } from './changeSystemSetting';
import { CheckboxField, SelectField } from './fields';

const FONT_SCALE_OPTIONS = { '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 };
const NOTIFICATION_OPTIONS: Record<string, NotificationPermission> = {
  'Not asked yet': 'undetermined',
  Granted: 'granted',
  Denied: 'notificationsDenied',
  'Exact alarms denied': 'exactAlarmsDenied',
};

export function PhoneSection({
  phone,
  children,
}: PropsWithChildren<{ phone: FakePhone }>) {
  const state = useObservedValue(phone.state);
  const { update } = phone.state;
  return (
    <section>
      <h2>Phone</h2>
      <CheckboxField
        label="Offline"
        isChecked={!state.isOnline}
        onChange={isOffline => update({ isOnline: !isOffline })}
      />
      <CheckboxField
        label="App in the foreground"
        isChecked={state.isForeground}
        onChange={isForeground => update({ isForeground })}
      />
      <SelectField
        label="Notifications"
        options={NOTIFICATION_OPTIONS}
        value={state.notificationPermission}
        onChange={notificationPermission =>
          changeSystemSetting(phone, { notificationPermission })
        }
      />
      <SelectField
        label="Text size"
        options={FONT_SCALE_OPTIONS}
        value={state.fontScale}
        onChange={fontScale => update({ fontScale })}
      />
      {children}
    </section>
  );
}
