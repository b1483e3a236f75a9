import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { getUserMessage } from '@/domain/errors';

interface ArchiveErrorCardProps {
  title: string;
  error: unknown;
}

/** Stays on screen, unlike a toast: the user may have walked away during a long task. */
export function ArchiveErrorCard({ title, error }: ArchiveErrorCardProps): ReactElement | null {
  if (!error) return null;

  return (
    <Card role="alert">
      <Text weight="semibold">{title}</Text>
      <Notice tone="danger" message={getUserMessage(error, 'Check your free storage and try again.')} />
    </Card>
  );
}
