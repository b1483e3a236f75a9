import IconCloud from '@tabler/icons-react-native/IconCloud';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { PickedDirectory } from '@/platform/directories';

interface SyncDirectoryCardProps {
  directory: PickedDirectory | null;
  onChooseDirectory(): unknown;
  onTurnOff(): unknown;
}

const SUGGESTED_PROVIDER = Platform.OS === 'android' ? 'Google Drive' : 'iCloud Drive';

export function SyncDirectoryCard({
  directory,
  onChooseDirectory,
  onTurnOff,
}: SyncDirectoryCardProps): ReactElement {
  return (
    <SectionCard icon={IconCloud} title="Your cloud drive">
      <SwitchRow
        label="Sync automatically"
        description={`Make a folder in ${SUGGESTED_PROVIDER} or another cloud app, and choose it on each device.`}
        isOn={directory !== null}
        onChange={(isOn) => (isOn ? onChooseDirectory() : onTurnOff())}
      />
      {directory && (
        <ListRow
          icon={IconFolder}
          title={directory.name || 'Your chosen folder'}
          subtitle="Change folder"
          accessibilityLabel="Change folder"
          accessibilityHint={directory.name ?? ''}
          onPress={onChooseDirectory}
        />
      )}
      <Notice message="Keep the folder private. Anyone who can open it can read your records." />
    </SectionCard>
  );
}
