import { useState } from 'react';

import type { DateOrder } from '@/domain/date-text';
import { getUserMessage } from '@/domain/errors';
import { parseLocalDate } from '@/domain/local-date';
import { importCustomers, type ImportRequest } from '@/services/customer-import/import-customers';
import type { AmbiguousDate } from '@/services/customer-import/parse-customer-csv';
import { type ImportPreview, previewImport } from '@/services/customer-import/preview-import';
import { chooseOption } from '@/stores/dialog-store';
import { formatDate } from '@/utils/format-date';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServices } from './use-services';

export interface ImportProgress {
  stage: 'reading' | 'saving';
  percent: number;
}

interface CustomerImport {
  preview: ImportPreview | null;
  /** Why the last chosen file was refused. It stays on screen, because it holds instructions. */
  refusalMessage: string | null;
  progress: ImportProgress | null;
  chooseFile(): Promise<void>;
  saveCustomers: ServiceMutation<ImportRequest, number>['run'];
}

const UNREADABLE_FILE_MESSAGE = 'Couldn’t read that file. Save it to this device and choose it again.';

function chooseDateOrder({
  rowNumber,
  text,
  monthFirst,
  dayFirst,
}: AmbiguousDate): Promise<DateOrder | null> {
  return chooseOption({
    title: `Which date is ${text}?`,
    message: `The last visit in row ${rowNumber} could be month first or day first. Your answer applies to the whole file.`,
    options: [
      { label: formatDate(parseLocalDate(monthFirst)), value: 'monthFirst' },
      { label: formatDate(parseLocalDate(dayFirst)), value: 'dayFirst' },
    ],
    cancelLabel: 'Not sure',
  });
}

export function useCustomerImport(): CustomerImport {
  const services = useServices();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [readingPercent, setReadingPercent] = useState<number | null>(null);
  const [savingPercent, setSavingPercent] = useState(0);
  const saveMutation = useServiceMutation(
    (context, request: ImportRequest) => importCustomers(context, request, setSavingPercent),
    { errorMessage: 'Couldn’t import. Nothing was added. Check your free storage and try again.' },
  );

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await services.platform.pickers.pickFile();
      if (!pickedFile) return;

      setPreview(
        await previewImport(services, pickedFile, { onProgress: setReadingPercent, chooseDateOrder }),
      );
      setRefusalMessage(null);
    } catch (error) {
      setPreview(null);
      setRefusalMessage(getUserMessage(error, UNREADABLE_FILE_MESSAGE));
    } finally {
      setReadingPercent(null);
    }
  }

  function getProgress(): ImportProgress | null {
    if (saveMutation.isPending) return { stage: 'saving', percent: savingPercent };

    return readingPercent === null ? null : { stage: 'reading', percent: readingPercent };
  }

  return { preview, refusalMessage, progress: getProgress(), chooseFile, saveCustomers: saveMutation.run };
}
