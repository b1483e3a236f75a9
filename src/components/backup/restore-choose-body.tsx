import IconDatabaseImport from '@tabler/icons-react-native/IconDatabaseImport';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconFileSearch from '@tabler/icons-react-native/IconFileSearch';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import IconStack2 from '@tabler/icons-react-native/IconStack2';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import type { Restore } from '@/hooks/use-restore';

import { ArchiveErrorCard } from './archive-error-card';

export function RestoreChooseBody({ restore }: { restore: Restore }): ReactElement {
  return (
    <ScrollBody footer={<Button icon={IconFileSearch} label="Choose file" onPress={restore.chooseFile} />}>
      <ArchiveErrorCard title="Nothing was changed" error={restore.error} />
      <SectionCard icon={IconDatabaseImport} title="Bring in your work from a file">
        <ListRow
          icon={IconEye}
          title="Look first"
          subtitle="You see what the file holds before anything is added."
        />
        <ListRow
          icon={IconStack2}
          title="Newer work stays"
          subtitle="The file is combined with what’s here. An old file never undoes a later change."
        />
        <ListRow
          icon={IconShieldCheck}
          title="Reports stay valid"
          subtitle="Every photo and signature is checked, and verification codes stay the same."
        />
      </SectionCard>
    </ScrollBody>
  );
}
