import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { VehicleOutline } from '@/components/diagram/vehicle-outline';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, type DiagramBody } from '@/domain/diagram/diagram-body';
import { createArc, formatPathData, type Point } from '@/domain/diagram/polygon';
import type { Angle } from '@/domain/report';
import { useTheme } from '@/theme/use-theme';

interface StandPointMapProps {
  body: DiagramBody;
  angle: Angle;
}

const MAP_SIZE = 88;
// The remaining lengths are in the diagram's user units.
const VIEW_BOX_SIZE = 680;
const DOT_RADIUS = 42;
const FIELD_OF_VIEW = { radius: 190, halfRadians: 0.6 };
const CENTER = { x: DIAGRAM_WIDTH / 2, y: DIAGRAM_HEIGHT / 2 };

const OFFSETS_FROM_CENTER: Record<Angle, Point> = {
  1: { x: 0, y: -295 },
  2: { x: -205, y: -255 },
  3: { x: -270, y: 0 },
  4: { x: -205, y: 255 },
  5: { x: 0, y: 295 },
  6: { x: 205, y: 255 },
  7: { x: 270, y: 0 },
  8: { x: 205, y: -255 },
};

/** The vehicle from above, with the camera's position and field of view for `angle`. */
export function StandPointMap({ body, angle }: StandPointMapProps): ReactElement {
  const { colors } = useTheme();
  const offset = OFFSETS_FROM_CENTER[angle];
  const position = { x: CENTER.x + offset.x, y: CENTER.y + offset.y };
  const heading = Math.atan2(-offset.y, -offset.x);
  const { radius, halfRadians } = FIELD_OF_VIEW;
  const fieldOfView = [
    position,
    ...createArc(position, radius, heading - halfRadians, heading + halfRadians),
  ];

  return (
    <View aria-hidden>
      <Svg
        width={MAP_SIZE}
        height={MAP_SIZE}
        viewBox={`${CENTER.x - VIEW_BOX_SIZE / 2} ${CENTER.y - VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <VehicleOutline body={body} hasSideViews={false} />
        <Path d={formatPathData(fieldOfView)} fill={colors.primaryText} fillOpacity={0.4} />
        <Circle cx={position.x} cy={position.y} r={DOT_RADIUS} fill={colors.primaryText} />
      </Svg>
    </View>
  );
}
