import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconCircle from '@tabler/icons-react-native/IconCircle';
import IconCircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { useOptionStyles } from '@/components/ui/option-styles';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ANGLE_LABELS } from '@/constants/labels';
import { getThumbnailPath } from '@/domain/file-paths';
import { type Angle, type AnglePhoto, ANGLES, findAnglePhoto } from '@/domain/report';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { splitIntoChunks } from '@/utils/collections';

interface AngleGridProps {
  photos: readonly AnglePhoto[];
  selectedAngles: readonly Angle[];
  onToggle(angle: Angle): void;
}

/** The eight photos, any of which can be selected for a retake. */
export function AngleGrid({ photos, selectedAngles, onToggle }: AngleGridProps): ReactElement {
  const styles = useStyles();
  const optionStyles = useOptionStyles();
  const rows = splitIntoChunks(ANGLES, useIsLandscape() ? 4 : 2);

  function renderTile(angle: Angle): ReactElement {
    const photo = findAnglePhoto(photos, angle);
    const isSelected = selectedAngles.includes(angle);

    return (
      <Touchable
        key={angle}
        role="checkbox"
        accessibilityLabel={ANGLE_LABELS[angle]}
        accessibilityHint={photo ? 'Selects the photo for a retake' : 'Not taken yet'}
        aria-checked={isSelected}
        disabled={!photo}
        size="large"
        onPress={() => onToggle(angle)}
        style={[styles.tile, optionStyles.option, isSelected && optionStyles.selected]}
      >
        <View style={styles.preview}>
          {photo ? (
            <StoredImage path={getThumbnailPath(photo.id)} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon icon={IconCamera} size={32} />
          )}
        </View>
        <Row style={styles.caption}>
          <Text size="sm" weight="semibold" style={styles.label}>
            {ANGLE_LABELS[angle]}
          </Text>
          {photo && (
            <Icon
              icon={isSelected ? IconCircleCheckFilled : IconCircle}
              color={isSelected ? 'primaryText' : 'secondaryText'}
            />
          )}
        </Row>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      {rows.map((rowAngles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowAngles.map(renderTile)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { flex: 1, padding: SPACING.xs },
  preview: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.muted,
  },
  caption: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  label: { flex: 1 },
}));
