import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionFooter } from '@/components/layouts/action-footer';
import { useBottomInset } from '@/components/layouts/use-bottom-inset';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from '@/domain/diagram/diagram-body';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { FittedFrame, type FrameSize } from './fitted-frame';

interface DiagramLayoutProps {
  renderDiagram(size: FrameSize): ReactNode;
  /** One `DiagramPanel`. */
  children: ReactNode;
}

/** Keeps the diagram outside any scroll view, so that dragging a mark never scrolls. */
export function DiagramLayout({ renderDiagram, children }: DiagramLayoutProps): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <View style={styles.diagram}>
        <FittedFrame aspectRatio={DIAGRAM_WIDTH / DIAGRAM_HEIGHT}>{renderDiagram}</FittedFrame>
      </View>
      <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>{children}</View>
    </View>
  );
}

export function DiagramPanel({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.content, !footer && { paddingBottom: SPACING.md + bottomInset }]}
      >
        {children}
      </ScrollView>
      {footer ? <ActionFooter>{footer}</ActionFooter> : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  landscapeContainer: { flexDirection: 'row' },
  diagram: { flex: 6, padding: SPACING.xs },
  panel: { borderColor: colors.border, backgroundColor: colors.card },
  bottomPanel: { flex: 5, borderTopWidth: 1 },
  sidePanel: { width: 400, borderLeftWidth: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: SPACING.lg },
}));
