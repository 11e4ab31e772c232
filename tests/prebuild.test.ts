/** Runs `expo prebuild` on a copy of the project, and reads the native projects that it writes. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'carrel-prebuild-'));
const readProjectFile = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'targets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));

  const outputDirectory = path.join(projectDirectory, 'extension-output');
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXTENSION_OUTPUT_DIRECTORY: outputDirectory,
    WXT_API_URL: 'https://carrel.example.com',
  };
  execFileSync('npx', ['wxt', 'build', 'extension', '--browser', 'safari'], { env });
  cpSync(
    path.join(outputDirectory, 'safari-mv3'),
    path.join(projectDirectory, 'targets/safari/assets'),
    { recursive: true },
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env,
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function listEmbeddedExtensions() {
  const xcodeProject = readProjectFile('ios/Carrel.xcodeproj/project.pbxproj');
  return [...xcodeProject.matchAll(/([\w-]+)\.appex in (?:Embed|Copy)/g)].map((match) => match[1]);
}

test('the iOS app embeds the Safari extension', () => {
  expect(listEmbeddedExtensions()).toContainEqual(expect.stringMatching(/safari/i));
  expect(existsSync(path.join(projectDirectory, 'targets/safari/assets/manifest.json'))).toBe(true);
});

test('the iOS app embeds the share extension', () => {
  expect(listEmbeddedExtensions()).toContain('expo-sharing-extension');
});

test('the iOS share extension takes a URL or text', () => {
  const infoPlist = readProjectFile('ios/expo-sharing-extension/Info.plist');

  expect(infoPlist).toContain('NSExtensionActivationSupportsWebURLWithMaxCount');
  expect(infoPlist).toContain('NSExtensionActivationSupportsText');
});

test('the Android app is offered for shared text', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toMatch(
    /android\.intent\.action\.SEND"[^]*?android:mimeType="text\/plain"/,
  );
});

test('iOS asks for the microphone and speech recognition in Carrel’s own words', () => {
  const infoPlist = readProjectFile('ios/Carrel/Info.plist');
  const permissionTexts = infoPlist.matchAll(
    /<key>(NS\w+UsageDescription)<\/key>\s*<string>(.*?)</g,
  );

  expect(
    Object.fromEntries([...permissionTexts].map(([, key, text]) => [key, text])),
  ).toMatchObject({
    NSMicrophoneUsageDescription: expect.stringContaining('Carrel'),
    NSSpeechRecognitionUsageDescription: expect.stringContaining('Carrel'),
  });
});

test('iOS asks for neither Face ID nor background audio', () => {
  expect(readProjectFile('ios/Carrel/Info.plist')).not.toMatch(
    /NSFaceIDUsageDescription|UIBackgroundModes/,
  );
});

test('iOS reports the device’s language to the app', () => {
  expect(readProjectFile('ios/Carrel/Info.plist')).toMatch(
    /<key>CFBundleAllowMixedLocalizations<\/key>\s*<true\/>/,
  );
});
