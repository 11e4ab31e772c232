import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

const runProcess = promisify(execFile);
let projectDirectory: string;

function readProjectFile(path: string) {
  return readFile(join(projectDirectory, path), 'utf8');
}

// Prebuild writes native projects and edits package.json, so it runs in a copy.
beforeAll(async () => {
  projectDirectory = await mkdtemp(join(tmpdir(), 'carrel-prebuild-'));
  for (const path of [
    'app.config.ts',
    'package.json',
    'tsconfig.json',
    'assets',
    'common',
    'extension',
    'targets',
  ]) {
    await cp(path, join(projectDirectory, path), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  const options = {
    cwd: projectDirectory,
    env: {
      ...process.env,
      WXT_API_URL: 'https://carrel.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
    },
  };
  await runProcess('npm', ['run', 'build:extension:safari'], options);
  await runProcess('node_modules/.bin/expo', ['prebuild', '--no-install'], options);
}, 300_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

test.each(['CarrelSafari', 'expo-sharing-extension'])(
  'the iOS app embeds the %s target',
  async (name) => {
    const xcodeProject = await readProjectFile('ios/Carrel.xcodeproj/project.pbxproj');

    expect(xcodeProject).toContain(`${name}.appex in Embed Foundation Extensions`);
  },
);

test('the Safari target holds the extension, with its directories kept as directories', async () => {
  const manifest = JSON.parse(await readProjectFile('targets/safari/assets/manifest.json'));
  const xcodeProject = await readProjectFile('ios/Carrel.xcodeproj/project.pbxproj');

  expect(manifest).toMatchObject({
    manifest_version: 3,
    permissions: ['tabs', 'alarms', 'unlimitedStorage'],
  });
  expect(xcodeProject).toMatch(/explicitFolders = \([^)]*assets\/content-scripts/);
});

test('Android offers the app for shared text', async () => {
  const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
  const intentFilters = manifest.match(/<intent-filter.*?<\/intent-filter>/gs)!;

  const shareFilter = intentFilters.find((filter) =>
    filter.includes('android.intent.action.SEND"'),
  );
  expect(shareFilter).toContain('android:mimeType="text/plain"');
});

test('iOS asks only for the microphone and speech recognition, in Carrel’s own words', async () => {
  const infoPlist = await readProjectFile('ios/Carrel/Info.plist');

  const matches = infoPlist.matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)<\/string>/g,
  );
  expect(Object.fromEntries([...matches].map(([, name, text]) => [name, text]))).toEqual({
    // expo-dev-client adds this one, and a build phase that removes it from release builds.
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
    Microphone: expect.stringContaining('Carrel'),
    SpeechRecognition: expect.stringContaining('Carrel'),
  });
});
