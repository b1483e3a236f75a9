import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';

import { ActionFooter } from './action-footer';
import { useBottomInset } from './use-bottom-inset';

interface ScrollBodyProps {
  footer?: ReactNode;
  children: ReactNode;
}

// Leaves room for the error line below the focused field.
const FOCUSED_FIELD_MARGIN = 56;

/** A scrolling column of cards with an optional footer. Both stay usable while the keyboard is open. */
export function ScrollBody({ footer, children }: ScrollBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: SPACING.lg + bottomInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ActionFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
