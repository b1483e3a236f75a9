import { formatMoney } from '@/domain/money';
import { type DepositDecision } from '@/services/jobs/cancel-job';
import { chooseOption, confirmAction } from '@/stores/dialog-store';

export function confirmCompletion(isCheckedIn: boolean): Promise<boolean> {
  return confirmAction({
    title: 'Complete this job?',
    message: isCheckedIn
      ? 'The signed check-in stays, but nothing will show how you left the vehicle.'
      : 'You’ll have no signed photos to answer a damage claim with.',
    confirmLabel: 'Complete job',
    cancelLabel: 'Go back',
  });
}

/** Resolves to null when the user leaves the job as it is. */
export function chooseCancellation(paidCents: number): Promise<DepositDecision | null> {
  const dialog = { title: 'Cancel this job?', cancelLabel: 'Go back' };
  const paidText = formatMoney(paidCents);

  if (paidCents <= 0) {
    return chooseOption({
      ...dialog,
      message: 'It leaves your schedule and stays in the customer’s history.',
      options: [{ label: 'Cancel job', value: 'keep', variant: 'destructive' }],
    });
  }

  return chooseOption({
    ...dialog,
    message: `The customer has paid ${paidText}. A refund is only recorded here, so send the money back yourself.`,
    options: [
      { label: `Cancel and keep ${paidText}`, value: 'keep' },
      { label: `Cancel and refund ${paidText}`, value: 'refund' },
    ],
  });
}

export function confirmDeletion(): Promise<boolean> {
  return confirmAction({
    title: 'Delete this job?',
    message: 'It leaves your schedule and the customer’s history. This can’t be undone.',
    confirmLabel: 'Delete job',
    cancelLabel: 'Go back',
    isDestructive: true,
  });
}
