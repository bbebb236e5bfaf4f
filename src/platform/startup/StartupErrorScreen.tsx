import { ScrollView, StyleSheet } from 'react-native';
import { ThemedIcon } from '../../components/ui/ThemedIcon';
import { ThemedText } from '../../components/ui/ThemedText';
import type { Theme } from '../../theme/theme';
import { ThemeProvider, useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  error: unknown;
}

/** Replaces an app that could not start, so it uses no component that needs the app's providers. */
export function StartupErrorScreen({ error }: Props) {
  return (
    <ThemeProvider>
      <ErrorDetails error={error} />
    </ThemeProvider>
  );
}

function ErrorDetails({ error }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <ThemedIcon name="alert-circle-outline" size={32} color="primary" />
      <ThemedText role="heading" variant="header">
        Waypost couldn’t start
      </ThemedText>
      <ThemedText color="textMuted">
        {error instanceof Error ? error.message : String(error)}
      </ThemedText>
    </ScrollView>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: 2 * space.xl,
    },
  });
