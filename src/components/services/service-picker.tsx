import type { ReactElement } from 'react';

import type { ServiceForm } from '@/hooks/use-service-selection';

import { ExtrasCard } from './extras-card';
import { PackageCard } from './package-card';

/** Edits the lines of a quote or job. `form` comes from `useServiceSelection`. */
export function ServicePicker({ form }: { form: ServiceForm }): ReactElement {
  return (
    <>
      <PackageCard form={form} />
      <ExtrasCard form={form} />
    </>
  );
}
