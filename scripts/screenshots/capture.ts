// Usage: npm run screenshots -- [scene name prefix...] [--size small|phone|tablet] [--scheme light|dark] [--skip-build]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, ViewportSize } from 'playwright-core';

import { launchChromium } from '../support/chromium';
import { openPreview } from '../support/preview-page';
import { buildPreview, servePreview } from '../support/preview-server';
import { RouteCoverage } from './route-coverage';
import type { Scene } from './scene';

const VIEWPORTS: Record<string, ViewportSize> = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
const RENDER_DELAY_MS = 400;

interface Variant {
  size: string;
  colorScheme: (typeof COLOR_SCHEMES)[number];
}

async function loadScenes(namePrefixes: readonly string[]): Promise<Scene[]> {
  const fileNames = readdirSync(path.join(__dirname, 'scenes'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`)),
  );
  const scenes = modules.flatMap((module) => module.scenes);

  return scenes.filter(
    (scene) => namePrefixes.length === 0 || namePrefixes.some((prefix) => scene.name.startsWith(prefix)),
  );
}

async function runScene(
  browser: Browser,
  serverUrl: string,
  scene: Scene,
  { size, colorScheme }: Variant,
  coverage: RouteCoverage,
): Promise<void> {
  const page = await openPreview(browser, serverUrl, {
    data: scene.data,
    viewport: VIEWPORTS[size],
    colorScheme,
  });

  async function captureScreen(name: string): Promise<void> {
    const filePath = `screenshots/${size}-${colorScheme}/${scene.name}-${name}.png`;

    await page.waitForTimeout(RENDER_DELAY_MS);
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .first()
      .waitFor({ state: 'hidden' });
    await page.screenshot({ path: filePath });
    await coverage.recordCurrentRoute(page);
    console.log(filePath);
  }

  try {
    await scene.run({ page, captureScreen });
  } catch (error) {
    console.error(`scene ${scene.name} failed at ${size}-${colorScheme}`, error);
    process.exitCode = 1;
    await page.screenshot({ path: `screenshots/failed/${size}-${colorScheme}-${scene.name}.png` });
  } finally {
    await page.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string' }, scheme: { type: 'string' }, 'skip-build': { type: 'boolean' } },
  });
  const sizes = Object.keys(VIEWPORTS).filter((size) => size === (values.size ?? size));
  const colorSchemes = COLOR_SCHEMES.filter((scheme) => scheme === (values.scheme ?? scheme));
  const variants = sizes.flatMap((size) => colorSchemes.map((colorScheme) => ({ size, colorScheme })));
  const scenes = await loadScenes(positionals);
  if (scenes.length === 0 || variants.length === 0)
    throw new Error(`no screenshot matches ${process.argv.slice(2).join(' ')}`);

  if (!values['skip-build']) buildPreview();
  const server = await servePreview();
  const browser = await launchChromium();
  const coverage = new RouteCoverage();

  try {
    for (const variant of variants) {
      for (const scene of scenes) await runScene(browser, server.url, scene, variant, coverage);
    }
  } finally {
    await browser.close();
    server.close();
  }

  const missingRoutes = coverage.listMissingRoutes();
  const hasRunEveryScene = positionals.length === 0;
  if (hasRunEveryScene && missingRoutes.length > 0)
    throw new Error(`no scene captures the routes ${missingRoutes.join(', ')}`);
}

void main();
