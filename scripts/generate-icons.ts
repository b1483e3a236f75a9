// Renders assets/logo.svg into the app icon, and into the image of the adaptive icon and the splash screen.
import { readFileSync } from 'node:fs';

import { launchChromium } from './support/chromium';

const ICONS = [
  { path: 'assets/icon.png', logoPercent: 72, background: 'linear-gradient(#16a34a, #166534)' },
  // Android masks everything outside the central 61% circle.
  { path: 'assets/adaptive-icon.png', logoPercent: 50, background: 'transparent' },
];

async function main(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

  for (const { path, logoPercent, background } of ICONS) {
    await page.setContent(`<body style="margin:0; height:100vh; display:grid; place-items:center; background:${background}">
      <div style="width:${logoPercent}%">${logoSvg}</div>`);
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }

  await browser.close();
}

void main();
