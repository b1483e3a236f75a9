import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmAction } from '@/stores/dialog-store';

/**
 * Asks before the screen closes while `isDirty` is true.
 * Returns a function that runs an action, such as a save, during which the screen may close without asking.
 */
export function useDiscardGuard(isDirty: boolean): (action: () => unknown) => Promise<void> {
  const navigation = useNavigation();
  const isSuspendedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSuspendedRef.current ||
      (await confirmAction({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));

    if (canLeave) navigation.dispatch(data.action);
  });

  return async function runUnguarded(action) {
    isSuspendedRef.current = true;
    try {
      await action();
    } finally {
      isSuspendedRef.current = false;
    }
  };
}
