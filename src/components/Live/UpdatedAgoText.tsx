import type { Instant } from '../../domain/time/calendar';
import { formatAge } from '../../domain/time/formatTime';
import { useClockSelector } from '../../hooks/useClockSelector';
import type { ColorName } from '../../theme/colors';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  observedAt: Instant;
  color?: ColorName;
}

/** A separate component, so that nothing else re-renders each second. */
export function UpdatedAgoText({ observedAt, color = 'textMuted' }: Props) {
  const age = useClockSelector(now => formatAge(observedAt, now));
  return (
    <ThemedText variant="metadata" color={color}>
      {`Updated ${age}`}
    </ThemedText>
  );
}
