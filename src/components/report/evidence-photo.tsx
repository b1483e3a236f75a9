import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { getPhotoPath } from '@/domain/file-paths';
import { FAILURE_LABELS, type FailureReason } from '@/services/evidence/verify-report';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface EvidencePhotoProps {
  photoId: string;
  /** Replaces the photo with a notice. */
  failureReason: FailureReason | null;
  style: StyleProp<ViewStyle>;
}

/** Draws the hashed file itself, scaled down. Its thumbnail is not covered by the signature. */
export function EvidencePhoto({ photoId, failureReason, style }: EvidencePhotoProps): ReactElement {
  const styles = useStyles();

  if (failureReason) {
    return (
      <View style={[styles.frame, styles.failure, style]}>
        <Icon icon={IconPhotoOff} size={24} color="destructiveText" />
        <Text size="xs" weight="semibold" color="destructiveText" maxFontSizeMultiplier={1.3}>
          {FAILURE_LABELS[failureReason]}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      <StoredImage path={getPhotoPath(photoId)} enforceEarlyResizing style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.muted },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.destructiveText,
    backgroundColor: colors.card,
  },
}));
