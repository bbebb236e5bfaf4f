import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../contexts/platformAdapters';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until the first check. It is checked again on each return from Settings. */
export function useNotificationPermission() {
  const { notifications } = usePlatformAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.checkNotificationPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestNotificationPermission(): Promise<NotificationPermission> {
    const result = await notifications.requestNotificationPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestNotificationPermission };
}
