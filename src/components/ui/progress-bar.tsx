import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.chartBar },
}));
