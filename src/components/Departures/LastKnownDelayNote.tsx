import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { formatLastKnownDelay } from '../../domain/live/formatLastKnownDelay';
import type { LastKnownDelay } from '../../domain/live/lastKnown';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  delay: LastKnownDelay;
}

export function LastKnownDelayNote({ delay }: Props) {
  const { timeZone } = usePlatformAdapters().configuration;
  return (
    <ThemedText variant="metadata" color="textSecondary">
      {formatLastKnownDelay(delay, timeZone)}
    </ThemedText>
  );
}
