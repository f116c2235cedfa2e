/** The Xcode project agrees with the app that it wraps. */
import { parse } from '@bacons/xcode/json';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import plist from 'plist';
import { expect, test } from 'vitest';
import { APP_NAME, APP_VERSION } from '../../src/config';
import { colors, fonts } from '../../src/theme';
import { inProject, read, readJson } from './support/project';

const ASSETS = 'ios/Nearlands/Images.xcassets';
const PNG_WITHOUT_ALPHA = 2;

const info = plist.parse(read('ios/Nearlands/Info.plist'));
const { objects } = parse(read('ios/Nearlands.xcodeproj/project.pbxproj'));
const all = kind => Object.values(objects).filter(({ isa }) => isa === kind);

function filesOf(phase) {
  return all(phase)[0].files.map(id => {
    const { fileRef } = objects[id];
    const group = all('PBXGroup').find(({ children }) => children.includes(fileRef));
    return inProject('ios', group.path ?? '', objects[fileRef].path);
  });
}

const sources = filesOf('PBXSourcesBuildPhase');
const resources = filesOf('PBXResourcesBuildPhase');

test("it has the app's name and version", () => {
  const { buildConfigurations } = objects[all('PBXNativeTarget')[0].buildConfigurationList];
  const identity = {
    MARKETING_VERSION: APP_VERSION,
    PRODUCT_BUNDLE_IDENTIFIER: 'com.nearlands.app',
  };

  expect(buildConfigurations.map(id => objects[id].buildSettings)).toMatchObject([
    identity,
    identity,
  ]);
  expect(info.CFBundleDisplayName).toBe(APP_NAME);
});

test('every file that it builds exists', () => {
  expect([...sources, ...resources].filter(path => !existsSync(path))).toEqual([]);
});

test('its scene starts the component that index.js registers', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const file = `${scene.UISceneDelegateClassName.split('.')[1]}.swift`;
  expect(read(sources.find(path => basename(path) === file))).toContain(
    `withModuleName: "${readJson('app.json').name}"`,
  );
});

test("the theme's fonts are copied and registered, with the icon font", () => {
  const files = Object.values(fonts).map(font => `${font}.ttf`);
  expect(resources.map(path => basename(path))).toEqual(expect.arrayContaining(files));
  expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...files]);
});

test("the launch screen is the emblem on the theme's canvas", () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  const { red, green, blue } = readJson(ASSETS, `${UIColorName}.colorset/Contents.json`).colors[0]
    .color.components;
  const { images } = readJson(ASSETS, `${UIImageName}.imageset/Contents.json`);

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.canvas);
  expect(
    images.map(({ filename }) =>
      existsSync(inProject(ASSETS, `${UIImageName}.imageset`, filename)),
    ),
  ).toEqual([true, true]);
});

test('the icon is one that the App Store takes', () => {
  const [{ filename }] = readJson(ASSETS, 'AppIcon.appiconset/Contents.json').images;
  const png = readFileSync(inProject(ASSETS, 'AppIcon.appiconset', filename));
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), kind: png[25] };
  expect(header).toEqual({ width: 1024, height: 1024, kind: PNG_WITHOUT_ALPHA });
});

test('location is when-in-use only, in our own words', () => {
  expect(Object.keys(info).filter(key => /Location|BackgroundModes/.test(key))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(info.NSLocationWhenInUseUsageDescription).toContain(APP_NAME);
  expect(read('ios/Podfile')).toContain("setup_permissions(['LocationWhenInUse'])");
});

test('a release has no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('the privacy manifest ships, and declares only anonymous feedback', () => {
  expect(plist.parse(read(resources.find(path => path.endsWith('.xcprivacy'))))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCustomerSupport',
        NSPrivacyCollectedDataTypeLinked: false,
      },
    ],
  });
});
