import type { ReactElement } from 'react';

import { MenuButton } from '@/components/ui/menu-button';
import type { JobOwner } from '@/domain/job-owner';
import { useArchiveOwner, useDeleteOwner } from '@/hooks/use-job-owner';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { confirmAction } from '@/stores/dialog-store';
import { showToast } from '@/stores/toast';

interface OwnerMenuProps {
  owner: JobOwner;
  name: string;
  isArchived: boolean;
  isRetained: boolean;
}

/** Archives or deletes a customer or a vehicle. */
export function OwnerMenu({ owner, name, isArchived, isRetained }: OwnerMenuProps): ReactElement | null {
  const navigation = useRootNavigation();
  const archiveMutation = useArchiveOwner(owner);
  const deleteMutation = useDeleteOwner(owner);
  const isVehicle = 'vehicleId' in owner;
  const recordLabel = isVehicle ? 'Vehicle' : 'Customer';
  const noun = recordLabel.toLowerCase();

  async function archiveRecord(): Promise<void> {
    const outcome = await archiveMutation.run();
    if (outcome.isSuccess) showToast(`${recordLabel} archived`);
  }

  async function offerArchiving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Archive instead?',
      message: `This ${noun} has a signed report or a payment, which you may need later. Archiving hides the ${noun} and keeps those records.`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) await archiveRecord();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: `${isVehicle ? 'Its' : 'Their vehicles,'} quotes, jobs and unpaid invoices will be deleted too. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const outcome = await deleteMutation.run();
    if (!outcome.isSuccess) return;

    showToast(`${recordLabel} deleted`);
    // Any other screen below this one may show a job or quote that was just deleted.
    const isAboveCustomer = isVehicle && navigation.getState().routes.at(-2)?.name === 'Customer';
    if (isAboveCustomer) navigation.goBack();
    else navigation.popToTop();
  }

  if (isArchived && isRetained) return null;

  return (
    <MenuButton
      title={name}
      items={[
        { label: `Archive ${noun}`, onPress: archiveRecord, isHidden: isArchived },
        {
          label: `Delete ${noun}`,
          onPress: isRetained ? offerArchiving : confirmDeletion,
          isDestructive: true,
        },
      ]}
    />
  );
}
