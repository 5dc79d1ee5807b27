import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import uniq from 'lodash/uniq';

import { THEME_COLORS } from '@/constants/theme';

import { findLibraryFiles, generateNativeProject } from './nativeProject';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

let targetDirectory;

beforeAll(async () => {
  targetDirectory = path.join(await generateNativeProject('ios'), 'Hanmadi');
});

function readTargetFile(filePath, encoding = 'utf8') {
  return readFileSync(path.resolve(targetDirectory, filePath), encoding);
}

function readPlist(filePath) {
  return plist.parse(readTargetFile(filePath));
}

function readAssetContents(assetName) {
  return JSON.parse(readTargetFile(`Images.xcassets/${assetName}/Contents.json`));
}

function getAppearance(variant) {
  return variant.appearances?.[0].value ?? 'light';
}

function formatHexColor({ red, green, blue }) {
  const bytes = [red, green, blue].map((component) => Math.round(component * 255));
  return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
}

function readApiCategories(manifestPath) {
  return readPlist(manifestPath).NSPrivacyAccessedAPITypes.map(
    (entry) => entry.NSPrivacyAccessedAPIType,
  );
}

test('usage descriptions cover only the microphone and the development launcher', () => {
  const keys = Object.keys(readPlist('Info.plist'));

  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
  ]);
});

test("a build phase removes the development launcher's local network prompt", () => {
  expect(readTargetFile('../Hanmadi.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('the microphone prompt is translated into Korean', () => {
  expect(readTargetFile('Supporting/ko.lproj/InfoPlist.strings')).toContain(
    '"NSMicrophoneUsageDescription" = "내 목소리를 원음과 비교할 수 있도록 녹음해요.',
  );
});

test('the app declares English and Korean', () => {
  expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(['en', 'ko']);
});

test('the only background mode is audio', () => {
  expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
});

test('App Transport Security is on', () => {
  expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("the appearance follows the phone's setting", () => {
  expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest declares the same API categories as the linked libraries', () => {
  const libraryCategories = findLibraryFiles('ios', '.xcprivacy').flatMap(readApiCategories);

  expect(readApiCategories('PrivacyInfo.xcprivacy').sort()).toEqual(uniq(libraryCategories).sort());
});

test('the icon has a light and a dark variant', () => {
  const { images } = readAssetContents('AppIcon.appiconset');

  expect(images.map(getAppearance)).toEqual(['light', 'dark']);
});

test('the App Store icon has no alpha channel', () => {
  const icon = readTargetFile('Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png', null);

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test.each(['light', 'dark'])('the splash screen has the background of the %s theme', (theme) => {
  const { colors } = readAssetContents('SplashScreenBackground.colorset');
  const { color } = colors.find((variant) => getAppearance(variant) === theme);

  expect(formatHexColor(color.components)).toBe(THEME_COLORS[theme].background);
});
