import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createSavedTrip } from '../../domain/savedTrips/savedStops';
import { findSavedTrip } from '../../domain/savedTrips/savedTrip';
import {
  hasPassengerStop,
  type PassengerStops,
} from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import { getServicePage } from '../../domain/service/servicePage';
import { getTripInstanceId } from '../../domain/timetable/tripInstance';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLiveTrip } from '../../hooks/useLiveTrip';
import { useReminderRecords, useSavedTrips } from '../../hooks/useSavedTrips';
import { useSavedTripActions } from '../SavedTrips/useSavedTripActions';
import { IconButton } from '../ui/IconButton';
import { ScreenLayout } from '../ui/ScreenLayout';
import { showNotice } from '../ui/showNotice';
import { SaveTripBar } from './SaveTripBar';
import { ServiceMap } from './ServiceMap';
import { ServiceOverview, type ServiceView } from './ServiceOverview';
import { ServiceStopSheet } from './ServiceStopSheet';
import { ServiceTimeline } from './ServiceTimeline';
import { ShareTripButton } from './ShareTripButton';

interface Props {
  service: Service;
  markedStops: PassengerStops;
  onBack(): void;
}

/** Below this window height, the full summary card leaves too little of the list. */
const MIN_REGULAR_HEIGHT = 640;

export function ServiceContent({ service, markedStops, onBack }: Props) {
  const id = getTripInstanceId(service.instance);
  const live = useLiveTrip(id);
  const savedTrip = findSavedTrip(useSavedTrips(), id);
  const reminderRecords = useReminderRecords();
  const { saveTrip, removeTrip } = useSavedTripActions();
  const page = useClockSelector(now =>
    getServicePage(
      { service, live, savedTrip, markedStops, reminderRecords },
      now,
    ),
  );
  useKeepAwake(page.isTripLive);

  const isLargeText = useIsLargeText();
  const isCompact =
    useWindowDimensions().height < MIN_REGULAR_HEIGHT || isLargeText;
  const [view, setView] = useState<ServiceView>('list');
  // An index is valid for one timetable only, so a refresh closes the sheet.
  const [sheet, setSheet] = useState<{ service: Service; stopIndex: number }>();
  const openSheet = useCallback(
    (stopIndex: number) => setSheet({ service, stopIndex }),
    [service],
  );
  const { passengerStops, canSave } = page;
  const isSaveOffered = canSave && !savedTrip && hasPassengerStop(markedStops);

  function saveMarkedStops() {
    if (saveTrip(createSavedTrip(service, markedStops))) {
      showNotice({
        title: 'Trip saved to Favorites',
        description: 'Tap your stop to set a reminder.',
      });
    }
  }

  const headerActions = (
    <>
      {savedTrip && (
        <IconButton
          icon="bookmark"
          label="Remove my trip"
          onPress={() => removeTrip(savedTrip)}
        />
      )}
      {isSaveOffered && isCompact && (
        <IconButton
          icon="bookmark-outline"
          label="Save as my trip"
          onPress={saveMarkedStops}
        />
      )}
      <ShareTripButton
        service={service}
        live={live}
        passengerStops={passengerStops}
      />
    </>
  );

  return (
    <ScreenLayout title="Service" onBack={onBack} action={headerActions}>
      <ServiceOverview
        summary={page.summary}
        live={live}
        isCompact={isCompact}
        view={view}
        onSelectView={setView}
      />
      {view === 'list' ? (
        <ServiceTimeline
          items={page.timelineItems}
          routeId={service.instance.route.id}
          isLoading={live.isLoading}
          hint={getListHint(canSave, savedTrip !== undefined)}
          onStopPress={openSheet}
        />
      ) : (
        <ServiceMap
          service={service}
          progress={page.mapProgress}
          passengerStops={passengerStops}
          onStopPress={openSheet}
        />
      )}
      {isSaveOffered && !isCompact && view === 'list' && (
        <SaveTripBar onPress={saveMarkedStops} />
      )}
      {sheet?.service === service && (
        <ServiceStopSheet
          service={service}
          live={live}
          stopIndex={sheet.stopIndex}
          savedTrip={savedTrip}
          passengerStops={passengerStops}
          canSave={canSave}
          onClose={() => setSheet(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

function getListHint(canSave: boolean, isSaved: boolean): string {
  if (!canSave) {
    return 'Tap a stop for its details.';
  }
  return isSaved
    ? 'Tap a stop to change your trip or its reminder.'
    : 'Tap a stop to save your trip or set a reminder.';
}
