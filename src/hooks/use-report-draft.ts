import type { UseQueryResult } from '@tanstack/react-query';

import type { DamageMark } from '@/db/schema/report-tables';
import type { Checklist, WizardStep } from '@/domain/report';
import { loadCheckIn, type OpenCheckIn } from '@/services/capture/load-check-in';
import { loadHandBack, type OpenHandBack } from '@/services/capture/load-hand-back';
import { addMark, type MarkFields, type NewMark, removeMark, updateMark } from '@/services/capture/marks';
import { saveChecklist } from '@/services/capture/save-checklist';
import { saveWizardStep } from '@/services/capture/save-wizard-step';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useCheckInQuery(jobId: string): UseQueryResult<OpenCheckIn | null> {
  return useServiceQuery(['openCheckIn', jobId], ({ database }) => loadCheckIn(database, jobId));
}

export function useHandBackQuery(jobId: string): UseQueryResult<OpenHandBack | null> {
  return useServiceQuery(['openHandBack', jobId], ({ database }) => loadHandBack(database, jobId));
}

export function useSaveWizardStep(reportId: string): ServiceMutation<WizardStep> {
  return useServiceMutation(({ database }, step: WizardStep) => saveWizardStep(database, reportId, step));
}

export function useSaveChecklist(reportId: string): ServiceMutation<Checklist> {
  return useServiceMutation(({ database }, checklist: Checklist) =>
    saveChecklist(database, reportId, checklist),
  );
}

export function useAddMark(): ServiceMutation<NewMark, DamageMark> {
  return useServiceMutation(({ database }, mark: NewMark) => addMark(database, mark));
}

export function useUpdateMark(): ServiceMutation<{ id: string } & Partial<MarkFields>> {
  return useServiceMutation(({ database }, { id, ...changes }) => updateMark(database, id, changes));
}

export function useRemoveMark(): ServiceMutation<string> {
  return useServiceMutation(removeMark);
}
