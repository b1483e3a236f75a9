import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';

import type { RootParamList } from '@/navigation/route-types';

interface PreviewOptions extends Pick<BrowserContextOptions, 'viewport' | 'colorScheme'> {
  data: 'demo' | 'empty';
}

const PREVIEW_TIME = '2027-01-07T10:40:00-06:00';
const PREVIEW_TIME_ZONE = 'America/Chicago';
const LAUNCH_TIMEOUT_MS = 60_000;
const ACTION_TIMEOUT_MS = 20_000;

/** Opens the preview as a fresh install, with its clock starting on Thursday, January 7, 2027 at 10:40. */
export async function openPreview(
  browser: Browser,
  serverUrl: string,
  { data, viewport = { width: 390, height: 844 }, colorScheme }: PreviewOptions,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    colorScheme,
    timezoneId: PREVIEW_TIME_ZONE,
    locale: 'en-US',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.location().url.endsWith('/favicon.ico'))
      console.error(message.text());
  });

  await page.goto(`${serverUrl}/?${new URLSearchParams({ data, now: PREVIEW_TIME, panel: 'hidden' })}`, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await page.getByRole('tab', { name: 'Today' }).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  return page;
}

/** Returns the topmost visible control whose accessible name is `label`. */
export function getControl(page: Page, label: string | RegExp): Locator {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .last();
}

/** Presses each control in turn. */
export async function pressControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels)
    await getControl(page, label).and(page.locator(':not([aria-busy="true"])')).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await getControl(page, label).fill(text);
}

export async function openRoute<Name extends keyof RootParamList>(
  page: Page,
  name: Name,
  params?: RootParamList[Name],
): Promise<void> {
  const action: { type: string; payload: object } = { type: 'NAVIGATE', payload: { name, params } };

  await page.evaluate(
    (navigationAction) => window.curbshine.navigationRef.dispatch(navigationAction),
    action,
  );
}
