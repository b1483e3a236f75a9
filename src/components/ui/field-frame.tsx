import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { Column } from './flex';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  fill,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" fill={fill}>
      <Text size="sm" weight="medium">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" size="sm" color="destructiveText">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="sm" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputBoxStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primaryText, boxShadow: `0 0 0 1px ${colors.primaryText}` },
  invalid: { borderColor: colors.destructiveText, boxShadow: `0 0 0 1px ${colors.destructiveText}` },
}));
