// Exports the release bundles for both platforms into dist/ and checks what they contain.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from './support/expo-cli';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
// The Hermes compiler ships no binary for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${directory} contains no bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => /^\/?(dev|tests)\//.test(source));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${bundlePath}, ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.some((source) => /^\/?src\/app\.tsx$/.test(source)))
    throw new Error(`${bundlePath}.map does not list src/app.tsx`);
  if (devSources.length > 0)
    throw new Error(`${bundlePath} contains development code: ${devSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}

runExpoExport([
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  '--source-maps',
]);
PLATFORMS.forEach(checkBundle);
