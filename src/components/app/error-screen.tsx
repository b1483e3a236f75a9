import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <EmptyState
        icon={IconAlertTriangle}
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}
