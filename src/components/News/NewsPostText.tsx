import { StyleSheet } from 'react-native';
import type { PostSegment } from '../../domain/news/postSegments';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  segments: PostSegment[];
  onLinkPress(url: string): void;
}

export function NewsPostText({ segments, onLinkPress }: Props) {
  return (
    <ThemedText>
      {segments.map(({ text, url }, index) =>
        url === null ? (
          text
        ) : (
          <ThemedText
            key={index}
            role="link"
            color="link"
            style={styles.link}
            onPress={() => onLinkPress(url)}
          >
            {text}
          </ThemedText>
        ),
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
