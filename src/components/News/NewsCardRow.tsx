import { useNavigation } from '@react-navigation/native';
import { useUnreadPostCount } from '../../hooks/useUnreadPosts';
import { CardRow } from '../ui/CardRow';
import { UnreadBadge } from './UnreadBadge';

/** Opens News, and shows the count of unread posts. */
export function NewsCardRow() {
  const navigation = useNavigation();
  const unreadCount = useUnreadPostCount();
  const hasUnreadPosts = unreadCount > 0;
  return (
    <CardRow
      variant="filled"
      title="News"
      subtitle="Service updates"
      spokenLabel={hasUnreadPosts ? `News, ${unreadCount} new` : undefined}
      icon="newspaper-variant-outline"
      trailing={hasUnreadPosts && <UnreadBadge count={unreadCount} />}
      onPress={() => navigation.navigate('News')}
    />
  );
}
