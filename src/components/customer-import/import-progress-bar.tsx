import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ImportProgress } from '@/hooks/use-customer-import';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useTheme } from '@/theme/use-theme';

const STAGE_LABELS: Record<ImportProgress['stage'], string> = {
  reading: 'Reading the file',
  saving: 'Adding customers',
};

export function ImportProgressBar({ stage, percent }: ImportProgress): ReactElement {
  const { colors } = useTheme();
  useWakeLock();

  return (
    <Column gap="md">
      <Row>
        {/* The native spinner keeps turning while JavaScript decodes and splits a large file. */}
        <ActivityIndicator aria-hidden color={colors.primaryText} />
        <Column fill>
          <Text weight="semibold">{STAGE_LABELS[stage]}…</Text>
        </Column>
        <Text color="secondaryText">{percent}%</Text>
      </Row>
      <ProgressBar label={STAGE_LABELS[stage]} fraction={percent / 100} />
    </Column>
  );
}
