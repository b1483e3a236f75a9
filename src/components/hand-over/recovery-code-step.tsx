import IconKey from '@tabler/icons-react-native/IconKey';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';

interface RecoveryCodeStepProps {
  code: string;
  onDone(): unknown;
}

const GROUP_LENGTH = 4;

export function RecoveryCodeStep({ code, onDone }: RecoveryCodeStepProps): ReactElement {
  return (
    <ScrollBody footer={<Button label="I wrote it down" size="large" onPress={onDone} />}>
      <SectionCard icon={IconKey} title="Your recovery code">
        <Text size="xxl" weight="bold" align="center" selectable accessibilityLabel={[...code].join(' ')}>
          {`${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`}
        </Text>
        <Text>This device has no screen lock, so this code is your way back in if you forget the PIN.</Text>
        <Notice tone="warning" message="Keep it somewhere other than this device. It won’t be shown again." />
      </SectionCard>
    </ScrollBody>
  );
}
