import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { DAMAGE_TYPE_COLORS, MARK_STYLE } from '@/constants/diagram-style';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type DiagramBody,
  type DiagramMark,
} from '@/domain/diagram/diagram-body';
import { FONT_FAMILY } from '@/theme/tokens';
import { formatCount } from '@/utils/format-text';

import { VehicleOutline } from './vehicle-outline';

interface VehicleDiagramProps {
  body: DiagramBody;
  marks: readonly DiagramMark[];
}

/** The read-only diagram. It takes its parent's width, up to its natural size. */
export function VehicleDiagram({ body, marks }: VehicleDiagramProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Vehicle diagram with ${formatCount(marks.length, 'mark')}`}
      style={styles.container}
    >
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
          <VehicleOutline body={body} />
          {marks.map(({ x, y, type }, index) => (
            <G key={index} transform={`translate(${x * DIAGRAM_WIDTH} ${y * DIAGRAM_HEIGHT})`}>
              <Circle
                r={MARK_STYLE.radius}
                fill={DAMAGE_TYPE_COLORS[type]}
                stroke={MARK_STYLE.textColor}
                strokeWidth={MARK_STYLE.borderWidth}
              />
              <SvgText
                y={MARK_STYLE.baselineOffset}
                fill={MARK_STYLE.textColor}
                fontFamily={FONT_FAMILY.bold}
                fontSize={MARK_STYLE.fontSize}
                textAnchor="middle"
              >
                {index + 1}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: DIAGRAM_WIDTH, alignSelf: 'center' },
  frame: { width: '100%', aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT },
});
