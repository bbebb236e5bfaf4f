import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { getRouteColor } from '../../theme/routeColors';
import { useTheme } from '../../theme/ThemeContext';

interface Props {
  routeId: string;
  isStale: boolean;
  size: number;
}

const VIEW_BOX = '-30 -30 60 60';

export const VehicleGraphic = memo(function VehicleGraphic({
  routeId,
  isStale,
  size,
}: Props) {
  const { fill, outline } = useVehicleColors(routeId, isStale);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={25} fill={fill} fillOpacity={0.18} />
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

/** An arrow that points up from the edge of a `VehicleGraphic` of the same size. */
export const HeadingGraphic = memo(function HeadingGraphic({
  routeId,
  isStale,
  size,
}: Props) {
  const { fill, outline } = useVehicleColors(routeId, isStale);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path
        d="M0 -28 L8 -15 L-8 -15 Z"
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

function useVehicleColors(routeId: string, isStale: boolean) {
  const { colors } = useTheme();
  return {
    fill: isStale ? colors.staleVehicle : getRouteColor(routeId).fill,
    outline: colors.onRoute,
  };
}
