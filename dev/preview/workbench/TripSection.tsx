import { memo, useState } from 'react';
import type { TripSwitches } from '../../feed-server/switches';
import { SelectField } from './fields';
import type { FeedControlProps } from './useFeedControl';

/** Null leaves the value to the simulation. */
const FIELDS: {
  label: string;
  key: keyof TripSwitches;
  options: Record<string, number | boolean | null>;
}[] = [
  {
    label: 'Delay',
    key: 'delaySeconds',
    options: {
      Automatic: null,
      'On time': 0,
      '3 min early': -180,
      '5 min late': 300,
      '25 min late': 1500,
    },
  },
  {
    label: 'Cancelled',
    key: 'isCancelled',
    options: { Automatic: null, Yes: true, No: false },
  },
  {
    label: 'Live data',
    key: 'isUntracked',
    options: { Automatic: null, Yes: false, No: true },
  },
  {
    label: 'Vehicle',
    key: 'vehicleProgress',
    options: {
      Automatic: null,
      'At the start': 0,
      'At 25%': 0.25,
      'At 50%': 0.5,
      'At 75%': 0.75,
      'At the end': 1,
    },
  },
  {
    label: 'Position age',
    key: 'vehicleAgeSeconds',
    options: { Automatic: null, '6 min': 360, '30 min': 1800 },
  },
];

interface Props extends FeedControlProps {
  /** The trip that the app's Service page shows. */
  openTripId: string | undefined;
}

/** Memoized, because the workbench re-renders 5 times a second and a feed can have over 1,000 active trips. */
export const TripSection = memo(function TripSection({
  state,
  sendCommand,
  openTripId,
}: Props) {
  const [tripId, setTripId] = useState<string | null>(null);
  const tripOptions: Record<string, string | null> = {
    'All trips': null,
    ...(openTripId && { 'The trip on screen': openTripId }),
    ...Object.fromEntries(
      state.activeTrips.map(trip => [
        `${trip.label} (${trip.tripId})`,
        trip.tripId,
      ]),
    ),
  };
  const switches =
    tripId === null ? state.switches.allTrips : state.tripSwitches[tripId];

  const changeSwitches = (changes: TripSwitches) =>
    sendCommand(
      tripId === null
        ? {
            method: 'PATCH',
            path: 'switches',
            body: { allTrips: { ...switches, ...changes } },
          }
        : {
            method: 'PATCH',
            path: `trips/${encodeURIComponent(tripId)}`,
            body: changes,
          },
    );

  return (
    <section>
      <h2>Live trips</h2>
      <SelectField
        label="Trip"
        options={tripOptions}
        value={tripId}
        onChange={setTripId}
      />
      {FIELDS.map(({ label, key, options }) => (
        <SelectField<unknown>
          key={key}
          label={label}
          options={options}
          value={switches?.[key] ?? null}
          onChange={value => changeSwitches({ [key]: value })}
        />
      ))}
      <p>The app shows a change at its next poll, within 30 seconds.</p>
    </section>
  );
});
