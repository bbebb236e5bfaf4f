import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Theme } from '../../theme/theme';
import { ThemeProvider, useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  error: unknown;
}

/** Renders without the app's providers, since it replaces an app that could not start. */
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
      <EmptyState
        icon="alert-circle-outline"
        title="Waypost couldn’t start"
        description={error instanceof Error ? error.message : String(error)}
      />
    </ScrollView>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: 2 * space.xl,
    },
  });
