import { execFileSync } from 'node:child_process';

const OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs `expo export` offline, in production mode. Throws when it fails. */
export function runExpoExport(exportArguments: readonly string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    // Expo's Babel preset and Metro configuration change their output when JEST_WORKER_ID is set.
    env: { ...process.env, ...OFFLINE_VARIABLES, NODE_ENV: 'production', JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
