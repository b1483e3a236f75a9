import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface OutcomeCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Confirms that an export or import finished. */
export function OutcomeCard({ title, message, children }: OutcomeCardProps): ReactElement {
  return (
    <Card aria-live="polite">
      <Row gap="md">
        <Icon icon={IconCircleCheck} size={40} color="primaryText" />
        <Column fill>
          <Text size="lg" weight="semibold">
            {title}
          </Text>
          <Text size="sm" color="secondaryText">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
