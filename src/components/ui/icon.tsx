import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import type { TextColor } from './text';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: TextColor;
}

/** A decorative Tabler icon. The control around it carries the accessible name. */
export function Icon({ icon: TablerIcon, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <TablerIcon size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}
