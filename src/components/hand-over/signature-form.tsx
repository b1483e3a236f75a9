import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconEraser from '@tabler/icons-react-native/IconEraser';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionFooter } from '@/components/layouts/action-footer';
import { useBottomInset } from '@/components/layouts/use-bottom-inset';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { UserFacingError } from '@/domain/errors';
import { isSignatureValid, renderSignatureSvg, type Stroke } from '@/domain/signature';
import { useInlineAction } from '@/hooks/use-inline-action';
import { useIsLandscapePhone } from '@/hooks/use-is-landscape-phone';
import type { ServiceContext } from '@/services/service-context';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';

import { SignaturePad } from './signature-pad';

interface SignatureFormProps {
  signerName: string;
  /** A rejection is shown below the pad, which keeps the drawing. */
  onSubmit(context: ServiceContext, signatureSvg: string): Promise<unknown>;
  /** Shown above the pad. */
  children: ReactNode;
}

export function SignatureForm({ signerName, onSubmit, children }: SignatureFormProps): ReactElement {
  const isLandscapePhone = useIsLandscapePhone();
  const bottomInset = useBottomInset();
  const action = useInlineAction('Couldn’t save the signature. Free up some storage, then press Done again.');
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [clearCount, setClearCount] = useState(0);

  function addStroke(stroke: Stroke): void {
    action.clearError();
    setStrokes((previousStrokes) => [...previousStrokes, stroke]);
  }

  function clearPad(): void {
    action.clearError();
    setStrokes([]);
    setClearCount(clearCount + 1);
  }

  async function submitSignature(context: ServiceContext): Promise<void> {
    if (!isSignatureValid(strokes))
      throw new UserFacingError(
        `none of ${strokes.length} strokes is a line`,
        'Please sign your name first.',
      );

    await onSubmit(context, renderSignatureSvg(strokes));
  }

  const buttons = (
    <>
      <Button label="Clear" icon={IconEraser} variant="outline" size="large" fill onPress={clearPad} />
      <Button label="Done" icon={IconCheck} size="large" fill onPress={() => action.run(submitSignature)} />
    </>
  );

  return (
    <>
      <Row
        fill
        gap="lg"
        align="stretch"
        style={[styles.content, isLandscapePhone && { paddingBottom: SPACING.sm + bottomInset }]}
      >
        <Column fill gap="md">
          {children}
          <SignaturePad key={clearCount} signerName={signerName} strokes={strokes} onStrokeEnd={addStroke} />
          <Notice
            tone={action.errorMessage ? 'danger' : 'info'}
            message={action.errorMessage ?? 'Sign with your finger.'}
          />
        </Column>
        {isLandscapePhone && (
          <Column gap="sm" style={styles.sideButtons}>
            {buttons}
          </Column>
        )}
      </Row>
      {!isLandscapePhone && (
        <ActionFooter>
          <Row>{buttons}</Row>
        </ActionFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SPACING.lg },
  sideButtons: { width: 136 },
});
