import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { PLACEHOLDER_MAP_KEY, runAutolinking } from './run-expo';

const APP_GROUP = 'group.app.paceful';

const EXPECTED_USAGE_KEYS = [
  'NSHealthShareUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const EXPECTED_INFO_VALUES = {
  BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  ExpoWidgetsAppGroupIdentifier: APP_GROUP,
  GMSApiKey: PLACEHOLDER_MAP_KEY,
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  UISupportedInterfaceOrientations: [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ],
};

export function checkIosProject(projectDirectory: string): void {
  const readText = (filePath: string): string =>
    fs.readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
  // The clone gives the parser's objects the prototype that `deepEqual` expects.
  const readPlist = (filePath: string): Record<string, unknown> =>
    structuredClone(plist.parse(readText(filePath)));

  checkInfo(readPlist('Paceful/Info.plist'));
  assert.deepEqual(readPlist('Paceful/Paceful.entitlements'), {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [APP_GROUP],
  });
  assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), {
    'com.apple.security.application-groups': [APP_GROUP],
  });
  assert.match(readText('Paceful.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "?1"?;/);
  checkPrivacyManifest(readPlist('Paceful/PrivacyInfo.xcprivacy'));
  checkBackupExclusion();
  console.log(`ios project: ${EXPECTED_USAGE_KEYS.length} usage texts, no push entitlement`);
}

function checkInfo(info: Record<string, unknown>): void {
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  // A plugin's default text starts with "Allow".
  for (const key of usageKeys) assert.match(String(info[key]), /^Paceful (counts|reads|uses) /);
  assert.deepEqual(
    new Set(info.UIBackgroundModes as string[]),
    new Set(['audio', 'location', 'processing']),
  );
  assert.ok(info.UIApplicationSceneManifest, 'Info.plist must declare the scene life cycle');
  for (const [key, expected] of Object.entries(EXPECTED_INFO_VALUES)) {
    assert.deepEqual({ [key]: info[key] }, { [key]: expected });
  }
}

function checkPrivacyManifest(manifest: Record<string, unknown>): void {
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyAccessedAPITypes, [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // 1C8F.1 covers the app group's defaults. expo-widgets uses them and declares no reason.
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ]);
}

function checkBackupExclusion(): void {
  const { modules } = runAutolinking<{ modules: { appDelegateSubscribers: string[] }[] }>(
    'resolve',
    'apple',
  );
  assert.ok(
    modules.some((module) => module.appDelegateSubscribers.includes('BackupExclusionSubscriber')),
    'Autolinking must find BackupExclusionSubscriber, which keeps the database out of iCloud',
  );
}
