import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyleTransition } from '../../hooks/useStyleTransition';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
}

export function AccordionSection({
  title,
  children,
}: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  const expandTransition = useStyleTransition('height');
  const [isExpanded, setIsExpanded] = useState(false);
  const [bodyHeight, setBodyHeight] = useState(0);
  const height = isExpanded ? bodyHeight : 0;
  return (
    <View style={styles.section}>
      <PressableSurface
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <ThemedText variant="rowTitle" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedIcon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={22}
          color="textMuted"
        />
      </PressableSurface>
      <Animated.View
        aria-hidden={!isExpanded}
        style={[expandTransition, { height }]}
      >
        <View
          style={styles.body}
          onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    section: {
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.surfaceMuted,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      padding: space.gutter,
    },
    title: { flex: 1 },
    // Absolute, so that it measures its full height inside the collapsed parent.
    body: {
      position: 'absolute',
      left: 0,
      right: 0,
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingBottom: space.gutter,
    },
  });
