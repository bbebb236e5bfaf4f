import { memo } from 'react';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { Stop } from '../../domain/timetable/model';
import { PIN_IMAGES } from './markerImages';
import { MARKER_Z_INDEXES } from './markerZIndexes';

interface Props {
  stop: Stop;
  variant: keyof typeof PIN_IMAGES;
  onPress?(stop: Stop): void;
}

export const StopMarker = memo(function StopMarker({
  stop,
  variant,
  onPress,
}: Props) {
  const { MapMarker } = usePlatformAdapters();
  return (
    <MapMarker
      coordinates={stop}
      label={stop.name}
      image={PIN_IMAGES[variant]}
      zIndex={
        MARKER_Z_INDEXES[variant === 'selected' ? 'selectedStop' : 'stop']
      }
      onPress={onPress && (() => onPress(stop))}
    />
  );
});
