import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ControlSize, SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Column, Row } from './flex';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?(): unknown;
  size?: ControlSize;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  /** Read after the name. Defaults to `subtitle`; set it when `trailing` holds information. */
  accessibilityHint?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  size,
  accessibilityLabel = title,
  accessibilityHint = subtitle,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  // Large text takes the icon's width, and `trailing` moves below it.
  const content = (
    <>
      {icon && !isLargeText && <Icon icon={icon} size={24} color="primaryText" />}
      {leading}
      <Column fill>
        <Text weight="semibold" numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="sm" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing ? <Row justify="flex-end">{trailing}</Row> : null}
      </Column>
      {!isLargeText && trailing}
      {onPress && !trailing && <Icon icon={IconChevronRight} color="secondaryText" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      size={size}
      style={[styles.row, size === 'large' && styles.largeRow]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  largeRow: { paddingVertical: SPACING.sm },
});
