import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOpenMap } from '@/hooks/use-contact-actions';
import { SPACING } from '@/theme/tokens';

export function AddressLink({ address }: { address: string }): ReactElement {
  const openMap = useOpenMap();

  return (
    <Touchable
      role="link"
      accessibilityLabel={address}
      accessibilityHint="Opens your maps app"
      onPress={() => openMap.run(address)}
      style={styles.link}
    >
      <Icon icon={IconMapPin} size={18} color="primaryText" />
      <Text size="sm" weight="medium" color="primaryText" style={styles.address}>
        {address}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The 48 pt target takes over the bottom padding of the row above it.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  address: { flex: 1 },
});
