import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { type JobDetails, jobDetailsSchema } from '@/schemas/job-details';

interface JobDetailsForm extends UseFormReturn<JobDetails> {
  /** The current value of the duration field. */
  durationMinutes: number;
}

/** The form state of `JobDetailsCard`. */
export function useJobDetailsForm(defaultValues: JobDetails): JobDetailsForm {
  const form = useForm({ resolver: zodResolver(jobDetailsSchema), defaultValues });

  return { ...form, durationMinutes: useWatch({ control: form.control, name: 'durationMinutes' }) };
}
