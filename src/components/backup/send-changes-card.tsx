import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconSend from '@tabler/icons-react-native/IconSend';
import IconTransfer from '@tabler/icons-react-native/IconTransfer';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useChangesSentTimeQuery } from '@/hooks/use-send-changes';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { formatRecentTime } from './status-text';

export function SendChangesCard({ onSend }: { onSend(lastSentAt: number | null): unknown }): ReactElement {
  const navigation = useRootNavigation();
  const lastSentAt = useChangesSentTimeQuery().data ?? null;
  const now = useNow();

  return (
    <SectionCard icon={IconTransfer} title="By file">
      <Text size="sm" color="secondaryText">
        For devices that can’t share a folder, like an iPhone and an Android tablet.
      </Text>
      <ListRow
        icon={IconSend}
        title="Send changes"
        subtitle={
          lastSentAt === null ? 'Nothing sent yet' : `Last sent: ${formatRecentTime(lastSentAt, now)}`
        }
        onPress={() => onSend(lastSentAt)}
      />
      <ListRow
        icon={IconDownload}
        title="Receive changes"
        subtitle="Open a file from your other device"
        onPress={() => navigation.navigate('RestoreBackup', { isReceivingChanges: true })}
      />
    </SectionCard>
  );
}
