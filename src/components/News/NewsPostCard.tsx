import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { getHostName } from '../../domain/links/webUrl';
import type { Post } from '../../domain/news/posts';
import { getPostLink, splitPostText } from '../../domain/news/postSegments';
import { formatPastTime } from '../../domain/time/formatPastTime';
import { useClockSelector } from '../../hooks/useClockSelector';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { DotBadge } from '../ui/DotBadge';
import { ThemedText } from '../ui/ThemedText';
import { WebLinkRow } from '../ui/WebLinkRow';
import { NewsPostText } from './NewsPostText';

interface Props {
  post: Post;
  isUnread: boolean;
  onLinkPress(url: string): void;
}

export const NewsPostCard = memo(function NewsPostCard({
  post,
  isUnread,
  onLinkPress,
}: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const { timeZone } = usePlatformAdapters().configuration;
  const time = useClockSelector(now =>
    formatPastTime(post.createdAt, now, timeZone),
  );
  const segments = useMemo(() => splitPostText(post.text), [post.text]);
  const link = getPostLink(post, segments);
  return (
    <View
      style={[
        cardStyles.filled,
        styles.card,
        link !== null && styles.cardWithLink,
      ]}
    >
      <View style={styles.header}>
        <ThemedText variant="metadata" color="textMuted">
          {time}
        </ThemedText>
        {isUnread && <DotBadge label="New" tone="info" />}
      </View>
      <NewsPostText segments={segments} onLinkPress={onLinkPress} />
      {link !== null && (
        <WebLinkRow
          label={`More at ${getHostName(link)}`}
          onPress={() => onLinkPress(link)}
        />
      )}
    </View>
  );
});

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { marginBottom: space.md },
    cardWithLink: { paddingBottom: space.xxs },
    header: {
      // The height of the badge, so that read and unread posts align.
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginBottom: space.xs,
    },
  });
