import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet } from 'react-native';
import type { Post } from '../../domain/news/posts';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { useMarkPostsRead } from '../../hooks/useUnreadPosts';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { NewsPostCard } from './NewsPostCard';

interface Props {
  posts: Post[];
  onRefresh(): Promise<unknown>;
  onLinkPress(url: string): void;
}

export function NewsPostList({ posts, onRefresh, onLinkPress }: Props) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const refreshProps = useManualRefresh(onRefresh);
  const previouslyReadIds = useMarkPostsRead(posts);
  return (
    <FlashList
      data={posts}
      keyExtractor={post => post.id}
      renderItem={({ item }) => (
        <NewsPostCard
          post={item}
          isUnread={!previouslyReadIds.has(item.id)}
          onLinkPress={onLinkPress}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl {...refreshProps} tintColor={colors.textMuted} />
      }
      ListFooterComponent={<TimeZoneNote />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    content: { paddingTop: space.xs, paddingHorizontal: space.gutter },
  });
