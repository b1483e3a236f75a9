import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchBarProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchBar({ label, ...props }: SearchBarProps): ReactElement {
  return (
    <Input
      {...props}
      accessibilityLabel={label}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      leading={<Icon icon={IconSearch} color="secondaryText" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={IconX}
            label="Clear search"
            color="secondaryText"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
