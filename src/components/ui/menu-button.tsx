import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import type { ReactElement } from 'react';

import { chooseOption } from '@/stores/dialog-store';

import { IconButton } from './icon-button';

export interface MenuItem {
  label: string;
  onPress(): unknown;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface MenuButtonProps {
  title: string;
  items: readonly MenuItem[];
}

/** A header's "More actions" button. */
export function MenuButton({ title, items }: MenuButtonProps): ReactElement {
  async function openMenu(): Promise<void> {
    const chosenItem = await chooseOption({
      title,
      cancelLabel: 'Close',
      options: items
        .filter((item) => !item.isHidden)
        .map((item) => ({
          label: item.label,
          value: item,
          variant: item.isDestructive ? 'destructive' : 'outline',
        })),
    });

    await chosenItem?.onPress();
  }

  return <IconButton icon={IconDotsVertical} label="More actions" onPress={openMenu} />;
}
