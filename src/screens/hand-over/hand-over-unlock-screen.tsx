import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LargeBackButton } from '@/components/hand-over/large-back-button';
import { PinPrompt } from '@/components/hand-over/pin-prompt';
import { Screen } from '@/components/layouts/screen';
import { Icon } from '@/components/ui/icon';
import { useEndHandOver } from '@/hooks/use-hand-over';
import type { HandOverScreenProps } from '@/navigation/hand-over-route-types';
import { useHandOverStore } from '@/stores/hand-over-store';
import { SPACING } from '@/theme/tokens';

export function HandOverUnlockScreen({ route }: HandOverScreenProps<'HandOverUnlock'>): ReactElement {
  const isSigned = useHandOverStore((state) => state.isSigned);
  const endHandOver = useEndHandOver(route.params.session);

  if (!isSigned) {
    return (
      <Screen title="Leave without signing" headerLeading={<LargeBackButton />}>
        <PinPrompt
          icon={IconLock}
          title="Detailer’s PIN"
          message="Something not right? Hand this back to your detailer to fix it."
          onVerified={endHandOver}
        />
      </Screen>
    );
  }

  const lockIcon = (
    <View style={styles.lockIcon}>
      <Icon icon={IconLock} size={24} />
    </View>
  );

  return (
    <Screen title="Signed" headerLeading={lockIcon}>
      <PinPrompt
        icon={IconCircleCheck}
        title="Thank you"
        message="Please hand this back to your detailer, who will enter their PIN."
        onVerified={endHandOver}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ lockIcon: { padding: SPACING.md } });
