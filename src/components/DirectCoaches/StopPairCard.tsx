import { StyleSheet, View } from 'react-native';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Stop } from '../../domain/timetable/model';
import { useFontScale, useIsLargeText } from '../../hooks/useFontScale';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  from: Stop | undefined;
  to: Stop | undefined;
  onFromPress(): void;
  onToPress(): void;
  onSwap(): void;
}

const FIELD_LABEL_WIDTH = 38;

/** Above this, a long word no longer fits beside the swap button on a narrow phone. */
const MAX_FIELD_FONT_SCALE = 1.6;

export function StopPairCard({
  from,
  to,
  onFromPress,
  onToPress,
  onSwap,
}: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <FontScaleLimit maxScale={MAX_FIELD_FONT_SCALE}>
        <View style={styles.fields}>
          <StopField label="From" stop={from} onPress={onFromPress} />
          <View style={styles.divider} />
          <StopField label="To" stop={to} onPress={onToPress} />
        </View>
      </FontScaleLimit>
      <View style={styles.swapCircle}>
        <IconButton
          icon="swap-vertical"
          label="Swap From and To"
          isDisabled={!from || !to}
          onPress={onSwap}
        />
      </View>
    </View>
  );
}

interface StopFieldProps {
  label: string;
  stop: Stop | undefined;
  onPress(): void;
}

function StopField({ label, stop, onPress }: StopFieldProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const minWidth = FIELD_LABEL_WIDTH * useFontScale();
  const name = stop?.name ?? 'Choose a stop';
  return (
    <PressableSurface
      aria-label={joinSpokenParts(label, name)}
      onPress={onPress}
      style={[styles.field, !isLargeText && styles.inlineField]}
    >
      <ThemedText variant="metadata" color="textMuted" style={{ minWidth }}>
        {label}
      </ThemedText>
      <ThemedText
        variant="rowTitle"
        color={stop ? 'textPrimary' : 'textMuted'}
        style={styles.name}
      >
        {name}
      </ThemedText>
    </PressableSurface>
  );
}

const createStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: 14,
      paddingRight: space.sm,
      borderRadius: radius.card,
      backgroundColor: colors.surfaceMuted,
    },
    fields: { flex: 1 },
    field: { minHeight: touchTarget, paddingVertical: space.sm },
    inlineField: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    name: { flexShrink: 1 },
    divider: { height: 1, backgroundColor: colors.border },
    swapCircle: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
  });
