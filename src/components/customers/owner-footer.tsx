import IconArchiveOff from '@tabler/icons-react-native/IconArchiveOff';
import IconFileDescription from '@tabler/icons-react-native/IconFileDescription';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import type { JobOwner } from '@/domain/job-owner';
import { useRestoreOwner } from '@/hooks/use-job-owner';
import { useRootNavigation } from '@/navigation/use-root-navigation';

interface OwnerFooterProps {
  owner: JobOwner;
  isArchived: boolean;
  /** What a new quote or job starts from. */
  selection: { customerId: string; vehicleId?: string };
}

/** The primary actions of a customer or a vehicle. */
export function OwnerFooter({ owner, isArchived, selection }: OwnerFooterProps): ReactElement {
  const navigation = useRootNavigation();
  const restoreMutation = useRestoreOwner(owner);

  if (isArchived)
    return <Button icon={IconArchiveOff} label="Restore" onPress={() => restoreMutation.run()} />;

  return (
    <Row align="stretch">
      <Button
        fill
        variant="outline"
        icon={IconFileDescription}
        label="New quote"
        onPress={() => navigation.navigate('Quote', selection)}
      />
      <Button fill icon={IconPlus} label="New job" onPress={() => navigation.navigate('NewJob', selection)} />
    </Row>
  );
}
