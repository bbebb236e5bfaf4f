import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { APP_MARK_PATH, APP_MARK_SIZE } from '../../assets/appMark';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  subtitle: string;
}

const MARK_SIZE = 34;

export function BrandCard({ subtitle }: Props) {
  const { colors } = useTheme();
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={[cardStyles.summary, styles.card]}>
      <View style={styles.tile}>
        <Svg
          width={MARK_SIZE}
          height={MARK_SIZE}
          viewBox={`0 0 ${APP_MARK_SIZE} ${APP_MARK_SIZE}`}
        >
          <Path d={APP_MARK_PATH} fillRule="evenodd" fill={colors.onAccent} />
        </Svg>
      </View>
      <View style={styles.text}>
        <ThemedText variant="subtitle" color="onSummary">
          Waypost
        </ThemedText>
        <ThemedText variant="metadata" color="onSummaryMuted">
          {subtitle}
        </ThemedText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: 20,
      marginBottom: space.xs,
    },
    tile: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.accent,
    },
    text: { flex: 1, gap: space.xxs },
  });
