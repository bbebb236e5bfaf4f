import { StyleSheet } from 'react-native';
import type { Instant } from '../../domain/time/calendar';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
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

/** Stays on one line of constant height, so that the rows do not move when live times arrive. */
export function BoardSectionLabel({ title, observedAt, isLoading }: Props) {
  const styles = useThemedStyles(createStyles);
  const trailing =
    observedAt === undefined ? (
      <ThemedText variant="metadata" color="textMuted">
        {isLoading ? 'Updating…' : ' '}
      </ThemedText>
    ) : (
      <UpdatedAgoText observedAt={observedAt} />
    );
  return (
    <FontScaleLimit>
      <SectionLabel title={title} trailing={trailing} style={styles.label} />
    </FontScaleLimit>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    label: { paddingTop: space.md, paddingBottom: space.sm },
  });
