import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconKey from '@tabler/icons-react-native/IconKey';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { DetailLayout } from '@/components/layouts/detail-layout';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useHasPinQuery } from '@/hooks/use-pin';
import type { RootScreenProps } from '@/navigation/route-types';

const GUIDED_ACCESS_STEPS =
  'Turn on Guided Access in Settings › Accessibility. Then triple-click the side or Home button before you hand it over.';
const SCREEN_PINNING_STEPS =
  'Turn on screen pinning (also called app pinning) in Settings › Security. Then open your recent apps, tap the Curbshine icon and choose Pin.';

export function PinSettingsScreen({ navigation }: RootScreenProps<'PinSettings'>): ReactElement {
  return (
    <DetailLayout
      title="Hand-over PIN"
      query={useHasPinQuery()}
      renderFooter={(hasPin) => (
        <Button
          label={hasPin ? 'Change PIN' : 'Create PIN'}
          onPress={() => navigation.navigate('PinEditor')}
        />
      )}
    >
      {(hasPin) => (
        <>
          <SectionCard
            icon={IconLock}
            title="Your PIN"
            trailing={<Badge label={hasPin ? 'Set' : 'Not set'} tone={hasPin ? 'success' : 'neutral'} />}
          >
            <Text>
              While a customer reviews and signs, they see only their own quote or report. Your PIN opens the
              rest of Curbshine again. Each of your devices has its own PIN.
            </Text>
          </SectionCard>
          <SectionCard icon={IconKey} title="If you forget it">
            <Text>
              Press “Forgot PIN” and unlock the way you unlock this device. Without a screen lock, you get a
              recovery code when you choose the PIN. Nothing is ever erased.
            </Text>
          </SectionCard>
          <SectionCard icon={IconDeviceMobile} title="Keep your other apps private">
            <Text>Curbshine can’t stop someone from going to your home screen, but your device can.</Text>
            <Text>{Platform.OS === 'ios' ? GUIDED_ACCESS_STEPS : SCREEN_PINNING_STEPS}</Text>
          </SectionCard>
        </>
      )}
    </DetailLayout>
  );
}
