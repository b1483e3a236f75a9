import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS } from '@/theme/tokens';

// Scanners need dark modules on a light ground, so these do not follow the color scheme.
const MODULE_COLOR = '#000000';
const BACKGROUND_COLOR = '#ffffff';

/** Four modules of the smallest code that holds a payment link, which is 25 modules wide. */
const QUIET_ZONE_FRACTION = 4 / 33;

/** `size` includes the quiet zone. */
export function PaymentQrCode({ url, size }: { url: string; size: number }): ReactElement {
  const padding = Math.round(size * QUIET_ZONE_FRACTION);

  return (
    <View aria-hidden style={[styles.frame, { padding }]}>
      <QRCode value={url} size={size - 2 * padding} color={MODULE_COLOR} backgroundColor={BACKGROUND_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, backgroundColor: BACKGROUND_COLOR } });
