import { formatDirectionSummary } from '../../domain/routes/directionSummary';
import { splitRouteName } from '../../domain/routes/formatRoute';
import type { RouteDirection } from '../../domain/routes/routeDirection';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useTimetable } from '../../hooks/useTimetable';
import { CardRow } from '../ui/CardRow';
import { ModalSheet } from '../ui/ModalSheet';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedIcon } from '../ui/ThemedIcon';
import { TimeZoneNote } from '../ui/TimeZoneNote';

interface Props {
  routeId: string;
  onSelect(routeDirection: RouteDirection): void;
  onClose(): void;
}

export function DirectionSheet({ routeId, onSelect, onClose }: Props) {
  const route = useTimetable().findRoute(routeId);
  // A refresh can remove the route while the sheet is open.
  if (!route) {
    return null;
  }
  return (
    <ModalSheet
      title={splitRouteName(route).title}
      leading={<RouteCodeChip route={route} size="medium" />}
      onClose={onClose}
    >
      {route.directions.map(direction => (
        <DirectionChoice
          key={direction.id}
          routeDirection={{ route, direction }}
          onSelect={onSelect}
        />
      ))}
      <TimeZoneNote />
    </ModalSheet>
  );
}

interface DirectionChoiceProps extends Pick<Props, 'onSelect'> {
  routeDirection: RouteDirection;
}

function DirectionChoice({ routeDirection, onSelect }: DirectionChoiceProps) {
  const timetable = useTimetable();
  const isLargeText = useIsLargeText();
  const summary = useClockSelector(now =>
    formatDirectionSummary(timetable, routeDirection, now),
  );
  return (
    <CardRow
      title={routeDirection.direction.label}
      subtitle={summary}
      leading={!isLargeText && <ThemedIcon name="arrow-right" size={22} />}
      onPress={() => onSelect(routeDirection)}
    />
  );
}
