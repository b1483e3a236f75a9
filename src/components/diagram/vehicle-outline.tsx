import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIAL_COLORS, OUTLINE_STYLE } from '@/constants/diagram-style';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import { getDiagramShapes } from '@/domain/diagram/diagram-shapes';

interface VehicleOutlineProps {
  body: DiagramBody;
  hasSideViews?: boolean;
}

/** The vehicle's shapes, for use inside an `<Svg>` in the diagram's user units. */
export const VehicleOutline = memo(function VehicleOutline({
  body,
  hasSideViews = true,
}: VehicleOutlineProps): ReactElement {
  const shapes = getDiagramShapes(body).filter((shape) => hasSideViews || shape.view === 'top');

  return (
    <G stroke={OUTLINE_STYLE.color} strokeWidth={OUTLINE_STYLE.width} strokeLinejoin="round">
      {shapes.map(({ pathData, material }, index) => (
        <Path key={index} d={pathData} fill={MATERIAL_COLORS[material]} />
      ))}
    </G>
  );
});
