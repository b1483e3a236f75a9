import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PaidFeature } from '@/domain/tier';

const FEATURE_LABELS: Record<PaidFeature, string> = {
  unlimitedJobs: 'Unlimited jobs and signed reports',
  branding: 'Your logo and color on every PDF',
  textAll: 'Text all due customers in one go',
  csvExport: 'Revenue export for your accountant',
  customWaiver: 'Your own waiver wording',
};

export function PaidFeaturesCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" size="xl" weight="bold">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
      <Divider />
      <Column gap="sm">
        {Object.values(FEATURE_LABELS).map((label) => (
          <Row key={label} align="flex-start">
            <Icon icon={IconCheck} color="primaryText" />
            <Column fill>
              <Text>{label}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
