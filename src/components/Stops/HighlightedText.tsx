import { StyleSheet, Text } from 'react-native';
import { splitMatchSegments } from '../../domain/stops/matchSegments';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  text: string;
  queryWords: readonly string[];
}

/** The content of a `ThemedText`, with the parts that match the search marked. */
export function HighlightedText({ text, queryWords }: Props) {
  const styles = useThemedStyles(createStyles);
  if (queryWords.length === 0) {
    return text;
  }
  return splitMatchSegments(text, queryWords).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    match: { color: colors.textPrimary, backgroundColor: colors.searchMatch },
  });
