import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { THEME_COLORS } from '@/constants/theme';

import { findLibraryFiles, generateNativeProject } from './nativeProject';

const { Colors, Manifest, Resources, Styles } = AndroidConfig;

let projectDirectory;
let appManifest;

beforeAll(async () => {
  projectDirectory = await generateNativeProject('android');
  appManifest = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'app/src/main/AndroidManifest.xml'),
  );
});

function readText(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readResources(relativePath) {
  return Resources.readResourcesXMLAsync({
    path: path.join(projectDirectory, 'app/src/main/res', relativePath),
  });
}

/** Applies Gradle's merge rule: the union of all manifests, minus `tools:node="remove"`. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removals = entries.filter((entry) => entry.$['tools:node'] === 'remove');
  const getName = (entry) => entry.$['android:name'];
  return difference(uniq(entries.map(getName)), removals.map(getName)).sort();
}

test('the app and its libraries request only the permissions in use', async () => {
  const libraryManifests = await Promise.all(
    findLibraryFiles('android', 'src/main/AndroidManifest.xml').map(
      Manifest.readAndroidManifestAsync,
    ),
  );

  expect(mergePermissions([appManifest, ...libraryManifests])).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
  ]);
});

test('backup is off', () => {
  expect(Manifest.getMainApplication(appManifest).$['android:allowBackup']).toBe('false');
});

test('a release build does not permit cleartext traffic', () => {
  expect(
    Manifest.getMainApplication(appManifest).$['android:usesCleartextTraffic'],
  ).toBeUndefined();
});

test('the only foreground service is media playback', () => {
  const { service: services } = Manifest.getMainApplication(appManifest);

  expect(services.map((service) => service.$['android:foregroundServiceType'])).toEqual([
    'mediaPlayback',
  ]);
});

test('AsyncStorage may grow to 192 MB', () => {
  expect(readText('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=192$/m);
});

test('the WebP decoder that the illustrations need is enabled', () => {
  expect(readText('gradle.properties')).toContain('expo.webp.enabled=true');
});

test.each(['background', 'foreground', 'monochrome'])('the icon has a %s layer', (layer) => {
  expect(readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    `<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`,
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the splash screen and window use the colours of the %s theme', async (theme, directory) => {
  const colors = Colors.getColorsAsObject(await readResources(`${directory}/colors.xml`));

  expect(colors).toMatchObject({
    splashscreen_background: THEME_COLORS[theme].background,
    app_background: THEME_COLORS[theme].background,
    app_primary: THEME_COLORS[theme].primary,
  });
});

test('the activity theme refers to the app colours', async () => {
  const styles = await readResources('values/styles.xml');

  expect(Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup())).toMatchObject({
    'android:windowBackground': '@color/app_background',
    colorAccent: '@color/app_primary',
  });
});

test('the launcher name is translated into Korean', () => {
  expect(readText('app/src/main/res/values-b+ko/strings.xml')).toContain('한마디');
});
