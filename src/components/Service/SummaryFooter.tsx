import compact from 'lodash/compact';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  summary: TripSummary;
}

/** The countdown, the note and `children`, above the warning. */
export function SummaryFooter({ summary, children }: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.footer}>
      {compact([summary.countdown, summary.note]).map(text => (
        <ThemedText key={text} variant="metadata" color="onSummaryMuted">
          {text}
        </ThemedText>
      ))}
      {children}
      {summary.warning && (
        <ThemedText variant="labelStrong" color="accent" style={styles.warning}>
          {summary.warning}
        </ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    warning: { width: '100%', paddingTop: space.xs },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
  });
