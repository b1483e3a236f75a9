import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import type { ReactElement } from 'react';

import { type Action, Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET_SIZE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  /** The key left of zero, which stays enabled. */
  cornerAction?: Action;
  disabled: boolean;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function Keypad({ onDigit, onDelete, cornerAction, disabled }: KeypadProps): ReactElement {
  const styles = useStyles();

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Column key={digit} fill>
        <Touchable
          accessibilityLabel={digit}
          size="large"
          disabled={disabled}
          onPress={() => onDigit(digit)}
          style={styles.key}
        >
          <Text size="xxl" weight="semibold" maxFontSizeMultiplier={1.4}>
            {digit}
          </Text>
        </Touchable>
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderDigitKey)}</Row>
      ))}
      <Row>
        <Column fill>
          {cornerAction && <Button {...cornerAction} variant="link" style={styles.corner} />}
        </Column>
        {renderDigitKey('0')}
        <Column fill>
          <IconButton
            icon={IconBackspace}
            label="Delete digit"
            size="large"
            disabled={disabled}
            onPress={onDelete}
          />
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  corner: { minWidth: TARGET_SIZE.large, minHeight: TARGET_SIZE.large },
}));
