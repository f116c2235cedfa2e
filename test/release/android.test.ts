/** The Android project agrees with the app that it wraps. */
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { expect, test } from 'vitest';
import { APP_NAME, APP_VERSION } from '../../src/config';
import { colors, fonts } from '../../src/theme';
import { inProject, read, readJson, readXml } from './support/project';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const gradle = read('android/app/build.gradle');
const { application } = readXml(MAIN, 'AndroidManifest.xml').manifest;

test("it has the app's name and version", () => {
  expect(readJson('package.json').version).toBe(APP_VERSION);
  expect(gradle).toContain(`versionName "${APP_VERSION}"`);
  expect(gradle).toContain('applicationId "com.nearlands.app"');
  expect(readXml(RES, 'values/strings.xml').resources.string['#text']).toBe(APP_NAME);
  expect(read(MAIN, 'java/com/nearlands/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${readJson('app.json').name}"`,
  );
});

test("the theme's fonts are among its assets", () => {
  const [, assets] = gradle.match(/assets\.srcDir\("(.+)"\)/);
  expect(readdirSync(inProject('android/app', assets, 'fonts'))).toEqual(
    expect.arrayContaining(Object.values(fonts).map(font => `${font}.ttf`)),
  );
});

test("its colors are the theme's", () => {
  expect(readXml(RES, 'values/colors.xml').resources.color).toEqual(
    ['canvas', 'action'].map(name => ({ name, '#text': colors[name] })),
  );
});

test('its XML is well formed, and every picture that it names exists', () => {
  const files = readdirSync(inProject(RES), { recursive: true });
  const pictures = files.map(parse).map(({ dir, name }) => `@${dir.split('-')[0]}/${name}`);
  const documents = files.filter(file => file.endsWith('.xml')).map(file => readXml(RES, file));
  const named = JSON.stringify([application, documents]).match(/@(mipmap|drawable)\/\w+/g);

  expect(named).toContain('@mipmap/ic_launcher_monochrome');
  expect(pictures).toEqual(expect.arrayContaining(named));
});

test('a release has no cleartext traffic, and no key from the repository', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.networkSecurityConfig).toBeUndefined();
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ["']|storeFile file\(["']/);
});

test('predictive back is disabled, as React Navigation requires', () => {
  expect(application.enableOnBackInvokedCallback).toBe('false');
});
