import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { getRouteColor } from '../../theme/routeColors';
import { useTheme } from '../../theme/ThemeContext';

interface Props {
  routeId: string;
  isStale: boolean;
  /** Degrees clockwise from north; null draws no arrow. */
  heading: number | null;
  size: number;
}

/** The coach symbol. Only the arrow turns, so the coach stays upright. */
export const VehicleGraphic = memo(function VehicleGraphic({
  routeId,
  isStale,
  heading,
  size,
}: Props) {
  const { colors } = useTheme();
  const fill = isStale ? colors.staleVehicle : getRouteColor(routeId).fill;
  const outline = colors.onRoute;
  return (
    <Svg width={size} height={size} viewBox="-30 -30 60 60">
      <Circle r={25} fill={fill} fillOpacity={0.18} />
      {heading !== null && (
        <Path
          d="M0 -28 L8 -15 L-8 -15 Z"
          transform={`rotate(${heading})`}
          fill={fill}
          stroke={outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      <Circle
        testID="vehicle-body"
        r={17}
        fill={fill}
        stroke={outline}
        strokeWidth={2.5}
      />
      <G fill={outline}>
        <Rect x={-7.5} y={-9} width={15} height={16} rx={3.5} />
        <Rect x={-6.5} y={5} width={3} height={4.5} rx={1} />
        <Rect x={3.5} y={5} width={3} height={4.5} rx={1} />
      </G>
      <G fill={fill}>
        <Rect x={-5.5} y={-6} width={11} height={5.5} rx={1} />
        <Circle cx={-4.2} cy={3.2} r={1.3} />
        <Circle cx={4.2} cy={3.2} r={1.3} />
      </G>
    </Svg>
  );
});
