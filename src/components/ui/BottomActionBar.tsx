import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from './ActionButton';
import type { LabeledAction } from './InlineAction';
import type { IconName } from './ThemedIcon';

interface Props extends LabeledAction {
  icon: IconName;
}

/** A screen's main action, fixed below its scrolling content. */
export function BottomActionBar(props: Props) {
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginBottom: bottom }]}>
      <FontScaleLimit>
        <ActionButton {...props} />
      </FontScaleLimit>
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: space.gutter,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
