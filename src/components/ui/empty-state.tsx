import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ControlSize, RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { type Action, Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  size?: ControlSize;
}

export function EmptyState({ icon, title, message, action, size }: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={32} color="primaryText" />
      </View>
      <Text size="lg" weight="semibold" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} size={size} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  iconCircle: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  message: { maxWidth: 420 },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
}));
