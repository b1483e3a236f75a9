import * as AlertDialog from '@rn-primitives/alert-dialog';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissDialog, useDialogStore } from '@/stores/dialog-store';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { Button } from './button';
import { Column } from './flex';
import { Text } from './text';

const MAX_DIALOG_WIDTH = 440;

/** Renders the dialog that `chooseOption` or `confirmAction` opened, within reach of a thumb. */
export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;

  const dialogFrame = {
    width: Math.min(MAX_DIALOG_WIDTH, width - 2 * SPACING.lg),
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.lg,
    marginBottom: insets.bottom + SPACING.lg,
  };

  return (
    <AlertDialog.Root open onOpenChange={dismissDialog}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay style={styles.overlay}>
          {/* A collapsed view has no native view to take screen reader focus or the escape gesture. */}
          <AlertDialog.Content collapsable={false} accessibilityViewIsModal>
            <View style={[styles.dialog, dialogFrame]}>
              <ScrollView bounces={false} contentContainerStyle={styles.content}>
                <Column gap="sm">
                  <AlertDialog.Title>
                    <Text size="lg" weight="semibold">
                      {dialog.title}
                    </Text>
                  </AlertDialog.Title>
                  {dialog.message ? (
                    <AlertDialog.Description>
                      <Text color="secondaryText">{dialog.message}</Text>
                    </AlertDialog.Description>
                  ) : null}
                </Column>
                <Column gap="sm">
                  {dialog.options.map(({ label, variant = 'outline' }, index) => (
                    <Button
                      key={index}
                      label={label}
                      variant={variant}
                      size={dialog.size}
                      onPress={() => dialog.close(index)}
                    />
                  ))}
                  <Button
                    label={dialog.cancelLabel ?? 'Cancel'}
                    variant="link"
                    size={dialog.size}
                    onPress={dismissDialog}
                  />
                </Column>
              </ScrollView>
            </View>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  dialog: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.sm },
}));
