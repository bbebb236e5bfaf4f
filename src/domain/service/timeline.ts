import { getItem } from '../getItem';
import { getDisplayedTime } from '../live/callTime';
import { joinSpokenParts } from '../text/joinText';
import { getLocalDate, type Instant, type IsoDate } from '../time/calendar';
import { formatLastSeen } from './formatService';
import type { Service } from './service';
import {
  getLeadingCall,
  getStopRowContent,
  type StopMarks,
  type StopRowContent,
} from './stopRow';
import type { TripProgress } from './tripProgress';

/** The route line in one half of a row; `none` beyond a terminus. */
export type LineState = 'none' | 'passed' | 'ahead';

export interface TimelineVehicle {
  label: string;
  isStale: boolean;
}

export interface StopItem extends StopRowContent {
  kind: 'stop';
  key: string;
  stopIndex: number;
  lineAbove: LineState;
  lineBelow: LineState;
  /** Set while the coach is at this stop. */
  vehicle: TimelineVehicle | null;
}

export interface VehicleItem extends TimelineVehicle {
  kind: 'vehicle';
  key: string;
  spokenLabel: string;
}

export interface DateItem {
  kind: 'date';
  key: string;
  date: IsoDate;
  line: LineState;
}

export type TimelineItem = StopItem | VehicleItem | DateItem;

/** Lists every stop, with the vehicle between two of them and a divider at each new date. */
export function listTimelineItems(
  service: Service,
  progress: TripProgress,
  marks: StopMarks,
  now: Instant,
): TimelineItem[] {
  const { stops, timeZone } = service;
  const { position, passedStopCount, stopTimes, status } = progress;
  const vehicle = getTimelineVehicle(progress, timeZone);
  const getLineState = (isPassed: boolean): LineState =>
    isPassed || status === 'cancelled' ? 'passed' : 'ahead';
  const items: TimelineItem[] = [];
  let previousDate: IsoDate | undefined;

  stops.forEach((stop, stopIndex) => {
    const isVehicleAtStop = position === stopIndex;
    const isPassed = stopIndex < passedStopCount;
    const lineAbove = getLineState(isPassed || isVehicleAtStop);
    if (
      position !== null &&
      !isVehicleAtStop &&
      stopIndex === passedStopCount
    ) {
      const previousName = getItem(stops, stopIndex - 1).name;
      items.push({
        ...vehicle,
        kind: 'vehicle',
        key: 'vehicle',
        spokenLabel: `${vehicle.label}, between ${previousName} and ${stop.name}`,
      });
    }

    const time = getDisplayedTime(getLeadingCall(stopTimes, stopIndex));
    const date = getLocalDate(time, timeZone);
    if (previousDate && date !== previousDate) {
      items.push({
        kind: 'date',
        key: `date ${stopIndex}`,
        date,
        line: lineAbove,
      });
    }
    previousDate = date;

    const content = getStopRowContent(service, progress, marks, stopIndex, now);
    const trackFields = {
      kind: 'stop',
      key: `stop ${getItem(service.instance.pattern.sequences, stopIndex)}`,
      stopIndex,
      lineAbove: stopIndex === 0 ? 'none' : lineAbove,
      lineBelow:
        stopIndex === stops.length - 1 ? 'none' : getLineState(isPassed),
      vehicle: isVehicleAtStop ? vehicle : null,
      spokenLabel: joinSpokenParts(
        content.spokenLabel,
        isVehicleAtStop && vehicle.label,
      ),
    } as const;
    // Without a JIT, a spread of `content` is the slowest step of this loop.
    items.push(Object.assign(content, trackFields));
  });
  return items;
}

function getTimelineVehicle(
  { vehicle, vehiclePosition }: TripProgress,
  timeZone: string,
): TimelineVehicle {
  if (!vehicle || vehiclePosition === null) {
    return { label: 'Coach should be here', isStale: false };
  }
  return vehicle.isStale
    ? {
        label: `Coach ${formatLastSeen(vehicle.recordedAt, timeZone)}`,
        isStale: true,
      }
    : { label: 'Coach is here', isStale: false };
}

/**
 * Returns the index of the item at which the list opens: the coach, else the
 * passenger's first stop, but then no stop before `minStopIndex`.
 */
export function findOpeningIndex(
  items: TimelineItem[],
  minStopIndex = 0,
): number {
  const vehicleIndex = items.findIndex(
    item => item.kind === 'vehicle' || (item.kind === 'stop' && item.vehicle),
  );
  const markIndex = items.findIndex(item => item.kind === 'stop' && item.mark);
  const minIndex = items.findIndex(
    item => item.kind === 'stop' && item.stopIndex === minStopIndex,
  );
  return vehicleIndex === -1 ? Math.max(minIndex, markIndex) : vehicleIndex;
}
