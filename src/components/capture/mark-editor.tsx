import IconCamera from '@tabler/icons-react-native/IconCamera';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { OptionRow } from '@/components/ui/option-row';
import { StoredImage } from '@/components/ui/stored-image';
import { Touchable } from '@/components/ui/touchable';
import type { DraftMark } from '@/db/repositories/report-draft-repository';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import { getPhotoPath } from '@/domain/file-paths';
import { useRemoveMark, useUpdateMark } from '@/hooks/use-report-draft';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { confirmAction } from '@/stores/dialog-store';
import { RADIUS } from '@/theme/tokens';
import { describeDraftMark } from '@/utils/describe-mark';

import { CloseupCamera } from './closeup-camera';
import { DamageTypeGrid } from './damage-type-grid';
import { NoteField } from './note-field';
import { StepLayout } from './step-layout';

interface MarkEditorProps {
  body: DiagramBody;
  mark: DraftMark;
  markNumber: number;
  onMove(): void;
  onClose(): void;
}

/** Edits one mark. Each change is saved at once. */
export function MarkEditor({ body, mark, markNumber, onMove, onClose }: MarkEditorProps): ReactElement {
  const { id, closeupPhoto } = mark;
  const navigation = useRootNavigation();
  const updateMark = useUpdateMark();
  const removeMark = useRemoveMark();
  const [note, setNote] = useState(mark.note);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const description = describeDraftMark(body, mark);

  function changeNote(text: string): void {
    setNote(text);
    void updateMark.run({ id, note: text.trim() });
  }

  // Saving again keeps the editor, and the note, open when the last automatic save failed.
  async function leaveEditor(onSaved: () => void): Promise<void> {
    const { isSuccess } = await updateMark.run({ id, note: note.trim() });
    if (isSuccess) onSaved();
  }

  function closeEditor(): Promise<void> {
    return leaveEditor(onClose);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove mark ${markNumber}?`,
      message: closeupPhoto || note ? 'Its close-up and note go with it.' : undefined,
      confirmLabel: 'Remove mark',
      isDestructive: true,
      size: 'large',
    });

    if (isConfirmed) await removeMark.run(id);
  }

  if (isCameraOpen)
    return <CloseupCamera mark={mark} description={description} onClose={() => setIsCameraOpen(false)} />;

  const footer = (
    <Row align="stretch">
      <Button label="Remove" variant="outline" size="large" fill onPress={confirmRemoval} />
      <Button label="Move" variant="outline" size="large" fill onPress={() => leaveEditor(onMove)} />
      <Button label="Done" size="large" fill onPress={closeEditor} />
    </Row>
  );

  return (
    <StepLayout
      title={`Mark ${markNumber}`}
      subtitle={description}
      onBack={closeEditor}
      onClose={closeEditor}
    >
      <ScrollBody footer={footer}>
        {closeupPhoto && (
          <Touchable
            accessibilityLabel="View close-up"
            size="large"
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photos: [{ id: closeupPhoto.id, caption: description }],
                initialIndex: 0,
              })
            }
          >
            <StoredImage path={getPhotoPath(closeupPhoto.id)} style={styles.closeup} />
          </Touchable>
        )}
        <NoteField
          label="Note"
          placeholder="Size and exact spot"
          value={note}
          onChange={changeNote}
          leadingButton={
            <Button
              label={closeupPhoto ? 'Retake' : 'Close-up'}
              icon={IconCamera}
              variant="outline"
              size="large"
              fill
              onPress={() => setIsCameraOpen(true)}
            />
          }
        />
        <DamageTypeGrid selectedType={mark.type} onSelect={(type) => updateMark.run({ id, type })} />
        <OptionRow
          role="checkbox"
          title="Inside the vehicle"
          subtitle="Seats, carpet, dash or trim"
          isSelected={mark.isInterior}
          size="large"
          onPress={() => updateMark.run({ id, isInterior: !mark.isInterior })}
        />
      </ScrollBody>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ closeup: { width: '100%', aspectRatio: 2, borderRadius: RADIUS.card } });
