import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconSun from '@tabler/icons-react-native/IconSun';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function TodayScreen(): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Screen
      title="Today"
      headerActions={
        <IconButton icon={IconSettings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
    >
      <EmptyState icon={IconSun} title="No jobs today" />
    </Screen>
  );
}
