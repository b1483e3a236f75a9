import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

export const useOptionStyles = createStylesHook((colors) => ({
  option: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primaryText,
    boxShadow: `inset 0 0 0 1px ${colors.primaryText}`,
    backgroundColor: colors.primaryTint,
  },
}));
