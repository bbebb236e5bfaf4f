import { ServiceContent } from '../../components/Service/ServiceContent';
import { ServiceSkeleton } from '../../components/skeletons/ServiceSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { NotFoundState } from '../../components/ui/NotFoundState';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { findMarkedStops } from '../../domain/service/passengerStops';
import { getTripInstanceKey } from '../../domain/timetable/tripInstance';
import { useService } from '../../hooks/useService';
import type { RootScreenProps } from '../screenParams';

export function ServiceScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Service'>) {
  const service = useService(params);
  if (!service) {
    return (
      <ScreenLayout title="Service" onBack={navigation.goBack}>
        <TimetableGate skeleton={<ServiceSkeleton />}>
          <NotFoundState subject="Trip" />
        </TimetableGate>
      </ScreenLayout>
    );
  }
  return (
    <ServiceContent
      key={getTripInstanceKey(params)}
      service={service}
      markedStops={findMarkedStops(
        service.instance.pattern,
        params.fromSequence,
        params.toSequence,
      )}
      onBack={navigation.goBack}
    />
  );
}
