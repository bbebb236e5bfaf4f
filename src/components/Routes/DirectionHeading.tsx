import { StyleSheet, View } from 'react-native';
import { splitRouteName } from '../../domain/routes/formatRoute';
import type { RouteDirection } from '../../domain/routes/routeDirection';
import { joinMetadata } from '../../domain/text/joinText';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  routeDirection: RouteDirection;
  /** Follows the route's name: "8 stops" or a date. */
  detail: string;
}

const NO_BREAK_SPACE = '\u00A0';

/** Labels that are longer than this take the smaller type. */
const LONG_LABEL_LENGTH = 28;

/** Its text grows only as far as a bar's, so that it leaves room for the content below. */
export function DirectionHeading({ routeDirection, detail }: Props) {
  const styles = useThemedStyles(createStyles);
  const { route, direction } = routeDirection;
  const { title, isItinerary } = splitRouteName(route);
  // An itinerary would repeat the destination, or contradict it in the other direction.
  const subtitle = joinMetadata(
    !isItinerary && title,
    detail.replaceAll(' ', NO_BREAK_SPACE),
  );
  const isLongLabel = direction.label.length > LONG_LABEL_LENGTH;
  return (
    <View style={styles.heading}>
      <RouteCodeChip route={route} size="large" />
      <FontScaleLimit>
        <View style={styles.text}>
          <ThemedText
            role="heading"
            variant={isLongLabel ? 'rowTitleStrong' : 'subtitle'}
          >
            {direction.label}
          </ThemedText>
          <ThemedText variant="metadataName" color="textMuted">
            {subtitle}
          </ThemedText>
        </View>
      </FontScaleLimit>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { flex: 1, gap: space.xxs },
  });
