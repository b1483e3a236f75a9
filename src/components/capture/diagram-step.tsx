import { type ReactElement, useState } from 'react';

import type { OpenCheckIn } from '@/services/capture/load-check-in';

import { MarkEditor } from './mark-editor';
import { MarkPlacement } from './mark-placement';

interface DiagramStepProps {
  checkIn: OpenCheckIn;
  onBack(): unknown;
  onNext(): unknown;
}

/** Switches between the diagram and the editor of the selected mark. */
export function DiagramStep({ checkIn, onBack, onNext }: DiagramStepProps): ReactElement {
  const { marks } = checkIn.draft;
  const [selection, setSelection] = useState<{ markId: string; mode: 'edit' | 'move' } | null>(null);
  // Undefined once the selected mark is removed.
  const mark = marks.find(({ id }) => id === selection?.markId);

  if (mark && selection?.mode === 'edit') {
    return (
      <MarkEditor
        body={checkIn.body}
        mark={mark}
        markNumber={marks.indexOf(mark) + 1}
        onMove={() => setSelection({ markId: mark.id, mode: 'move' })}
        onClose={() => setSelection(null)}
      />
    );
  }

  return (
    <MarkPlacement
      checkIn={checkIn}
      movingMarkId={mark?.id ?? null}
      onOpenMark={(markId) => setSelection({ markId, mode: 'edit' })}
      onBack={onBack}
      onNext={onNext}
    />
  );
}
