import { StyleSheet } from 'react-native';
import type { Instant } from '../../domain/time/calendar';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { UpdatedAgoText } from '../Live/UpdatedAgoText';
import { SectionLabel } from '../ui/SectionLabel';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  title: string;
  observedAt?: Instant;
  isLoading?: boolean;
}

export function BoardSectionLabel({ title, observedAt, isLoading }: Props) {
  const styles = useThemedStyles(createStyles);
  const trailing =
    observedAt === undefined ? (
      <ThemedText variant="metadata" color="textMuted" style={styles.status}>
        {isLoading ? 'Checking live times…' : ''}
      </ThemedText>
    ) : (
      <UpdatedAgoText observedAt={observedAt} />
    );
  return (
    <SectionLabel title={title} trailing={trailing} style={styles.label} />
  );
}

const createStyles = ({ space, typography }: Theme) =>
  StyleSheet.create({
    label: { paddingTop: space.md, paddingBottom: space.sm },
    status: { minHeight: typography.metadata.lineHeight },
  });
