import IconNotes from '@tabler/icons-react-native/IconNotes';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { Addendum } from '@/db/schema/evidence-tables';
import { formatDateTime } from '@/utils/format-date';

export function AddendaCard({ addenda }: { addenda: readonly Addendum[] }): ReactElement | null {
  if (addenda.length === 0) return null;

  return (
    <SectionCard icon={IconNotes} title="Addenda">
      {addenda.map(({ id, text, createdAt }) => (
        <Column key={id} accessible accessibilityLabel={`${formatDateTime(createdAt)}: ${text}`}>
          <Text selectable weight="medium">
            {text}
          </Text>
          <Text size="sm" color="secondaryText">
            {formatDateTime(createdAt)}
          </Text>
        </Column>
      ))}
    </SectionCard>
  );
}
