import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

interface ShutterButtonProps {
  isCapturing: boolean;
  disabled: boolean;
  onPress(): unknown;
}

export function ShutterButton({ isCapturing, ...props }: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      {...props}
      accessibilityLabel="Take photo"
      aria-busy={isCapturing}
      size="large"
      style={styles.ring}
    >
      <View style={styles.disc}>{isCapturing && <ActivityIndicator color={colors.background} />}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 88,
    height: 88,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.onFill,
    borderRadius: RADIUS.full,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.full, backgroundColor: colors.onFill },
}));
