import type { FeedError } from '../../domain/feed/feedError';
import type { RefreshError } from '../../persistence/timetable/timetableState';
import type { EmptyStateProps } from '../ui/EmptyState';
import { FullScreenState } from '../ui/FullScreenState';
import { showStillOfflineNotice } from '../ui/showNotice';

interface Props {
  error: RefreshError;
  onRetry(): void;
}

export function TimetableGateError({ error, onRetry }: Props) {
  function retryDownload() {
    if (error.kind === 'offline') {
      showStillOfflineNotice();
    }
    onRetry();
  }

  return (
    <FullScreenState
      {...describeError(error)}
      action={{ label: 'Retry', onPress: retryDownload }}
    />
  );
}

function describeError(error: RefreshError): EmptyStateProps {
  switch (error.kind) {
    case 'offline':
      return {
        icon: 'wifi-off',
        title: 'Connect to get the timetable',
        description: 'Stops and times download once, then work offline.',
      };
    case 'storage':
      return {
        icon: 'sd',
        title: "Couldn't save the timetable",
        description: 'Free up some space on your phone, then try again.',
      };
    case 'feed':
      return {
        icon: 'cloud-alert-outline',
        title: "Couldn't load the timetable",
        description: describeFeedError(error.cause),
      };
  }
}

function describeFeedError({ kind, limit }: FeedError): string {
  switch (kind) {
    case 'limitExceeded':
      return `It is over Waypost's limit of ${limit}. Try again later.`;
    case 'httpStatus':
      return "The coach operator isn't sending it right now. Try again in a few minutes.";
    default:
      return 'Check your connection and try again. On public Wi-Fi, you may need to sign in first.';
  }
}
