import type { ReactElement } from 'react';

import { useSaveWizardStep } from '@/hooks/use-report-draft';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { OpenCheckIn } from '@/services/capture/load-check-in';

import { AnglesStep } from './angles-step';
import { ChecklistStep } from './checklist-step';
import { DiagramStep } from './diagram-step';
import { ReviewStep } from './review-step';
import { StepButtons } from './step-buttons';

/** Shows the step that the draft has stored, so that a restart resumes there. */
export function CheckInWizard({ checkIn }: { checkIn: OpenCheckIn }): ReactElement {
  const { body, draft } = checkIn;
  const navigation = useRootNavigation();
  const { run: openStep } = useSaveWizardStep(draft.id);

  switch (checkIn.step) {
    case 'checklist':
      return (
        <ChecklistStep checkIn={checkIn} onBack={() => navigation.pop()} onNext={() => openStep('angles')} />
      );
    case 'angles':
      return (
        <AnglesStep
          series={{ reportId: draft.id, phase: 'in', body, photos: draft.photos.in, checkInPhotos: [] }}
          completeFooter={
            <StepButtons
              label="Next"
              onPress={() => openStep('diagram')}
              onBack={() => openStep('checklist')}
            />
          }
          onBack={() => openStep('checklist')}
        />
      );
    case 'diagram':
      return (
        <DiagramStep checkIn={checkIn} onBack={() => openStep('angles')} onNext={() => openStep('review')} />
      );
    case 'review':
      return <ReviewStep checkIn={checkIn} onOpenStep={openStep} />;
  }
}
