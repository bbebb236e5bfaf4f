import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useMaxPanelFontScale } from '../../hooks/useFontScale';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Called after a swipe, the backdrop, Close or Android Back, and when the screen loses focus. */
  onClose(): void;
}

/** A bottom sheet that is open while it is mounted. Its content scrolls, so it lifts an outer `FontScaleLimit`. */
export function ModalSheet({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const maxTitleFontScale = useMaxPanelFontScale();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => sheetRef.current?.show(), []);
  // A native modal would otherwise cover the screen that a deep link opens.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  const hideSheet = () => sheetRef.current?.hide();

  // The library's own modal cannot be given an accessible name.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={hideSheet}
    >
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <ActionSheet
          isModal={false}
          // The Modal handles Back. The library's listener outlives an unmount and would consume later presses.
          closeOnPressBack={false}
          ref={sheetRef}
          gestureEnabled
          animated={!isMotionReduced}
          defaultOverlayOpacity={0.45}
          backdropProps={{ accessible: false, focusable: false }}
          containerStyle={styles.sheet}
          indicatorStyle={styles.indicator}
          onClose={onClose}
        >
          <View style={styles.header}>
            {leading}
            <FontScaleLimit maxScale={maxTitleFontScale}>
              <View style={styles.titles}>
                <ThemedText role="heading" variant="header" numberOfLines={3}>
                  {title}
                </ThemedText>
                {subtitle ? (
                  <ThemedText variant="metadataName" color="textMuted">
                    {subtitle}
                  </ThemedText>
                ) : null}
              </View>
            </FontScaleLimit>
            <IconButton
              icon="close"
              label="Close"
              color="textMuted"
              onPress={hideSheet}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            <FontScaleLimit maxScale={MAX_FONT_SCALE}>
              {children}
            </FontScaleLimit>
          </ScrollView>
        </ActionSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.sheetBackground,
    },
    indicator: {
      width: 40,
      height: 5,
      marginTop: 10,
      backgroundColor: colors.inactive,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingLeft: 20,
      paddingRight: space.sm,
      paddingBottom: space.sm,
    },
    titles: { flex: 1 },
    content: { gap: 10, paddingHorizontal: 20, paddingBottom: space.gutter },
  });
