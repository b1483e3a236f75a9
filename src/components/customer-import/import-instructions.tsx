import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';

interface ImportInstructionsProps {
  refusalMessage: string | null;
  onChooseFile(): unknown;
}

export function ImportInstructions({ refusalMessage, onChooseFile }: ImportInstructionsProps): ReactElement {
  return (
    <ScrollBody footer={<Button icon={IconFileImport} label="Choose CSV file" onPress={onChooseFile} />}>
      {refusalMessage !== null && (
        <Card>
          <Notice tone="danger" message={refusalMessage} />
        </Card>
      )}
      <SectionCard icon={IconFileImport} title="From another app">
        <Text>
          Export your customers as a CSV file from Google Contacts, Outlook, Square, Jobber, Housecall Pro or
          QuickBooks, and save it to this device.
        </Text>
      </SectionCard>
      <SectionCard icon={IconFileSpreadsheet} title="From your own spreadsheet">
        <Text>Give it a header row with a Name column, and save it as CSV UTF-8.</Text>
        <Text color="secondaryText">
          Optional columns: Phone, Email, Address, Notes, Last visit, Year, Make, Model, Color, Plate, VIN and
          Size.
        </Text>
      </SectionCard>
      <Notice message="You’ll see a preview before anything is added. The file never leaves this device." />
    </ScrollBody>
  );
}
