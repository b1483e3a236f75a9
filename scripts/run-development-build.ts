// Builds the development variant and installs it on a device. `npm run dev` then serves its JavaScript.
import { execFileSync } from 'node:child_process';

const [platform = '', ...runArguments] = process.argv.slice(2);

function runExpo(expoArguments: readonly string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, APP_VARIANT: 'development' },
    stdio: 'inherit',
  });
}

// A native project generated for the release would lack the permission to reach Metro.
runExpo(['prebuild', '--clean', '--platform', platform]);
runExpo([`run:${platform}`, '--no-bundler', ...runArguments]);
