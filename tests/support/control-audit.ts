import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

/** Finds controls by their handlers, so that one without a role or a name is found too. */
function isControl({ type, props }) {
  if (typeof type !== 'string') return false;

  return type === 'TextInput' || type.endsWith('Switch') || Boolean(props.onClick ?? props.onPress);
}

function describeControl({ type, props }) {
  const { width, minWidth, height, minHeight } = StyleSheet.flatten(props.style) ?? {};
  const getMinLength = (...lengths) => Math.max(0, ...lengths.filter(Number.isFinite));

  return {
    name: (props['aria-label'] ?? props.accessibilityLabel ?? '').trim(),
    // The platform gives a text input its role.
    hasRole: type === 'TextInput' || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole),
    minWidth: getMinLength(width, minWidth),
    minHeight: getMinLength(height, minHeight),
  };
}

/**
 * Returns each control on screen that lacks a role or a name, or has a side below `minSize` points.
 * Jest runs no layout, so a size counts only if the control's own style guarantees it.
 */
export function listInaccessibleControls(minSize: number) {
  if (screen.queryByText(/^(Couldn’t load this|Something went wrong)$/) || screen.queryByLabelText('Loading'))
    throw new Error('the screen shows its loading or error state instead of its controls');

  const controls = screen.UNSAFE_root.findAll((node) => isControl(node) && !isHiddenFromAccessibility(node));
  if (controls.length === 0) throw new Error('the screen has no controls');

  return controls
    .map(describeControl)
    .filter(
      ({ name, hasRole, minWidth, minHeight }) =>
        !name || !hasRole || Math.min(minWidth, minHeight) < minSize,
    );
}
