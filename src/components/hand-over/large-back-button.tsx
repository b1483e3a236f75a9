import { useNavigation } from '@react-navigation/native';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

export function LargeBackButton(): ReactElement {
  const navigation = useNavigation();

  return <IconButton icon={IconChevronLeft} label="Back" size="large" onPress={() => navigation.goBack()} />;
}
