import { LICENCES } from '../../components/About/licences';
import { LicenceSection } from '../../components/About/LicenceSection';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import type { RootScreenProps } from '../screenParams';

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>) {
  return (
    <ScreenLayout title="Licences" onBack={navigation.goBack}>
      <ScreenScrollView>
        {LICENCES.map(licence => (
          <LicenceSection
            key={licence.spdxId}
            licence={licence}
            onLinkPress={url => navigation.navigate('Browser', { url })}
          />
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
