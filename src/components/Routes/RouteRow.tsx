import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatRouteSummary,
  splitRouteName,
} from '../../domain/routes/formatRoute';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Route } from '../../domain/timetable/model';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { CardRow } from '../ui/CardRow';
import { createCardStyles } from '../ui/cardStyles';
import { PressableSurface } from '../ui/PressableSurface';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  route: Route;
  onPress(route: Route): void;
}

/** An itinerary, or any name in large text, takes the card's whole width above the chip. */
export const RouteRow = memo(function RouteRow({ route, onPress }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { title, via, isItinerary } = splitRouteName(route);
  const summary = formatRouteSummary(route);
  const spokenLabel = joinSpokenParts(
    route.code && `Route ${route.code}`,
    title,
    via,
    summary,
  );

  if (!isItinerary && !isLargeText) {
    return (
      <CardRow
        title={title}
        subtitle={summary}
        spokenLabel={spokenLabel}
        leading={<RouteCodeChip route={route} size="large" />}
        onPress={() => onPress(route)}
      />
    );
  }
  return (
    <PressableSurface
      aria-label={spokenLabel}
      onPress={() => onPress(route)}
      style={[cardStyles.outlined, styles.stackedCard]}
    >
      <ThemedText variant="rowTitle">{title}</ThemedText>
      {via !== null && (
        <ThemedText variant="metadataName" color="textMuted" numberOfLines={2}>
          {via}
        </ThemedText>
      )}
      <View style={styles.footer}>
        <RouteCodeChip route={route} size={isLargeText ? 'medium' : 'small'} />
        <ThemedText
          variant="metadataName"
          color="textSecondary"
          style={styles.summary}
        >
          {summary}
        </ThemedText>
        <ThemedIcon name="chevron-right" size={22} color="textMuted" />
      </View>
    </PressableSurface>
  );
});

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    stackedCard: { gap: space.xs },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingTop: space.xs,
    },
    summary: { flex: 1 },
  });
