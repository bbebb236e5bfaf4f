import type { StyleProp, ViewStyle } from 'react-native';
import type { LiveBanner } from '../../domain/live/liveBanner';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { MessageBanner } from '../ui/MessageBanner';

interface Props {
  banner: LiveBanner | null;
  onRetry(): Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

const BANNERS = {
  offline: {
    tone: 'neutral',
    icon: 'cloud-off-outline',
    message: 'Offline – scheduled times',
  },
  error: {
    tone: 'error',
    icon: 'alert-circle-outline',
    message: "Couldn't load live times",
  },
  noLiveData: {
    tone: 'info',
    icon: 'information-outline',
    message: 'Live position unavailable – scheduled times shown',
  },
} as const;

export function LiveStatusBanner({ banner, onRetry, style }: Props) {
  const { refreshing, onRefresh } = useManualRefresh(onRetry);
  if (banner === null) {
    return null;
  }
  const retryAction = {
    label: refreshing ? 'Retrying…' : 'Retry',
    onPress: onRefresh,
  };
  return (
    <MessageBanner
      {...BANNERS[banner]}
      action={banner === 'error' ? retryAction : undefined}
      style={style}
    />
  );
}
