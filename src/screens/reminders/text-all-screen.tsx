import type { ReactElement } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { TextQueueSetup } from '@/components/reminders/text-queue-setup';
import { TextQueueStep } from '@/components/reminders/text-queue-step';
import { useTextQueueQuery } from '@/hooks/use-text-queue';

export function TextAllScreen(): ReactElement {
  const queueQuery = useTextQueueQuery();

  return (
    <Screen title="Text all">
      <QueryContent query={queueQuery}>
        {(progress) => (progress ? <TextQueueStep progress={progress} /> : <TextQueueSetup />)}
      </QueryContent>
    </Screen>
  );
}
