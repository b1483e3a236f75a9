import { confirmAction } from '@/stores/dialog-store';

export function confirmCatalogDeletion(itemName: string): Promise<boolean> {
  return confirmAction({
    title: `Delete ${itemName}?`,
    message: 'Quotes, jobs and invoices that already have it stay as they are.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}
