import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { ThemedText } from '../ui/ThemedText';
import { WebLinkRow } from '../ui/WebLinkRow';

interface Props {
  onLinkPress(url: string): void;
}

const STATEMENTS = [
  {
    title: 'Stays on your phone',
    text: 'Waypost never stores or sends your location. Searches and reminders stay on your phone, and so does your list of favorites and trips. There is no account and no advertising.',
  },
  {
    title: 'Goes to the operator',
    text: 'To get times and news, Waypost contacts the operator’s servers. They see your internet address and which stops and coaches it asks live times for, including those on Favorites.',
  },
  {
    title: 'Goes to Google',
    text: 'Maps come from Google. It sees the area on screen, which can be around you, and collects device identifiers, usage, performance and crash data.',
  },
  {
    title: 'Goes to other sites',
    text: 'A site that you open from a link sees your visit, as it would in your browser.',
  },
];

const GOOGLE_LINKS = [
  {
    label: 'Google Maps terms',
    url: 'https://maps.google.com/help/terms_maps/',
  },
  {
    label: 'Google privacy policy',
    url: 'https://policies.google.com/privacy',
  },
];

export function PrivacyCard({ onLinkPress }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[cardStyles.filled, styles.card]}>
      <View style={styles.statements}>
        {STATEMENTS.map(({ title, text }) => (
          <View key={title} accessible>
            <ThemedText variant="rowTitle">{title}</ThemedText>
            <ThemedText color="textSecondary">{text}</ThemedText>
          </View>
        ))}
      </View>
      {GOOGLE_LINKS.map(({ label, url }) => (
        <WebLinkRow key={url} label={label} onPress={() => onLinkPress(url)} />
      ))}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { paddingBottom: space.xxs },
    statements: { gap: space.md, marginBottom: space.xs },
  });
