import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launchChromium } from '../../scripts/support/chromium';

const MARGIN = '0.5in';

async function printHtml(html: string) {
  const browser = await launchChromium();

  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({
      format: 'Letter',
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    });
  } finally {
    await browser.close();
  }
}

/**
 * Prints `html` with the page size and margins of the native adapter, then reads the PDF back with Poppler.
 * Each page has its `text`, its `png` file content and the number of raster images that it draws.
 */
export async function printWithChromium(html: string, { dotsPerInch = 96 } = {}) {
  const pdf = await printHtml(html);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'curbshine-pdf-'));
  const runPoppler = (command: string, ...args: string[]) =>
    execFileSync(command, args, { cwd: outputDirectory, encoding: 'utf8' });

  try {
    writeFileSync(path.join(outputDirectory, 'input.pdf'), pdf);
    runPoppler('pdftoppm', '-png', '-r', String(dotsPerInch), 'input.pdf', 'page');
    const text = runPoppler('pdftotext', '-layout', 'input.pdf', '-');
    const imageRows = runPoppler('pdfimages', '-list', 'input.pdf')
      .split('\n')
      .map((line) => line.trim().split(/\s+/));

    const pages = readdirSync(outputDirectory)
      .filter((fileName) => fileName.endsWith('.png'))
      .sort()
      .map((fileName, index) => ({
        text: text.split('\f')[index],
        png: readFileSync(path.join(outputDirectory, fileName)),
        imageCount: imageRows.filter(([page, , type]) => Number(page) === index + 1 && type === 'image')
          .length,
      }));

    return { pdf, text, pages };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
