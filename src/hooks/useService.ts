import { useMemo } from 'react';
import { findService, type Service } from '../domain/service/service';
import type { TripInstanceId } from '../domain/timetable/tripInstance';
import { useOptionalTimetable } from './useTimetable';

/** Returns undefined without a timetable, and when it has no such trip on that date. */
export function useService({
  tripId,
  serviceDate,
}: TripInstanceId): Service | undefined {
  const timetable = useOptionalTimetable();
  return useMemo(
    () =>
      timetable ? findService(timetable, { tripId, serviceDate }) : undefined,
    [timetable, tripId, serviceDate],
  );
}
