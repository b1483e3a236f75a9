import { useEffect, useEffectEvent } from 'react';

import { useRootNavigation } from '@/navigation/use-root-navigation';

/** Makes Android's back button call `onBack` instead of closing the screen. `navigation.pop()` still closes it. */
export function useBackOverride(onBack: () => unknown): void {
  const navigation = useRootNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;

        event.preventDefault();
        handleBack();
      }),
    [navigation],
  );
}
