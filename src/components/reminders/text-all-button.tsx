import IconMessages from '@tabler/icons-react-native/IconMessages';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useHasTextQueueQuery, usePrepareTextQueue } from '@/hooks/use-text-queue';
import { useHasFeature } from '@/hooks/use-tier';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function TextAllButton(): ReactElement {
  const navigation = useRootNavigation();
  const isAllowed = useHasFeature('textAll');
  const { data: hasQueue } = useHasTextQueueQuery();
  const prepareQueue = usePrepareTextQueue();

  async function openQueue(): Promise<void> {
    const outcome = await prepareQueue.run();
    if (outcome.isSuccess) navigation.navigate('TextAll');
  }

  return (
    <Button
      label={hasQueue ? 'Resume texting' : 'Text all'}
      icon={isAllowed ? IconMessages : IconLock}
      onPress={openQueue}
    />
  );
}
