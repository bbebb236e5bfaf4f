import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the control around it carries the label. */
export function ThemedIcon({ name, size = 24, color = 'textPrimary' }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
