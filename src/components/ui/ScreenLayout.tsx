import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/**
 * The background, the header and the top and side insets of a screen. Content
 * scrolls under the home indicator, so it ends with `useBottomPadding`.
 */
export function ScreenLayout({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
