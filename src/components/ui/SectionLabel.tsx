import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  /** A count or a note at the trailing edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ title, trailing, style }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      <ThemedText role="heading" variant="sectionLabel" color="textMuted">
        {title}
      </ThemedText>
      {trailing}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
  });
