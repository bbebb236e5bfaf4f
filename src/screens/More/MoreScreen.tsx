import { BrandCard } from '../../components/More/BrandCard';
import { UnreadBadge } from '../../components/More/UnreadBadge';
import { CardRow } from '../../components/ui/CardRow';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useUnreadPostCount } from '../../hooks/useUnreadPosts';
import type { TabScreenProps } from '../screenParams';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const unreadCount = useUnreadPostCount();
  const hasUnreadPosts = unreadCount > 0;
  return (
    <ScreenLayout title="More">
      <ScreenScrollView>
        <BrandCard subtitle="Your stop, your coach, live" />
        <CardRow
          variant="filled"
          title="News"
          subtitle="Service updates"
          spokenLabel={hasUnreadPosts ? `News, ${unreadCount} new` : undefined}
          icon="newspaper-variant-outline"
          trailing={hasUnreadPosts && <UnreadBadge count={unreadCount} />}
          onPress={() => navigation.navigate('News')}
        />
        <CardRow
          variant="filled"
          title="Help"
          subtitle="Search, live times, offline use"
          icon="help-circle-outline"
          onPress={() => navigation.navigate('Help')}
        />
        <CardRow
          variant="filled"
          title="About"
          subtitle="Version, timetable data, privacy"
          icon="information-outline"
          onPress={() => navigation.navigate('About')}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
