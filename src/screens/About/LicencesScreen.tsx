import { Fragment } from 'react';
import { View } from 'react-native';
import { LICENCES } from '../../components/About/licences';
import { createCardStyles } from '../../components/ui/cardStyles';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { ThemedText } from '../../components/ui/ThemedText';
import { WebLinkRow } from '../../components/ui/WebLinkRow';
import { useThemedStyles } from '../../theme/ThemeContext';
import type { RootScreenProps } from '../screenParams';

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>) {
  const cardStyles = useThemedStyles(createCardStyles);
  const openLicence = (spdxId: string) =>
    navigation.navigate('Browser', {
      url: `https://spdx.org/licenses/${spdxId}.html`,
    });
  return (
    <ScreenLayout title="Licences" onBack={navigation.goBack}>
      <ScreenScrollView>
        {LICENCES.map(({ title, spdxId, works }) => (
          <Fragment key={spdxId}>
            <SectionLabel title={title} />
            <View style={cardStyles.filled}>
              <ThemedText color="textSecondary">{works.join('\n')}</ThemedText>
              <WebLinkRow
                label={`Read the ${title}`}
                onPress={() => openLicence(spdxId)}
              />
            </View>
          </Fragment>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
