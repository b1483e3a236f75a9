import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement } from 'react';

import { type Action, Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';

interface StepButtonsProps extends Action {
  variant?: 'primary' | 'outline';
  onBack(): unknown;
}

/** A Back button beside the step's action. */
export function StepButtons({ onBack, ...actionProps }: StepButtonsProps): ReactElement {
  return (
    <Row align="stretch">
      <Button label="Back" icon={IconChevronLeft} variant="outline" size="large" onPress={onBack} />
      <Button {...actionProps} size="large" fill />
    </Row>
  );
}
