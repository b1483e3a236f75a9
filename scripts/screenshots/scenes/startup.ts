import { getControl } from '../../support/preview-page';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'startup',
    data: 'empty',
    async run({ page, captureScreen }) {
      // The app logs the failure that this scene causes.
      page.removeAllListeners('console');

      await page.goto(`${page.url()}&database=unavailable`);
      await getControl(page, 'Try again').waitFor();
      await captureScreen('error');
    },
  },
];
