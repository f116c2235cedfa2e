/** Autolinking, codegen, and what the libraries add to the Android manifest. */
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  autolinking,
  inProject,
  reactNative,
  readJson,
  readXml,
  scratchFolder,
} from './support/project';

const { project, dependencies: linked } = await autolinking();
const folder = scratchFolder();

const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(inProject('node_modules', name)).some(file => file.endsWith('.podspec')),
);

test.each(['ios', 'android'])('every library with native code is linked on %s', platform => {
  expect(project[platform].sourceDir).toBe(inProject(platform));
  expect(nativeLibraries).toContain('@rnmapbox/maps');
  expect(Object.keys(linked).filter(name => linked[name].platforms[platform])).toEqual(
    nativeLibraries,
  );
});

test("codegen writes each library's interface for both platforms", async () => {
  await reactNative(['codegen', '--outputPath', folder]);
  const headers = nativeLibraries
    .flatMap(name => readJson('node_modules', name, 'package.json').codegenConfig?.name ?? [])
    .flatMap(spec => [
      `build/generated/ios/ReactCodegen/${spec}/${spec}.h`,
      `android/app/build/generated/source/codegen/jni/${spec}.h`,
    ]);

  expect(headers).not.toEqual([]);
  expect(headers.filter(header => !existsSync(join(folder, header)))).toEqual([]);
});

test("with the libraries' manifests merged in, Android asks only for what the app uses", () => {
  const modules = Object.values(linked).map(library => library.platforms.android.sourceDir);
  const entries = [inProject('android/app'), ...modules]
    .map(module => join(module, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => readXml(path).manifest['uses-permission'] ?? []);
  const removed = entries.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const asked = entries.filter(({ name }) => !removed.includes(name));

  expect(new Set(asked.map(({ name }) => name.replace('android.permission.', '')))).toEqual(
    new Set(['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
  );
});
