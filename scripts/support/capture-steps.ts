import type { Page } from 'playwright-core';

import { getControl, pressControls } from './preview-page';

export async function takePhotos(page: Page, firstAngle: number, lastAngle: number): Promise<void> {
  for (let angle = firstAngle; angle <= lastAngle; angle += 1) {
    await pressControls(page, 'Take photo');
    await page.getByText(`· ${angle} of 8`).waitFor({ state: 'hidden' });
  }
}

/** `x` and `y` are fractions of the diagram's size. */
export async function movePointerTo(page: Page, x: number, y: number): Promise<void> {
  await getControl(page, 'Vehicle diagram').hover();
  const box = await getControl(page, 'Vehicle diagram').boundingBox();
  if (!box) throw new Error('the vehicle diagram is not visible');

  await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
}

export async function tapDiagram(page: Page, x: number, y: number): Promise<void> {
  await movePointerTo(page, x, y);
  await page.mouse.down();
  await page.mouse.up();
}
