/** Both release bundles, built as Xcode and Gradle build them. */
import { existsSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { inProject, reactNative, read, readJson, run, scratchFolder } from './support/project';

const SETTINGS = { API_URL: 'https://api.nearlands.test', MAPBOX_TOKEN: 'pk.release-test' };
const OUR_CODE = /^(index\.js|app\.json|src\/|contract\/)/;
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const lacksHermesc = process.platform === 'linux' && process.arch !== 'x64';

const folder = scratchFolder();

function bundle(platform, output, settings) {
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': output,
    'sourcemap-output': `${output}.map`,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return reactNative(['bundle', ...args], settings);
}

/** What only the browser build, the tools or the server depend on. */
function packagesForElsewhere() {
  const { dependencies, devDependencies } = readJson('package.json');
  const others = { ...devDependencies, ...readJson('backend/package.json').dependencies };
  return Object.keys(others).filter(name => !(name in dependencies) && name !== '@babel/runtime');
}

describe.each(['ios', 'android'])('the %s bundle', platform => {
  const output = join(folder, `${platform}.js`);
  let sources;

  beforeAll(async () => {
    await bundle(platform, output, SETTINGS);
    sources = readJson(`${output}.map`)
      .sources.filter(existsSync)
      .map(path => relative(inProject(), path));
  });

  test('holds no code of ours but the app and the contract', () => {
    const ours = sources.filter(path => !path.startsWith('node_modules/'));
    expect(ours).toEqual(expect.arrayContaining(['src/App.tsx', 'contract/index.ts']));
    expect(ours.filter(path => !OUR_CODE.test(path))).toEqual([]);
  });

  test('holds no browser, tool or server library', () => {
    const holds = name => sources.some(path => path.includes(`node_modules/${name}/`));
    expect(holds('@rnmapbox/maps')).toBe(true);
    expect(packagesForElsewhere()).toEqual(
      expect.arrayContaining(['react-dom', 'react-native-web', 'maplibre-gl']),
    );
    expect(packagesForElsewhere().filter(holds)).toEqual([]);
  });

  test('has the build settings compiled in', () => {
    const code = read(output);
    expect(Object.values(SETTINGS).filter(value => !code.includes(`"${value}"`))).toEqual([]);
  });

  test.skipIf(lacksHermesc)('compiles with Hermes', async () => {
    const hermesc = inProject('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
    await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${output}.hbc`, output]);
    expect(statSync(`${output}.hbc`).size).toBeGreaterThan(1_000_000);
  });

  test('is refused without an https API_URL, though a good build is cached', async () => {
    const refused = join(folder, 'refused.js');
    await expect(bundle(platform, refused, { ...SETTINGS, API_URL: '' })).rejects.toThrow(
      'A release needs an https API_URL',
    );
    expect(existsSync(refused)).toBe(false);
  });
});
