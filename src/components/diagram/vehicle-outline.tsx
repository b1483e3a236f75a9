import { memo, type ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { MATERIAL_COLORS, OUTLINE_STYLE, SIDE_LABEL_FONT_SIZE, SIDE_LABELS } from '@/constants/diagram-style';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import { getDiagramShapes } from '@/domain/diagram/diagram-shapes';
import { FONT_FAMILY } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface VehicleOutlineProps {
  body: DiagramBody;
  hasSideViews?: boolean;
}

/** The vehicle's shapes, for use inside an `<Svg>` in the diagram's user units. */
export const VehicleOutline = memo(function VehicleOutline({
  body,
  hasSideViews = true,
}: VehicleOutlineProps): ReactElement {
  const { colors } = useTheme();
  const shapes = getDiagramShapes(body).filter((shape) => hasSideViews || shape.view === 'top');

  return (
    <G stroke={OUTLINE_STYLE.color} strokeWidth={OUTLINE_STYLE.width} strokeLinejoin="round">
      {shapes.map(({ pathData, material }, index) => (
        <Path key={index} d={pathData} fill={MATERIAL_COLORS[material]} />
      ))}
      {hasSideViews &&
        SIDE_LABELS.map(({ text, x, y }) => (
          <SvgText
            key={text}
            x={x}
            y={y}
            fill={colors.secondaryText}
            stroke="none"
            fontFamily={FONT_FAMILY.semibold}
            fontSize={SIDE_LABEL_FONT_SIZE}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
    </G>
  );
});
