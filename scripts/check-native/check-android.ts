import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { PLACEHOLDER_MAP_KEY, runAutolinking } from './run-expo';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface ExpoModules {
  modules: { projects: { sourceDir: string; packages: string[] }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const MANIFEST_PATH = path.join('src', 'main', 'AndroidManifest.xml');

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.READ_STEPS',
  // The step history needs it on Android 9 and earlier.
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
];

/** Maven dependencies are not downloaded for this check, so the app must remove these outright. */
const FORBIDDEN_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
];

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const androidDirectory = path.join(projectDirectory, 'android');
  const manifest = await readAndroidManifestAsync(
    path.join(androidDirectory, 'app', MANIFEST_PATH),
  );
  const { modules } = runAutolinking<ExpoModules>('resolve', 'android');
  const expoProjects = modules.flatMap(({ projects }) => projects);

  checkPermissions(manifest, await readLibraryManifests(expoProjects));
  checkApplication(manifest);
  checkRationaleIntents(manifest);
  assert.ok(
    expoProjects.some(({ packages }) => packages.includes('expo.modules.privacy.PrivacyPackage')),
    'Autolinking must find PrivacyPackage, which opens the privacy policy for Health Connect',
  );
  const readText = (filePath: string): string =>
    fs.readFileSync(path.join(androidDirectory, filePath), 'utf8');
  assert.match(readText('gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(
    readText('app/src/main/res/values/strings.xml'),
    /name="ExpoLocalization_supportsRTL"[^>]*>false</,
  );
  console.log(`android project: ${EXPECTED_PERMISSIONS.length} permissions, no cloud backup`);
}

/** Reads the manifests that Gradle merges in from linked npm packages and local modules. */
function readLibraryManifests(expoProjects: { sourceDir: string }[]): Promise<Manifest[]> {
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config', 'android');
  const reactNativeProjects = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  const manifestPaths = [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  // `readAndroidManifestAsync` rejects an empty <manifest>, which is valid for a library.
  return Promise.all(
    manifestPaths.map(
      (manifestPath) => XML.readXMLAsync({ path: manifestPath }) as Promise<Manifest>,
    ),
  );
}

function checkPermissions(appManifest: Manifest, libraryManifests: Manifest[]): void {
  const removedNames = listPermissions(appManifest)
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(getName);
  const mergedNames = [appManifest, ...libraryManifests]
    .flatMap(listPermissions)
    .map(getName)
    .filter((name) => !removedNames.includes(name));
  assert.deepEqual([...new Set(mergedNames)].sort(), EXPECTED_PERMISSIONS);
  for (const name of FORBIDDEN_PERMISSIONS) {
    assert.ok(removedNames.includes(name), `android.blockedPermissions must list ${name}`);
  }
}

function checkApplication(manifest: Manifest): void {
  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
  assert.equal(getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'portrait');
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      'com.google.android.geo.API_KEY',
    ),
    PLACEHOLDER_MAP_KEY,
  );
  assert.deepEqual(application.receiver?.map(getName), ['.widget.TodayWidget']);
}

function checkRationaleIntents(manifest: Manifest): void {
  const aliases = getMainApplicationOrThrow(manifest)['activity-alias'] ?? [];
  const actionNames = [getMainActivityOrThrow(manifest), ...aliases]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap((filter) => filter.action ?? [])
    .map(getName);
  assert.deepEqual(actionNames.sort(), [
    'android.intent.action.MAIN',
    'android.intent.action.VIEW',
    'android.intent.action.VIEW_PERMISSION_USAGE',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  ]);
}

function listPermissions({ manifest }: Manifest): AndroidConfig.Manifest.ManifestUsesPermission[] {
  return manifest['uses-permission'] ?? [];
}

function getName(element: { $: { 'android:name': string } }): string {
  return element.$['android:name'];
}
