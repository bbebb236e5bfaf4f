import { memo } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { formatSpokenEntry } from '../../domain/departures/formatBoardEntry';
import { formatLastKnownDelay } from '../../domain/live/formatLastKnownDelay';
import { joinSpokenParts } from '../../domain/text/joinText';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { BoardEntryTime } from '../Departures/BoardEntryTime';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { PressableSurface } from '../ui/PressableSurface';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

export type SummaryHandlers = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface Props {
  name: string;
  /** The code and the bearing, when another favorite has the same name. */
  details?: string;
  /** The next departure, or the text that stands in its place. */
  content: BoardEntry | string;
  handlers: SummaryHandlers;
}

/** The pressable part of a favorite's card. */
export const FavoriteSummary = memo(function FavoriteSummary({
  name,
  details,
  content,
  handlers,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = usePlatformAdapters().configuration;
  const isLargeText = useIsLargeText();
  const isText = typeof content === 'string';
  const spokenContent = isText
    ? content
    : formatSpokenEntry(content, 'departure', timeZone);
  return (
    <PressableSurface
      aria-label={joinSpokenParts(name, details, spokenContent)}
      style={[styles.summary, isLargeText && styles.stacked]}
      {...handlers}
    >
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{name}</ThemedText>
        {details ? (
          <ThemedText variant="metadata" color="textMuted">
            {details}
          </ThemedText>
        ) : null}
        {isText ? (
          <ThemedText variant="metadata" color="textMuted">
            {content}
          </ThemedText>
        ) : (
          <DepartureDescription entry={content} timeZone={timeZone} />
        )}
      </View>
      {!isText && (
        <BoardEntryTime
          entry={content}
          style={isLargeText && styles.stackedTime}
        />
      )}
    </PressableSurface>
  );
});

function DepartureDescription({
  entry,
  timeZone,
}: {
  entry: BoardEntry;
  timeZone: string;
}) {
  const styles = useThemedStyles(createStyles);
  const { routeId, routeCode, punctuality, lastKnownDelay } = entry;
  return (
    <>
      <View style={styles.destination}>
        <RouteCodeChip route={{ id: routeId ?? routeCode, code: routeCode }} />
        <ThemedText
          variant="metadataName"
          color="textMuted"
          style={styles.text}
        >
          {entry.terminusName}
        </ThemedText>
      </View>
      {'minutes' in punctuality && (
        <DepartureStatusBadge punctuality={punctuality} />
      )}
      {lastKnownDelay && (
        <ThemedText variant="metadata" color="textMuted">
          {formatLastKnownDelay(lastKnownDelay, timeZone)}
        </ThemedText>
      )}
    </>
  );
}

const createStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    summary: {
      flex: 1,
      minHeight: 72,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingVertical: space.md,
      paddingLeft: 14,
      borderRadius: radius.card,
    },
    stacked: { flexDirection: 'column', alignItems: 'stretch' },
    stackedTime: { alignItems: 'flex-start' },
    text: { flexGrow: 1, flexShrink: 1, gap: 6 },
    destination: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  });
