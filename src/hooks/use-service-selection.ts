import { type Dispatch, type SetStateAction, useState } from 'react';

import type { Catalog } from '@/db/repositories/catalog-repository';
import {
  createServiceSelection,
  type EditedLine,
  repricePackage,
  type ServiceSelection,
} from '@/domain/service-selection';
import type { VehicleSize } from '@/domain/vehicle';
import { type LineErrors, parseLineDrafts } from '@/schemas/service-lines';
import { showErrorToast } from '@/stores/toast';

interface ServiceSelectionOptions {
  catalog: Catalog;
  /** Null until a vehicle is picked. A change prices the package again. */
  size: VehicleSize | null;
  /** Stored lines, or `createDefaultLines` for a new quote or job. Read on the first render only. */
  initialLines: readonly EditedLine[];
  initialDurationMinutes?: number;
}

/** The form state of `ServicePicker`. */
export interface ServiceForm extends Pick<ServiceSelectionOptions, 'catalog' | 'size'> {
  /** The current lines, for the live total. Save them only after `validateLines` returned true. */
  lines: EditedLine[];
  /** The picked package's duration, or the initial one while the package is unchanged. */
  durationMinutes: number;
  isDirty: boolean;
  /** Returns whether `lines` can be saved, and shows the errors when they cannot. */
  validateLines(): boolean;
  selection: ServiceSelection;
  setSelection: Dispatch<SetStateAction<ServiceSelection>>;
  getLineErrors(key: number): LineErrors | undefined;
}

export function useServiceSelection({
  catalog,
  size,
  initialLines,
  initialDurationMinutes,
}: ServiceSelectionOptions): ServiceForm {
  const [initialSelection] = useState(() => createServiceSelection(initialLines, initialDurationMinutes));
  const [selection, setSelection] = useState(initialSelection);
  const [pricedSize, setPricedSize] = useState(size);
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  if (size !== pricedSize) {
    setPricedSize(size);
    setSelection(repricePackage(selection, catalog.packages, size));
  }

  const { lines, errorsByKey, errorMessage } = parseLineDrafts(selection.drafts);

  function validateLines(): boolean {
    if (errorMessage === null) return true;

    setAreErrorsShown(true);
    showErrorToast(errorMessage);
    return false;
  }

  return {
    catalog,
    size,
    lines,
    durationMinutes: selection.durationMinutes,
    isDirty: JSON.stringify(selection) !== JSON.stringify(initialSelection),
    validateLines,
    selection,
    setSelection,
    getLineErrors: (key) => (areErrorsShown ? errorsByKey.get(key) : undefined),
  };
}
