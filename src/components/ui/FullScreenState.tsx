import { StyleSheet, View } from 'react-native';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

/** An `EmptyState` that fills the rest of the screen, a little above its center. */
export function FullScreenState(props: EmptyStateProps) {
  return (
    <ScreenScrollView>
      <View style={styles.spaceAbove} />
      <EmptyState {...props} />
      <View style={styles.spaceBelow} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
});
