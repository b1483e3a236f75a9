import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { type ReactElement, useState } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { SwitchRow } from '@/components/ui/switch-row';
import { RECENT_TEXT_DAYS, REMINDER_SECTIONS, type ReminderSection } from '@/domain/reminder';
import { useRecipientCountQuery, useStartTextQueue } from '@/hooks/use-text-queue';
import { DEFAULT_RECIPIENT_SELECTION } from '@/services/reminders/text-queue';
import { formatCount } from '@/utils/format-text';

import { REMINDER_SECTION_LABELS } from './reminder-labels';

export function TextQueueSetup(): ReactElement {
  const [selection, setSelection] = useState(DEFAULT_RECIPIENT_SELECTION);
  const recipientCountQuery = useRecipientCountQuery(selection);
  const startQueue = useStartTextQueue();

  function setSectionIncluded(section: ReminderSection, isIncluded: boolean): void {
    const otherSections = selection.sections.filter((candidate) => candidate !== section);
    setSelection({ ...selection, sections: isIncluded ? [...otherSections, section] : otherSections });
  }

  return (
    <QueryContent query={recipientCountQuery}>
      {(recipientCount) => (
        <ScrollBody
          footer={
            <Button
              label={
                recipientCount === 0
                  ? 'Nobody to text'
                  : `Start with ${formatCount(recipientCount, 'customer')}`
              }
              disabled={recipientCount === 0}
              onPress={() => startQueue.run(selection)}
            />
          }
        >
          <SectionCard icon={IconUsers} title="Who gets a text">
            <Column>
              {REMINDER_SECTIONS.map((section) => (
                <SwitchRow
                  key={section}
                  label={REMINDER_SECTION_LABELS[section]}
                  isOn={selection.sections.includes(section)}
                  onChange={(isOn) => setSectionIncluded(section, isOn)}
                />
              ))}
            </Column>
          </SectionCard>
          <SectionCard icon={IconUserPlus} title="Even if they are">
            <Column>
              <SwitchRow
                label="Already booked"
                isOn={selection.includesBooked}
                onChange={(includesBooked) => setSelection({ ...selection, includesBooked })}
              />
              <SwitchRow
                label={`Texted in the last ${RECENT_TEXT_DAYS} days`}
                isOn={selection.includesTexted}
                onChange={(includesTexted) => setSelection({ ...selection, includesTexted })}
              />
            </Column>
          </SectionCard>
          <Notice message="Each customer with a phone number gets a separate text, which you send. You can stop and pick up later." />
        </ScrollBody>
      )}
    </QueryContent>
  );
}
