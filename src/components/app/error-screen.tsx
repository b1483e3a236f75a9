import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <EmptyState
      icon={IconAlertTriangle}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
