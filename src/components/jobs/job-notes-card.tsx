import IconNotes from '@tabler/icons-react-native/IconNotes';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';

export function JobNotesCard({ job }: { job: JobSummary }): ReactElement | null {
  const notes = [
    { caption: 'This customer', text: job.customer.notes },
    { caption: 'This job', text: job.notes },
  ].filter((note) => note.text !== '');

  if (notes.length === 0) return null;

  return (
    <SectionCard icon={IconNotes} title="Notes">
      {notes.map(({ caption, text }) => (
        <Column key={caption}>
          {notes.length > 1 && (
            <Text size="sm" color="secondaryText">
              {caption}
            </Text>
          )}
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </SectionCard>
  );
}
