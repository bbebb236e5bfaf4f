import { useCallback } from 'react';
import { NewsPostList } from '../../components/News/NewsPostList';
import {
  NewsProblemBanner,
  NewsUnavailableState,
} from '../../components/News/NewsProblem';
import { NewsSkeleton } from '../../components/skeletons/NewsSkeleton';
import { FullScreenState } from '../../components/ui/FullScreenState';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { usePosts } from '../../hooks/usePosts';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { RootScreenProps } from '../screenParams';

export function NewsScreen({ navigation }: RootScreenProps<'News'>) {
  const { posts, problem, isFetching, refresh } = usePosts(0);
  const openLink = useCallback(
    (url: string) => navigation.navigate('Browser', { url }),
    [navigation],
  );

  function renderContent() {
    if (posts?.length) {
      return (
        <>
          {problem && (
            <FontScaleLimit>
              <NewsProblemBanner
                problem={problem}
                isRetrying={isFetching}
                onRetry={refresh}
              />
            </FontScaleLimit>
          )}
          <NewsPostList
            posts={posts}
            onRefresh={refresh}
            onLinkPress={openLink}
          />
        </>
      );
    }
    if (problem) {
      return (
        <NewsUnavailableState
          problem={problem}
          isRetrying={isFetching}
          onRetry={refresh}
        />
      );
    }
    if (!posts) {
      return <NewsSkeleton />;
    }
    return (
      <FullScreenState
        icon="newspaper-variant-outline"
        title="No news right now"
        description="Service updates and announcements will appear here."
        action={{ label: 'Check again', onPress: refresh, isBusy: isFetching }}
      />
    );
  }

  return (
    <ScreenLayout title="News" onBack={navigation.goBack}>
      {renderContent()}
    </ScreenLayout>
  );
}
