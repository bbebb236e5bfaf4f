import { getItem } from '../../domain/getItem';
import type { StopGroup } from '../../domain/map/stopMarkers';
import { isStopServed } from '../../domain/stops/nearestStops';
import type { Stop } from '../../domain/timetable/model';
import { ClusterMarker } from './ClusterMarker';
import { StopMarker } from './StopMarker';

interface Props {
  groups: StopGroup[];
  selectedStop: Stop | undefined;
  onStopPress(stop: Stop): void;
  onClusterPress(stops: Stop[]): void;
  onSelectedStopPress(): void;
}

/** The selected stop keeps a marker of its own, also inside a cluster. */
export function NetworkMarkers({
  groups,
  selectedStop,
  onStopPress,
  onClusterPress,
  onSelectedStopPress,
}: Props) {
  const renderGroup = (group: StopGroup) => {
    const firstStop = getItem(group.stops, 0);
    if (group.stops.length > 1) {
      return (
        <ClusterMarker
          key={firstStop.id}
          group={group}
          onPress={onClusterPress}
        />
      );
    }
    return firstStop === selectedStop ? null : (
      <StopMarker
        key={firstStop.id}
        stop={firstStop}
        variant={isStopServed(firstStop) ? 'network' : 'unserved'}
        onPress={onStopPress}
      />
    );
  };
  return (
    <>
      {groups.map(renderGroup)}
      {selectedStop && (
        <StopMarker
          stop={selectedStop}
          variant="selected"
          onPress={onSelectedStopPress}
        />
      )}
    </>
  );
}
