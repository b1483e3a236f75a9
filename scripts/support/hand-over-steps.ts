import type { Page } from 'playwright-core';

import { DEMO_PIN } from '@dev/demo/demo-ids';

import { getControl, pressControls } from './preview-page';

const STROKE_POINT_COUNT = 48;
const LOOP_COUNT = 5;

/** Draws a row of loops across the signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = await getControl(page, 'Signature pad').boundingBox();
  if (!pad) throw new Error('the signature pad has no bounding box');

  for (let index = 0; index <= STROKE_POINT_COUNT; index += 1) {
    const progress = index / STROKE_POINT_COUNT;
    const angle = progress * LOOP_COUNT * 2 * Math.PI;
    const loopHeight = 48 - 34 * progress;

    await page.mouse.move(
      pad.x + pad.width * (0.15 + 0.7 * progress) + 20 * Math.sin(angle),
      pad.y + pad.height * 0.68 + loopHeight * (Math.cos(angle) - 1),
    );
    if (index === 0) await page.mouse.down();
  }

  await page.mouse.up();
}

/** Types on the keypad, once it is empty. To create a PIN, call this twice. */
export async function enterPin(page: Page, pin: string = DEMO_PIN): Promise<void> {
  await getControl(page, `0 of ${pin.length} digits entered`).waitFor();
  await pressControls(page, ...pin);
}

/** From the customer's review screen: signs, then unlocks. */
export async function signAndUnlock(page: Page): Promise<void> {
  await pressControls(page, 'Looks right — sign');
  await drawSignature(page);
  await pressControls(page, 'Done');
  await enterPin(page);
}
