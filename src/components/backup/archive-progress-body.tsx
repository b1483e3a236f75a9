import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ArchiveProgress, ArchiveStep } from '@/services/archive/archive-task';
import { useTheme } from '@/theme/use-theme';

interface ArchiveProgressBodyProps {
  progress: ArchiveProgress;
  onCancel(): void;
}

const STEP_LABELS: Record<ArchiveStep, string> = {
  opening: 'Opening the file',
  derivingKey: 'Applying the password',
  writing: 'Copying records and photos',
  saving: 'Saving the file',
  verifying: 'Checking records and photos',
  merging: 'Adding them to this device',
};

export function ArchiveProgressBody({ progress, onCancel }: ArchiveProgressBodyProps): ReactElement {
  const { colors } = useTheme();
  const label = STEP_LABELS[progress.step];
  // The system performs that step, and offers no way to interrupt it.
  const canCancel = progress.step !== 'saving';

  return (
    <ScrollBody footer={<Button label="Stop" variant="outline" disabled={!canCancel} onPress={onCancel} />}>
      <Card>
        <Row>
          <Column fill>
            <Text size="sm" color="secondaryText" aria-live="polite">
              {label}
            </Text>
            <Text size="xxl" weight="bold">
              {Math.round(progress.fraction * 100)}%
            </Text>
          </Column>
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        </Row>
        <ProgressBar label={label} fraction={progress.fraction} />
        <Notice message="Keep Curbshine open. With a lot of photos this takes a few minutes." />
      </Card>
    </ScrollBody>
  );
}
