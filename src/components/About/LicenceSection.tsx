import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { SectionLabel } from '../ui/SectionLabel';
import { ThemedText } from '../ui/ThemedText';
import { WebLinkRow } from '../ui/WebLinkRow';
import type { Licence } from './licences';

interface Props {
  licence: Licence;
  onLinkPress(url: string): void;
}

export function LicenceSection({ licence, onLinkPress }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const { title, spdxId, works } = licence;
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      <View style={[cardStyles.filled, styles.card]}>
        {works.map(work => (
          <ThemedText key={work} color="textSecondary">
            {work}
          </ThemedText>
        ))}
        <WebLinkRow
          label={`Read the ${title}`}
          onPress={() =>
            onLinkPress(`https://spdx.org/licenses/${spdxId}.html`)
          }
        />
      </View>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    section: { gap: space.sm, marginBottom: space.sm },
    card: { gap: space.xs, paddingBottom: space.xxs },
  });
