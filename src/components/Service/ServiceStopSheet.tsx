import pick from 'lodash/pick';
import { Fragment } from 'react';
import { getItem } from '../../domain/getItem';
import { getDisplayedTime } from '../../domain/live/callTime';
import {
  createSavedTrip,
  findSavedStopIndexes,
  listSelectableRoles,
} from '../../domain/savedTrips/savedStops';
import { setReminder, type SavedTrip } from '../../domain/savedTrips/savedTrip';
import { formatStopTimes } from '../../domain/service/formatStopTimes';
import {
  assignStopRole,
  CALL_KINDS_BY_ROLE,
  hasPassengerStop,
  type PassengerStops,
  type StopRole,
} from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import {
  getTripProgress,
  type TripLiveData,
} from '../../domain/service/tripProgress';
import { useClockSelector } from '../../hooks/useClockSelector';
import { ReminderPicker } from '../SavedTrips/ReminderPicker';
import { useSavedTripActions } from '../SavedTrips/useSavedTripActions';
import { ModalSheet } from '../ui/ModalSheet';
import { StopCallTimes } from './StopCallTimes';
import { StopRoleOption } from './StopRoleOption';
import { StopSheetActions } from './StopSheetActions';

interface Props {
  service: Service;
  live: TripLiveData;
  stopIndex: number;
  savedTrip: SavedTrip | undefined;
  /** The saved stops, else the marked ones. A choice is added to them. */
  passengerStops: PassengerStops;
  /** False once the trip is over or cancelled. */
  canSave: boolean;
  onClose(): void;
}

/** What a passenger can do at one stop of the trip. It closes before a notice, which it would cover. */
export function ServiceStopSheet({
  service,
  live,
  stopIndex,
  savedTrip,
  passengerStops,
  canSave,
  onClose,
}: Props) {
  const { saveTrip, removeTrip } = useSavedTripActions();
  const { instance, stops, timeZone } = service;
  const stop = getItem(stops, stopIndex);
  const { stopTimes, status } = useClockSelector(now =>
    pick(getTripProgress(service, live, now), 'stopTimes', 'status'),
  );
  const savedStops = findSavedStopIndexes(instance, savedTrip);
  const roles = useClockSelector(now =>
    canSave ? listSelectableRoles(service, stopTimes, stopIndex, now) : [],
  );

  function saveOrClose(trip: SavedTrip) {
    if (!saveTrip(trip)) {
      onClose();
    }
  }

  function toggleRole(role: StopRole) {
    const nextIndex = savedStops[role] === stopIndex ? null : stopIndex;
    const nextStops = assignStopRole(passengerStops, role, nextIndex);
    if (hasPassengerStop(nextStops)) {
      saveOrClose(createSavedTrip(service, nextStops, savedTrip));
    } else if (savedTrip) {
      onClose();
      removeTrip(savedTrip);
    }
  }

  return (
    <ModalSheet title={stop.name} onClose={onClose}>
      <StopCallTimes
        calls={formatStopTimes(stopTimes, stopIndex, timeZone)}
        isCancelled={status === 'cancelled'}
      />
      {roles.map(role => (
        <Fragment key={role}>
          <StopRoleOption
            stopRole={role}
            isSelected={savedStops[role] === stopIndex}
            onPress={() => toggleRole(role)}
          />
          {savedTrip && savedStops[role] === stopIndex && (
            <ReminderPicker
              trip={savedTrip}
              stopRole={role}
              callTime={getDisplayedTime(
                getItem(stopTimes, stopIndex)[CALL_KINDS_BY_ROLE[role]],
              )}
              onChange={reminder =>
                saveOrClose(setReminder(savedTrip, role, reminder))
              }
            />
          )}
        </Fragment>
      ))}
      <StopSheetActions
        service={service}
        live={live}
        stopIndex={stopIndex}
        onShareFailure={onClose}
      />
    </ModalSheet>
  );
}
