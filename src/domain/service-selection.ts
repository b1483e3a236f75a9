import { formatDecimalAmount } from './money';
import type { Line, LineKind } from './pricing';
import type { VehicleSize } from './vehicle';

/** A line to save. `id` is present when the line came from a stored row. */
export type EditedLine = Line & { id?: string };

/** A line while it is edited. `amountText` is unsigned; `kind` decides the sign. */
export interface LineDraft extends Omit<EditedLine, 'cents'> {
  /** Identifies the draft within its selection. */
  key: number;
  amountText: string;
}

export interface ServiceSelection {
  drafts: LineDraft[];
  durationMinutes: number;
}

interface PackageOption {
  id: string;
  name: string;
  priceCentsBySize: Record<VehicleSize, number>;
  durationMinutes: number;
}

interface AddOnOption {
  id: string;
  name: string;
  priceCents: number;
}

/** The duration of work that has no package. */
export const DEFAULT_DURATION_MINUTES = 60;

export const TRAVEL_FEE_LABEL = 'Travel fee';

/** Returns the lines that a new quote or job starts with. */
export function createDefaultLines(travelFeeCents: number): Line[] {
  if (travelFeeCents === 0) return [];

  return [{ kind: 'travel', label: TRAVEL_FEE_LABEL, cents: travelFeeCents, catalogItemId: null }];
}

/** Returns the price for `size`, or the lowest price while no vehicle is picked. */
export function getPackagePriceCents({ priceCentsBySize }: PackageOption, size: VehicleSize | null): number {
  return size ? priceCentsBySize[size] : Math.min(...Object.values(priceCentsBySize));
}

function appendDraft(selection: ServiceSelection, draft: Omit<LineDraft, 'key'>): ServiceSelection {
  const key = Math.max(-1, ...selection.drafts.map((existingDraft) => existingDraft.key)) + 1;

  return { ...selection, drafts: [...selection.drafts, { ...draft, key }] };
}

export function addBlankDraft(selection: ServiceSelection, kind: LineKind, label: string): ServiceSelection {
  return appendDraft(selection, { kind, label, amountText: '', catalogItemId: null });
}

export function updateDraft(
  selection: ServiceSelection,
  key: number,
  changes: Partial<Omit<LineDraft, 'key'>>,
): ServiceSelection {
  const drafts = selection.drafts.map((draft) => (draft.key === key ? { ...draft, ...changes } : draft));

  return { ...selection, drafts };
}

export function removeDraft(selection: ServiceSelection, key: number): ServiceSelection {
  return { ...selection, drafts: selection.drafts.filter((draft) => draft.key !== key) };
}

/** Starts from `lines` as they are. A blank travel fee is added when they have none. */
export function createServiceSelection(
  lines: readonly EditedLine[],
  durationMinutes: number = DEFAULT_DURATION_MINUTES,
): ServiceSelection {
  const drafts = lines.map(({ id, kind, label, cents, catalogItemId }, key) => ({
    key,
    id,
    kind,
    label,
    catalogItemId,
    amountText: formatDecimalAmount(Math.abs(cents)),
  }));
  const selection = { drafts, durationMinutes };
  const hasTravelFee = lines.some((line) => line.kind === 'travel');

  return hasTravelFee ? selection : addBlankDraft(selection, 'travel', TRAVEL_FEE_LABEL);
}

export function findCatalogDraft(selection: ServiceSelection, catalogItemId: string): LineDraft | undefined {
  return selection.drafts.find((draft) => draft.catalogItemId === catalogItemId);
}

/** Replaces the package, reusing its row. Picking the current package again keeps its copied price. */
export function selectPackage(
  selection: ServiceSelection,
  servicePackage: PackageOption,
  size: VehicleSize | null,
): ServiceSelection {
  if (findCatalogDraft(selection, servicePackage.id)) return selection;

  const otherDrafts = selection.drafts.filter((draft) => draft.kind !== 'package');

  return appendDraft(
    { drafts: otherDrafts, durationMinutes: servicePackage.durationMinutes },
    {
      id: selection.drafts.find((draft) => draft.kind === 'package')?.id,
      kind: 'package',
      label: servicePackage.name,
      amountText: formatDecimalAmount(getPackagePriceCents(servicePackage, size)),
      catalogItemId: servicePackage.id,
    },
  );
}

export function toggleAddOn(selection: ServiceSelection, addOn: AddOnOption): ServiceSelection {
  const existingDraft = findCatalogDraft(selection, addOn.id);
  if (existingDraft) return removeDraft(selection, existingDraft.key);

  return appendDraft(selection, {
    kind: 'addOn',
    label: addOn.name,
    amountText: formatDecimalAmount(addOn.priceCents),
    catalogItemId: addOn.id,
  });
}

/** Prices the package for another vehicle size. One that is absent from `packages` keeps its price. */
export function repricePackage(
  selection: ServiceSelection,
  packages: readonly PackageOption[],
  size: VehicleSize | null,
): ServiceSelection {
  const drafts = selection.drafts.map((draft) => {
    const servicePackage = packages.find(({ id }) => id === draft.catalogItemId);
    if (!servicePackage) return draft;

    return { ...draft, amountText: formatDecimalAmount(getPackagePriceCents(servicePackage, size)) };
  });

  return { ...selection, drafts };
}
