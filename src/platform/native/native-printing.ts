import { Mutex } from 'async-mutex';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printing } from '@/platform/printing';
import { awaitWithTimeout } from '@/utils/timeout';

const MARGIN_POINTS = 36;
const PRINT_TIMEOUT_MS = 60_000;

// Concurrent calls hang on Android.
const printMutex = new Mutex();

/** iOS takes margins as an option, and Android as CSS. */
function getPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      html,
      margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
    };
  }

  return {
    html: html.replace('</head>', `<style>@page { margin: ${MARGIN_POINTS}pt; }</style></head>`),
    textZoom: 100,
  };
}

export const nativePrinting: Printing = {
  printToPdf(html) {
    return printMutex.runExclusive(async () => {
      const { uri } = await awaitWithTimeout(
        printToFileAsync(getPrintOptions(html)),
        PRINT_TIMEOUT_MS,
        'printToFileAsync',
      );
      return uri;
    });
  },
};
