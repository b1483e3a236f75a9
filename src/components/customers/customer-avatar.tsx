import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const AVATAR_SIZE = 44;

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);

  return initials.slice(0, 2).join('').toUpperCase();
}

export function CustomerAvatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.avatar}>
      <Text weight="semibold" color="primaryText" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryTint,
  },
}));
