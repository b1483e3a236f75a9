import { zodResolver } from '@hookform/resolvers/zod';
import IconBriefcase from '@tabler/icons-react-native/IconBriefcase';
import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconEngine from '@tabler/icons-react-native/IconEngine';
import IconGauge from '@tabler/icons-react-native/IconGauge';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { useSaveChecklist } from '@/hooks/use-report-draft';
import { checklistFormSchema, toChecklist, toChecklistFormValues } from '@/schemas/checklist-form';
import type { OpenCheckIn } from '@/services/capture/load-check-in';

import { ChecklistQuestion } from './checklist-question';
import { StepLayout } from './step-layout';

interface ChecklistStepProps {
  checkIn: OpenCheckIn;
  onBack(): unknown;
  onNext(): unknown;
}

export function ChecklistStep({ checkIn, onBack, onNext }: ChecklistStepProps): ReactElement {
  const { run: saveChecklist } = useSaveChecklist(checkIn.draft.id);
  const { control, getValues, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(checklistFormSchema),
    defaultValues: toChecklistFormValues(checkIn.draft.checklist),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveChecklist(toChecklist(values)),
      }),
    [saveChecklist, subscribe],
  );

  // Saving again keeps the step open when the last automatic save failed.
  const submitChecklist = handleSubmit(async () => {
    const { isSuccess } = await saveChecklist(toChecklist(getValues()));
    if (isSuccess) await onNext();
  });

  return (
    <StepLayout title="Checklist" subtitle={checkIn.vehicleName} step="checklist" onBack={onBack}>
      <ScrollBody
        footer={<Button label="Take photos" icon={IconCamera} size="large" onPress={submitChecklist} />}
      >
        <ChecklistQuestion
          control={control}
          icon={IconBriefcase}
          question="Personal items inside?"
          answerName="hasPersonalItems"
          noteName="personalItemsNote"
          noteLabel="Which items?"
          notePlaceholder="Sunglasses, child seat"
        />
        <ChecklistQuestion
          control={control}
          icon={IconEngine}
          question="Warning lights on?"
          answerName="hasWarningLights"
          noteName="warningLightsNote"
          noteLabel="Which lights?"
          notePlaceholder="Check engine, tire pressure"
        />
        <SectionCard icon={IconGauge} title="Readings">
          <AdaptiveRow>
            <FormTextField
              control={control}
              name="odometerMiles"
              label="Odometer (miles)"
              kind="integer"
              size="large"
              returnKeyType="next"
              fill
            />
            <FormTextField
              control={control}
              name="fuelPercent"
              label="Fuel or battery (%)"
              kind="integer"
              size="large"
              fill
            />
          </AdaptiveRow>
          <Notice message="Leave a reading blank if you can’t see it. It prints as “Not recorded”." />
        </SectionCard>
      </ScrollBody>
    </StepLayout>
  );
}
