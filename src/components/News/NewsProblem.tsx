import { StyleSheet } from 'react-native';
import type { PostsProblem } from '../../hooks/usePosts';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { FullScreenState } from '../ui/FullScreenState';
import { MessageBanner } from '../ui/MessageBanner';
import { showStillOfflineNotice } from '../ui/showNotice';

interface Props {
  problem: PostsProblem;
  isRetrying: boolean;
  onRetry(): void;
}

const ERROR_MESSAGE = "Couldn't load the latest news";

/** Stands above the cached posts. */
export function NewsProblemBanner({ problem, isRetrying, onRetry }: Props) {
  const styles = useThemedStyles(createStyles);
  return problem === 'offline' ? (
    <MessageBanner
      tone="neutral"
      icon="cloud-off-outline"
      message="Offline – saved news"
      style={styles.banner}
    />
  ) : (
    <MessageBanner
      tone="error"
      icon="alert-circle-outline"
      message={ERROR_MESSAGE}
      action={{ label: isRetrying ? 'Retrying…' : 'Retry', onPress: onRetry }}
      style={styles.banner}
    />
  );
}

/** Replaces the list when no post is cached. */
export function NewsUnavailableState({ problem, isRetrying, onRetry }: Props) {
  const isOffline = problem === 'offline';
  return (
    <FullScreenState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? "You're offline" : ERROR_MESSAGE}
      description={
        isOffline
          ? 'News loads as soon as you have a connection.'
          : 'Check your connection, then try again.'
      }
      action={{
        label: 'Retry',
        isBusy: isRetrying,
        onPress: isOffline ? showStillOfflineNotice : onRetry,
      }}
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    banner: {
      marginHorizontal: space.gutter,
      marginTop: space.xs,
      marginBottom: space.sm,
    },
  });
