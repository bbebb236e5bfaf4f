import { View, type DimensionValue } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

interface Props {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A placeholder shape inside a `SkeletonGroup`. */
export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = 7,
}: Props) {
  const backgroundColor = useTheme().colors.border;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}
