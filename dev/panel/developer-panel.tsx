import IconCreditCard from '@tabler/icons-react-native/IconCreditCard';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconTool from '@tabler/icons-react-native/IconTool';
import { type ReactElement, useReducer, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OptionGrid } from '@/components/ui/option-grid';
import { SectionCard } from '@/components/ui/section-card';
import { FILL_COLORS } from '@/theme/colors';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { DEMO_PIN } from '@dev/demo/demo-ids';
import type { DevEnvironment, InitialData } from '@dev/dev-environment';
import { FAKE_BILLING_STATES, type FakeBillingState } from '@dev/fakes/fake-billing';

import { FakeDeviceCard } from './fake-device-card';
import { OutboxCard } from './outbox-card';

interface DeveloperPanelProps {
  environment: DevEnvironment;
  onReset(data: InitialData): Promise<void>;
}

export function DeveloperPanel({
  environment: { billing, fakes },
  onReset,
}: DeveloperPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // The fakes are mutable objects, so a change to one needs an explicit render.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function selectBillingState(state: FakeBillingState): void {
    billing.setState(state);
    forceRender();
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        accessibilityLabel="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon icon={IconTool} size={14} color="onFill" />
      </Pressable>
    );
  }

  return (
    <SafeAreaView style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Button label="Close developer panel" onPress={() => setIsOpen(false)} />
        <SectionCard icon={IconCreditCard} title="Billing state">
          <OptionGrid
            label="Billing state"
            columnCount={3}
            values={FAKE_BILLING_STATES}
            getLabel={(state) => state}
            selectedValue={billing.state}
            onSelect={selectBillingState}
          />
        </SectionCard>
        {fakes && <FakeDeviceCard fakes={fakes} onChange={forceRender} onClose={() => setIsOpen(false)} />}
        {fakes && <OutboxCard fakes={fakes} />}
        <SectionCard icon={IconDatabase} title="Data">
          <Button
            label={`Reset to demo data (PIN ${DEMO_PIN})`}
            variant="outline"
            onPress={() => onReset('demo')}
          />
          <Button label="Reset to an empty install" variant="destructive" onPress={() => onReset('empty')} />
        </SectionCard>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    paddingVertical: SPACING.lg,
    paddingHorizontal: 1,
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    backgroundColor: FILL_COLORS.neutral,
  },
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.background },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg },
}));
