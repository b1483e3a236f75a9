import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOpenMap } from '@/hooks/use-contact-actions';
import { SPACING } from '@/theme/tokens';

import { MAX_GRID_FONT_SCALE } from './job-block-label';

interface JobBlockAddressProps {
  address: string;
  hasText: boolean;
  disabled: boolean;
}

export function JobBlockAddress({ address, hasText, disabled }: JobBlockAddressProps): ReactElement {
  const openMap = useOpenMap();

  return (
    <Touchable
      role="link"
      accessibilityLabel={address}
      accessibilityHint="Opens your maps app"
      onPress={() => openMap.run(address)}
      disabled={disabled}
      style={styles.link}
    >
      <Icon icon={IconMapPin} size={hasText ? 16 : 20} color="onFill" />
      {hasText && (
        <Text
          size="xs"
          color="onFill"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.text}
        >
          {address}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
  text: { flex: 1 },
});
