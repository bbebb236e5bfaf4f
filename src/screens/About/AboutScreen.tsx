import { PrivacyCard } from '../../components/About/PrivacyCard';
import { TimetableDataCard } from '../../components/About/TimetableDataCard';
import { BrandCard } from '../../components/More/BrandCard';
import { CardRow } from '../../components/ui/CardRow';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { RootScreenProps } from '../screenParams';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { appVersion } = usePlatformAdapters().configuration;
  return (
    <ScreenLayout title="About" onBack={navigation.goBack}>
      <ScreenScrollView>
        <BrandCard subtitle={`Version ${appVersion}`} />
        <SectionLabel title="Timetable" />
        <TimetableDataCard />
        <SectionLabel title="Privacy" />
        <PrivacyCard
          onLinkPress={url => navigation.navigate('Browser', { url })}
        />
        <CardRow
          variant="filled"
          title="Licences"
          subtitle="Open-source software and fonts"
          icon="license"
          onPress={() => navigation.navigate('Licences')}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
