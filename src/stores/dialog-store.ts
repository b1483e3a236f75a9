import { create } from 'zustand';

import type { ControlSize } from '@/theme/tokens';

import { isHandOverActive } from './hand-over-store';

export interface DialogOption<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'outline' | 'destructive';
}

interface DialogRequest<Value> {
  title: string;
  message?: string;
  options: readonly DialogOption<Value>[];
  cancelLabel?: string;
  size?: ControlSize;
}

interface OpenDialog extends DialogRequest<unknown> {
  /** Closes the dialog with the option at `optionIndex`, or cancels it with null. */
  close(optionIndex: number | null): void;
}

interface ConfirmationRequest extends Omit<DialogRequest<never>, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function dismissDialog(): void {
  useDialogStore.getState().dialog?.close(null);
}

/** Shows a dialog and resolves to the chosen option's value, or to null when the user cancels. */
export function chooseOption<const Value>(request: DialogRequest<Value>): Promise<Value | null> {
  // Dialogs are for the detailer; a customer who holds the device must not answer one.
  if (isHandOverActive()) return Promise.resolve(null);

  dismissDialog();

  return new Promise((resolve) => {
    function closeDialog(optionIndex: number | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(optionIndex === null ? null : (request.options[optionIndex]?.value ?? null));
    }

    useDialogStore.setState({ dialog: { ...request, close: closeDialog } });
  });
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...request
}: ConfirmationRequest): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';

  return (
    (await chooseOption({ ...request, options: [{ label: confirmLabel, value: true, variant }] })) === true
  );
}
