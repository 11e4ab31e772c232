/** Exports the production iOS and Android bundles, and fails if one holds development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|tests|benchmarks)\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')))
    .flatMap((sourceMap: { sources: string[] }) => sourceMap.sources);
}

execFileSync(
  'expo',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  // Without this, a change in the form of the paths would make the next check pass unseen.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of platform=${platform} does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
