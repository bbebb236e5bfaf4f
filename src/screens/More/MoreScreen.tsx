import { BrandCard } from '../../components/More/BrandCard';
import { NewsCardRow } from '../../components/News/NewsCardRow';
import { CardRow } from '../../components/ui/CardRow';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import type { TabScreenProps } from '../screenParams';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  return (
    <ScreenLayout title="More">
      <ScreenScrollView>
        <BrandCard subtitle="Your stop, your coach, live" />
        <NewsCardRow />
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
