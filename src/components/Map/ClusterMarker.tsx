import { memo } from 'react';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { getClusterBucket } from '../../domain/map/clusterBucket';
import type { StopGroup } from '../../domain/map/stopMarkers';
import type { Stop } from '../../domain/timetable/model';
import { CLUSTER_IMAGES } from './markerImages';
import { MARKER_Z_INDEXES } from './markerZIndexes';

interface Props {
  group: StopGroup;
  onPress(stops: Stop[]): void;
}

export const ClusterMarker = memo(function ClusterMarker({
  group,
  onPress,
}: Props) {
  const { MapMarker } = usePlatformAdapters();
  const { lat, lon, stops } = group;
  return (
    <MapMarker
      coordinates={{ lat, lon }}
      label={`${stops.length} stops`}
      image={CLUSTER_IMAGES[getClusterBucket(stops.length)]}
      zIndex={MARKER_Z_INDEXES.stop}
      onPress={() => onPress(stops)}
    />
  );
});
