import { useState } from 'react';
import type { LocationPermission } from '../../../src/contexts/platformAdapters';
import { useObservedValue } from '../../../src/hooks/useObservedValue';
import type { FakePhone } from '../../fakes/fakePhone';
import { createPosition, type PhoneState } from '../../fakes/phoneState';
import { changeSystemSetting } from './changeSystemSetting';
import { SelectField, TextForm } from './fields';

const ANSWER_OPTIONS = { Granted: 'granted', Denied: 'denied' } as const;
const PERMISSION_OPTIONS: Record<string, LocationPermission> = {
  'Not asked yet': 'undetermined',
  ...ANSWER_OPTIONS,
};
const COORDINATES_PATTERN = String.raw`\s*-?[0-8]?\d(\.\d+)?\s*,\s*-?(1[0-7]\d|\d?\d)(\.\d+)?\s*`;

export function LocationSection({ phone }: { phone: FakePhone }) {
  const state = useObservedValue(phone.state);
  const [foundPosition, setFoundPosition] = useState(state.position);
  const positionOptions: Record<string, PhoneState['position']> = {
    [formatPosition(foundPosition)]: foundPosition,
    'Location services off': { status: 'servicesOff' },
    Unavailable: { status: 'unavailable' },
    'Never arrives': 'pending',
  };

  function moveUser(text: string) {
    const [lat = 0, lon = 0] = text.split(',').map(Number);
    const position = createPosition({ lat, lon });
    setFoundPosition(position);
    changeSystemSetting(phone, { position });
  }

  return (
    <section>
      <h2>Location</h2>
      <SelectField
        label="Permission"
        options={PERMISSION_OPTIONS}
        value={state.locationPermission}
        onChange={locationPermission =>
          changeSystemSetting(phone, { locationPermission })
        }
      />
      <SelectField
        label="Answer when asked"
        options={ANSWER_OPTIONS}
        value={state.locationPromptAnswer}
        onChange={locationPromptAnswer =>
          phone.state.update({ locationPromptAnswer })
        }
      />
      <SelectField
        label="Position"
        options={positionOptions}
        value={state.position}
        onChange={position => changeSystemSetting(phone, { position })}
      />
      <TextForm
        label="Latitude, longitude"
        actionLabel="Move"
        pattern={COORDINATES_PATTERN}
        title="Degrees, for example 56.46, -2.97"
        onSubmit={moveUser}
      />
    </section>
  );
}

function formatPosition(position: PhoneState['position']): string {
  return position !== 'pending' && position.status === 'found'
    ? `${position.coordinates.lat.toFixed(4)}, ${position.coordinates.lon.toFixed(4)}`
    : 'Initial value';
}
