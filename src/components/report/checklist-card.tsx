import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { Checklist } from '@/domain/report';
import { describeChecklist } from '@/utils/describe-checklist';

export function ChecklistCard({ checklist }: { checklist: Checklist }): ReactElement {
  return (
    <SectionCard icon={IconListCheck} title="Checklist">
      {describeChecklist(checklist).map(({ label, value, note }) => (
        <Column key={label}>
          <ValueRow label={label} value={value} />
          {note ? (
            <Text size="sm" color="secondaryText">
              {note}
            </Text>
          ) : null}
        </Column>
      ))}
    </SectionCard>
  );
}
