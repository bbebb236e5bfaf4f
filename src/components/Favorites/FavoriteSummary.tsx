import { memo } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { formatSpokenEntry } from '../../domain/departures/formatBoardEntry';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { NextDepartureSummary } from '../Departures/NextDepartureSummary';
import { NextDepartureSkeleton } from '../skeletons/NextDepartureSkeleton';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';
import { FavoriteName } from './FavoriteName';

export type SummaryHandlers = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface Props {
  name: string;
  /** The code and the bearing, when another favorite has the same name. */
  details: string;
  /** The next departure, the text that replaces it, or null while the timetable downloads. */
  content: BoardEntry | string | null;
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
  const isText = typeof content === 'string';
  const spokenContent = isText
    ? content
    : content && formatSpokenEntry(content, 'departure', timeZone);
  const heading = <FavoriteName name={name} details={details} />;
  return (
    <PressableSurface
      aria-label={joinSpokenParts(name, details, spokenContent)}
      aria-busy={content === null}
      style={styles.summary}
      {...handlers}
    >
      {content === null || isText ? (
        <>
          {heading}
          {isText ? (
            <ThemedText variant="metadata" color="textMuted">
              {content}
            </ThemedText>
          ) : (
            <NextDepartureSkeleton />
          )}
        </>
      ) : (
        <NextDepartureSummary entry={content} heading={heading} isBrief />
      )}
    </PressableSurface>
  );
});

const createStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    summary: {
      flex: 1,
      minHeight: 72,
      justifyContent: 'center',
      gap: 6,
      paddingVertical: space.md,
      paddingLeft: 14,
      borderRadius: radius.card,
    },
  });
