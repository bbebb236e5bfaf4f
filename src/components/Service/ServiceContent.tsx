import { useCallback, useState } from 'react';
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
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLiveTrip } from '../../hooks/useLiveTrip';
import { useReminderRecords, useSavedTrips } from '../../hooks/useSavedTrips';
import { useSavedTripActions } from '../SavedTrips/useSavedTripActions';
import { BottomActionBar } from '../ui/BottomActionBar';
import { IconButton } from '../ui/IconButton';
import type { ListMapView } from '../ui/ListMapToggle';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ServiceMap } from './ServiceMap';
import { ServiceOverview } from './ServiceOverview';
import { ServiceStopSheet } from './ServiceStopSheet';
import { ServiceTimeline } from './ServiceTimeline';
import { useSaveMarkedStops } from './useSaveMarkedStops';
import { SHARE_ICON, useShareTrip } from './useShareTrip';

interface Props {
  service: Service;
  markedStops: PassengerStops;
  onBack(): void;
}

const SAVE_ACTION = {
  icon: 'bookmark-outline',
  label: 'Save as my trip',
} as const;

export function ServiceContent({ service, markedStops, onBack }: Props) {
  const id = getTripInstanceId(service.instance);
  const live = useLiveTrip(id);
  const savedTrip = findSavedTrip(useSavedTrips(), id);
  const reminderRecords = useReminderRecords();
  const { removeTrip } = useSavedTripActions();
  const saveMarkedStops = useSaveMarkedStops(service, markedStops);
  const shareTrip = useShareTrip(service, live);
  const page = useClockSelector(now =>
    getServicePage(
      { service, live, savedTrip, markedStops, reminderRecords },
      now,
    ),
  );
  useKeepAwake(page.isTripLive);

  const isLargeText = useIsLargeText();
  const isCompact = useIsShortWindow() || isLargeText;
  const [view, setView] = useState<ListMapView>('list');
  // An index is valid for one timetable only, so a refresh closes the sheet.
  const [sheet, setSheet] = useState<{ service: Service; stopIndex: number }>();
  const openSheet = useCallback(
    (stopIndex: number) => setSheet({ service, stopIndex }),
    [service],
  );
  const { passengerStops, canSave } = page;
  const isSaveOffered = canSave && !savedTrip;
  const hasSaveBar =
    isSaveOffered &&
    hasPassengerStop(markedStops) &&
    !isCompact &&
    view === 'list';

  const headerActions = (
    <>
      {savedTrip && (
        <IconButton
          icon="bookmark"
          label="Remove my trip"
          onPress={() => removeTrip(savedTrip)}
        />
      )}
      {isSaveOffered && !hasSaveBar && (
        <IconButton {...SAVE_ACTION} onPress={saveMarkedStops} />
      )}
      <IconButton
        icon={SHARE_ICON}
        label="Share this trip"
        onPress={() => shareTrip(passengerStops)}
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
          openingIndex={page.openingIndex}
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
      {hasSaveBar && (
        <BottomActionBar {...SAVE_ACTION} onPress={saveMarkedStops} />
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
