import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/stores/toast';
import { FILL_COLORS } from '@/theme/colors';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { Column, Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

// Below the header, so that a toast covers neither the back button nor the primary action.
const TOP_OFFSET = 80;

function ToastMessage({
  type,
  text1 = '',
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ actions?: ToastAction[] }>): ReactElement | null {
  const isError = type === 'error';
  const actions = props.actions ?? [];

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  function runAction(action: ToastAction): void {
    hide();
    action.onPress();
  }

  if (!isVisible) return null;

  return (
    <View style={[styles.toast, { backgroundColor: isError ? FILL_COLORS.danger : FILL_COLORS.neutral }]}>
      <Row style={styles.message}>
        <Icon icon={isError ? IconAlertTriangle : IconCircleCheck} size={24} color="onFill" />
        <Column fill>
          <Text role="alert" weight="medium" color="onFill" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {text1}
          </Text>
        </Column>
      </Row>
      <Row justify="flex-end" gap="xl" wrap>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            accessibilityLabel={action.label}
            // The toast's swipe responder would otherwise take over any touch that moves 2 points.
            cancelable={false}
            onPress={() => runAction(action)}
            style={styles.action}
          >
            <Text weight="bold" color="onFill" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  message: { paddingVertical: SPACING.md },
  action: { justifyContent: 'center' },
});
