import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheck from '@tabler/icons-react-native/IconSquareCheck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ControlSize, SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { joinDetails } from '@/utils/format-text';

import { Column } from './flex';
import { Icon } from './icon';
import { useOptionStyles } from './option-styles';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, such as a price. */
  value?: string;
  isSelected: boolean;
  onPress(): unknown;
  size?: ControlSize;
  disabled?: boolean;
}

export function OptionRow({ title, subtitle, value, isSelected, ...props }: OptionRowProps): ReactElement {
  const optionStyles = useOptionStyles();
  const isLargeText = useIsLargeText();
  const valueText = value ? <Text weight="semibold">{value}</Text> : null;

  return (
    <Touchable
      {...props}
      accessibilityLabel={title}
      accessibilityHint={joinDetails([subtitle, value])}
      aria-checked={isSelected}
      style={[styles.row, optionStyles.option, isSelected && optionStyles.selected]}
    >
      {props.role === 'checkbox' && (
        <Icon icon={isSelected ? IconSquareCheck : IconSquare} size={24} color="primaryText" />
      )}
      <Column fill>
        <Text weight={props.role === 'radio' ? 'semibold' : 'regular'}>{title}</Text>
        {subtitle ? (
          <Text size="sm" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
