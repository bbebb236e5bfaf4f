import { View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { DotBadge } from '../ui/DotBadge';

export function SummaryBadge({ badge }: Pick<TripSummary, 'badge'>) {
  // The wrapper lets a row center the badge, which aligns itself to the start.
  return (
    <View>
      {badge.kind === 'estimate' ? (
        <DotBadge label="Estimate" tone="neutral" />
      ) : (
        <DepartureStatusBadge punctuality={badge} />
      )}
    </View>
  );
}
