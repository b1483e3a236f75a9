import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import type { Action } from './button';
import { Card } from './card';
import { Divider } from './divider';
import { Column, Row } from './flex';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionCardProps {
  icon: IconComponent;
  title: string;
  /** A link at the end of the title row. */
  action?: Action;
  /** Static content at the end of the title row, such as a total. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ icon, title, action, trailing, children }: SectionCardProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <Column>
        <Row wrap={isLargeText} style={styles.titleRow}>
          {!isLargeText && <Icon icon={icon} color="primaryText" />}
          <Text role="heading" weight="semibold" style={styles.title}>
            {title}
          </Text>
          {trailing}
          {action && (
            <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
              <Text
                size="sm"
                weight="semibold"
                color="primaryText"
                align="right"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
        <Divider />
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  titleRow: { minHeight: 48 },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { flexShrink: 1, justifyContent: 'center' },
});
