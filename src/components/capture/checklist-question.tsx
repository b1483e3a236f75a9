import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { IconComponent } from '@/components/ui/icon';
import { OptionGrid } from '@/components/ui/option-grid';
import { SectionCard } from '@/components/ui/section-card';
import type { Checklist } from '@/domain/report';
import type { ChecklistFormValues } from '@/schemas/checklist-form';

import { NoteField } from './note-field';

interface ChecklistQuestionProps {
  control: Control<ChecklistFormValues, unknown, Checklist>;
  icon: IconComponent;
  question: string;
  answerName: 'hasPersonalItems' | 'hasWarningLights';
  noteName: 'personalItemsNote' | 'warningLightsNote';
  noteLabel: string;
  notePlaceholder: string;
}

/** A yes-or-no question that takes a note for a yes. */
export function ChecklistQuestion({
  control,
  icon,
  question,
  answerName,
  noteName,
  noteLabel,
  notePlaceholder,
}: ChecklistQuestionProps): ReactElement {
  const { field: answer } = useController({ control, name: answerName });
  const { field: note } = useController({ control, name: noteName });

  return (
    <SectionCard icon={icon} title={question}>
      <OptionGrid
        label={question}
        values={[false, true]}
        getLabel={(isYes) => (isYes ? 'Yes' : 'No')}
        selectedValue={answer.value}
        onSelect={(isYes) => answer.onChange(isYes)}
        columnCount={2}
        size="large"
      />
      {answer.value && (
        <NoteField
          label={noteLabel}
          placeholder={notePlaceholder}
          value={note.value}
          onChange={note.onChange}
        />
      )}
    </SectionCard>
  );
}
