import type { StyleProp, TextStyle } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { getUtcOffsetMinutes } from '../../domain/time/calendar';
import { formatTimeZoneName } from '../../domain/time/formatTime';
import { useClockSelector } from '../../hooks/useClockSelector';
import { ThemedText } from './ThemedText';

interface Props {
  /** By default the note appears only when the phone's offset differs from the operator's. */
  isAlwaysVisible?: boolean;
  style?: StyleProp<TextStyle>;
}

export function TimeZoneNote({ isAlwaysVisible = false, style }: Props) {
  const { clock, configuration } = usePlatformAdapters();
  const { timeZone } = configuration;
  const hasDifferentOffset = useClockSelector(
    now => getUtcOffsetMinutes(now, timeZone) !== clock.getUtcOffsetMinutes(),
  );
  if (!isAlwaysVisible && !hasDifferentOffset) {
    return null;
  }
  return (
    <ThemedText variant="metadata" color="textMuted" style={style}>
      {`Times are in ${formatTimeZoneName(timeZone)}`}
    </ThemedText>
  );
}
