import type { RefreshError } from '../../persistence/timetable/timetableState';
import type { EmptyStateProps } from '../ui/EmptyState';
import { FullScreenState } from '../ui/FullScreenState';

interface Props {
  error: RefreshError;
  onRetry(): void;
}

export function TimetableGateError({ error, onRetry }: Props) {
  return (
    <FullScreenState
      {...describeError(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

function describeError(error: RefreshError): EmptyStateProps {
  switch (error.kind) {
    case 'offline':
      return {
        icon: 'wifi-off',
        title: 'Connect to get the timetable',
        description:
          'Waypost needs a connection to download stops and times. After that, they work offline.',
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
        description: error.cause.limit
          ? `It is over Waypost's limit of ${error.cause.limit}. Try again later.`
          : 'Check your connection and try again. On public Wi-Fi, you may need to sign in first.',
      };
  }
}
