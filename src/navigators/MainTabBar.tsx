import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { PressableSurface } from '../components/ui/PressableSurface';
import { TabList } from '../components/ui/TabList';
import { ThemedIcon, type IconName } from '../components/ui/ThemedIcon';
import { ThemedText } from '../components/ui/ThemedText';
import { useUnreadPostCount } from '../hooks/useUnreadPosts';
import type { MainTabParamList } from '../screens/screenParams';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';

type TabName = keyof MainTabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; idle: IconName }> = {
  Stops: { selected: 'bus-stop', idle: 'bus-stop' },
  Routes: { selected: 'routes', idle: 'routes' },
  Map: { selected: 'map', idle: 'map-outline' },
  Favorites: { selected: 'star', idle: 'star-outline' },
  More: {
    selected: 'dots-horizontal-circle',
    idle: 'dots-horizontal-circle-outline',
  },
};

/** Five labels share the width of a 320-point phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(createStyles);
  const hasUnreadPosts = useUnreadPostCount() > 0;
  return (
    <TabList style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[name as TabName];
        const hasDot = name === 'More' && hasUnreadPosts;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <PressableSurface
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityHint={hasDot ? 'Has unread news' : undefined}
            style={styles.tab}
            onPress={() => {
              // useScrollToTop listens to this event.
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          >
            <ThemedIcon
              name={isSelected ? icons.selected : icons.idle}
              color={color}
            />
            <ThemedText
              variant={isSelected ? 'badgeStrong' : 'badge'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {name}
            </ThemedText>
            {hasDot && <View style={styles.dot} />}
          </PressableSurface>
        );
      })}
    </TabList>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
    dot: {
      position: 'absolute',
      top: 5,
      left: '50%',
      marginLeft: 5,
      width: 12,
      height: 12,
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    tab: {
      flex: 1,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xxs,
      borderRadius: radius.control,
    },
  });
