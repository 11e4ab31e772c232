/** Exports the dev app for the browser, and serves it on the port given as the first argument. */
import { execFileSync } from 'node:child_process';

import { copySqliteAssets } from './sqliteAssets';

const [port = '8090'] = process.argv.slice(2);

function runExpo(...expoArguments: string[]): void {
  execFileSync('npx', ['expo', ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

copySqliteAssets();
runExpo('export', '--platform', 'web', '--output-dir', 'dist', './dev');
runExpo('serve', './dev/dist', '--port', port);
