import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import { getThumbnailPath } from '@/domain/file-paths';
import { type Angle, type AnglePhoto, ANGLES, findAnglePhoto } from '@/domain/report';
import { SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { StandPointMap } from './stand-point-map';

interface AngleGuideProps {
  body: DiagramBody;
  angle: Angle;
  instruction: string;
  photos: readonly AnglePhoto[];
}

/** Shows where to stand for `angle`, and a preview of each photo saved so far. */
export function AngleGuide({ body, angle, instruction, photos }: AngleGuideProps): ReactElement {
  const styles = useStyles();

  return (
    <Row style={styles.guide}>
      <StandPointMap body={body} angle={angle} />
      <Column fill gap="sm">
        <Text weight="semibold" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {instruction}
        </Text>
        <Row accessible accessibilityLabel={`${photos.length} of ${ANGLES.length} photos taken`} gap="xs">
          {ANGLES.map((slotAngle) => {
            const photo = findAnglePhoto(photos, slotAngle);

            return (
              <View key={slotAngle} style={[styles.slot, slotAngle === angle && styles.currentSlot]}>
                <Text
                  size="sm"
                  weight="semibold"
                  color={slotAngle === angle ? 'text' : 'secondaryText'}
                  allowFontScaling={false}
                >
                  {slotAngle}
                </Text>
                {photo && <StoredImage path={getThumbnailPath(photo.id)} style={StyleSheet.absoluteFill} />}
              </View>
            );
          })}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  guide: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: SPACING.xs, paddingRight: SPACING.lg },
  slot: {
    flex: 1,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: colors.muted,
  },
  currentSlot: { borderWidth: 2, borderColor: colors.primaryText },
}));
