import { useState } from 'react';

import type { Vehicle } from '@/db/schema/customer-tables';
import { calculateTotals, type Totals } from '@/domain/pricing';
import { createDefaultLines } from '@/domain/service-selection';
import type { QuoteSource } from '@/services/quotes/load-quote-source';
import { type QuoteInput, saveQuote } from '@/services/quotes/save-quote';
import { showErrorToast } from '@/stores/toast';

import { useServiceMutation } from './use-service-mutation';
import { type ServiceForm, useServiceSelection } from './use-service-selection';

export interface QuoteForm {
  vehicle: Vehicle | null;
  setVehicle(vehicle: Vehicle): void;
  vehicleError?: string;
  services: ServiceForm;
  /** The rate that applies while `isTaxed`: the quote's own, or else the one in Settings. */
  availableTaxRateMilliPercent: number;
  isTaxed: boolean;
  setIsTaxed(isTaxed: boolean): void;
  totals: Totals;
  isDirty: boolean;
  /** Saves any changes and returns the quote's ID, or shows the error and returns null. */
  saveChanges(): Promise<string | null>;
}

const MISSING_VEHICLE_MESSAGE = 'Choose a vehicle for this quote';

export function useQuoteForm({ quote, vehicle: initialVehicle, catalog, settings }: QuoteSource): QuoteForm {
  const saveMutation = useServiceMutation(({ database }, input: QuoteInput) => saveQuote(database, input));
  const [quoteId, setQuoteId] = useState(quote?.id);
  const [vehicle, setVehicle] = useState(initialVehicle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isTaxed, setIsTaxed] = useState((quote ?? settings).taxRateMilliPercent > 0);
  const services = useServiceSelection({
    catalog,
    size: vehicle?.size ?? null,
    initialLines: quote?.lines ?? createDefaultLines(settings.defaultTravelFeeCents),
    initialDurationMinutes: quote?.durationMinutes,
  });

  const { lines, durationMinutes } = services;
  const availableTaxRateMilliPercent = quote?.taxRateMilliPercent || settings.taxRateMilliPercent;
  const taxRateMilliPercent = isTaxed ? availableTaxRateMilliPercent : 0;

  const contentJson = JSON.stringify([vehicle?.id, services.selection, isTaxed]);
  const [savedContentJson, setSavedContentJson] = useState(contentJson);
  const isDirty = contentJson !== savedContentJson;

  async function saveChanges(): Promise<string | null> {
    setIsSubmitted(true);
    if (!vehicle) {
      showErrorToast(MISSING_VEHICLE_MESSAGE);
      return null;
    }
    if (!services.validateLines()) return null;

    const outcome = await saveMutation.run({
      quoteId,
      vehicleId: vehicle.id,
      lines,
      durationMinutes,
      taxRateMilliPercent,
    });
    if (!outcome.isSuccess) return null;

    setQuoteId(outcome.result);
    setSavedContentJson(contentJson);
    return outcome.result;
  }

  return {
    vehicle,
    setVehicle,
    vehicleError: isSubmitted && !vehicle ? MISSING_VEHICLE_MESSAGE : undefined,
    services,
    availableTaxRateMilliPercent,
    isTaxed,
    setIsTaxed,
    totals: calculateTotals(lines, taxRateMilliPercent),
    isDirty,
    saveChanges,
  };
}
