// Renders the demo photos into dev/demo/photos/.
import { PNG } from 'pngjs';

import { ANGLES } from '@/domain/report';

import { launchChromium } from '../support/chromium';
import { renderScene, type SceneView } from './render-scene';

const OUTPUT_DIRECTORY = 'dev/demo/photos';
const OUTPUT_SIZE = { width: 840, height: 1120 };
const SUPERSAMPLING = 1.5;

const CLOSEUP_VIEWS: Record<string, SceneView> = {
  'closeup-door': { cameraPosition: [0.6, 1.2, -1.9], target: [0.42, 1, -1], isDirty: true },
  'closeup-hood': { cameraPosition: [2.9, 1.8, 0.7], target: [2.25, 1.25, 0.35], isDirty: true },
  'closeup-wheel': { cameraPosition: [-1.3, 0.8, 2.5], target: [-1.6, 0.48, 1], isDirty: true },
};

function getAngleView(angle: number, isDirty: boolean): SceneView {
  const azimuth = (-(angle - 1) * Math.PI) / 4;
  const distance = angle % 4 === 1 ? 6 : 7.6;

  return {
    cameraPosition: [Math.cos(azimuth) * distance, 1.85, Math.sin(azimuth) * distance],
    target: [0, 0.75, 0],
    isDirty,
  };
}

async function main(): Promise<void> {
  const views = { ...CLOSEUP_VIEWS };
  for (const angle of ANGLES) {
    views[`before-${angle}`] = getAngleView(angle, true);
    views[`after-${angle}`] = getAngleView(angle, false);
  }

  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: OUTPUT_SIZE });

  for (const [name, view] of Object.entries(views)) {
    const image = new PNG({
      width: OUTPUT_SIZE.width * SUPERSAMPLING,
      height: OUTPUT_SIZE.height * SUPERSAMPLING,
    });
    image.data.set(renderScene(view, image.width, image.height));

    await page.setContent(
      `<body style="margin:0"><img width="100%" src="data:image/png;base64,${PNG.sync.write(image).toString('base64')}">`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.jpg`, quality: 80 });
  }

  await browser.close();
}

void main();
