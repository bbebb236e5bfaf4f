import { memo } from 'react';
import { View } from 'react-native';
import type { VehicleItem } from '../../domain/service/timeline';
import { ThemedText } from '../ui/ThemedText';
import { ServiceTrack } from './ServiceTrack';
import { TimelineRowLayout } from './TimelineRowLayout';

interface Props {
  item: VehicleItem;
  routeId: string;
}

export const TimelineVehicleRow = memo(function TimelineVehicleRow({
  item,
  routeId,
}: Props) {
  const track = (
    <ServiceTrack
      routeId={routeId}
      lineAbove="passed"
      lineBelow="ahead"
      vehicle={item}
    />
  );
  return (
    <View accessible role="img" aria-label={item.spokenLabel}>
      <TimelineRowLayout track={track}>
        <ThemedText variant="label" color={item.isStale ? 'textMuted' : 'link'}>
          {item.label}
        </ThemedText>
      </TimelineRowLayout>
    </View>
  );
});
