/** Runs `expo prebuild` in a temporary copy and asserts on the generated native projects. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { applicationId } from '../storeConfig.json';

const PROJECT_ROOT = path.join(__dirname, '..');
const COPIED_PATHS = [
  'app.config.js',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'storeConfig.json',
];
const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/Stipple';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stipple-prebuild-'));

function runCli(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...args], {
    cwd: outputDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readOutput(filePath: string): string {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

function assertOutputExists(filePath: string): void {
  assert.ok(existsSync(path.join(outputDirectory, filePath)), `${filePath} was not generated`);
}

function readPlistKeys(filePath: string): string[] {
  return [...readOutput(filePath).matchAll(/<key>(.+?)<\/key>/g)].map(([, key = '']) => key).sort();
}

function readManifest() {
  const manifestPath = path.join(outputDirectory, ANDROID_MAIN, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readPermissions(state: 'requested' | 'blocked'): Promise<string[]> {
  const { manifest } = await readManifest();
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'blocked'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function resolveLinkedModules(platform: 'apple' | 'android'): string {
  return runCli('expo/bin/autolinking', ['resolve', '--platform', platform, '--json']);
}

before(() => {
  for (const name of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runCli('expo/bin/cli', ['prebuild', '--no-install']);
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

void describe('iOS', () => {
  void test('uses the configured bundle identifier', () => {
    assert.ok(readOutput('ios/Stipple.xcodeproj/project.pbxproj').includes(applicationId));
  });

  void test('has the HealthKit entitlement and no other', () => {
    assert.deepEqual(readPlistKeys(`${IOS_APP}/Stipple.entitlements`), [
      'com.apple.developer.healthkit',
    ]);
  });

  void test('declares only the permissions in use', () => {
    assert.deepEqual(
      readPlistKeys(`${IOS_APP}/Info.plist`).filter((key) => key.endsWith('UsageDescription')),
      [
        'NSCalendarsFullAccessUsageDescription',
        'NSCalendarsUsageDescription',
        'NSCameraUsageDescription',
        'NSFaceIDUsageDescription',
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        // expo-dev-client adds this one, and removes it in a release build phase.
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    );
  });

  void test("uses no library's default permission text", () => {
    assert.doesNotMatch(readOutput(`${IOS_APP}/Info.plist`), /Allow \$\(PRODUCT_NAME\)|wants to/);
  });

  void test('has no background mode and does not share its files', () => {
    assert.doesNotMatch(
      readOutput(`${IOS_APP}/Info.plist`),
      /UIBackgroundModes|UIFileSharingEnabled/,
    );
  });

  void test('excludes AsyncStorage from backups', () => {
    assert.match(
      readOutput(`${IOS_APP}/Info.plist`),
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  void test('declares no tracking in the privacy manifest', () => {
    assert.match(
      readOutput(`${IOS_APP}/PrivacyInfo.xcprivacy`),
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  void test('has the icon and the splash image', () => {
    assertOutputExists(`${IOS_APP}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
    assertOutputExists(`${IOS_APP}/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png`);
  });

  void test('links the local modules', () => {
    const linkedModules = resolveLinkedModules('apple');
    assert.match(linkedModules, /StoreBillingModule/);
    assert.match(linkedModules, /BackupExclusionModule/);
  });
});

void describe('Android', () => {
  void test('uses the configured application ID', () => {
    assert.ok(readOutput('android/app/build.gradle').includes(`applicationId '${applicationId}'`));
  });

  void test('requests only the permissions in use', async () => {
    assert.deepEqual(await readPermissions('requested'), [
      'CAMERA',
      'INTERNET',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
      'com.android.vending.BILLING',
      'health.READ_WEIGHT',
      'health.WRITE_MINDFULNESS',
      'health.WRITE_NUTRITION',
      'health.WRITE_WEIGHT',
    ]);
  });

  void test('blocks the unused permissions that libraries merge in', async () => {
    assert.deepEqual(await readPermissions('blocked'), [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  void test('turns backup off', async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    assert.equal($['android:allowBackup'], 'false');
    assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  void test('excludes files and databases from cloud backup and device transfer', () => {
    const rules = readOutput(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    assert.match(rules, /<cloud-backup>.*"file".*"database".*<\/cloud-backup>/s);
    assert.match(rules, /<device-transfer>.*"file".*"database".*<\/device-transfer>/s);
    assert.doesNotMatch(rules, /<include/);
  });

  void test('raises the AsyncStorage size limit', () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  });

  void test('requires the API level of Health Connect', () => {
    assert.match(readOutput('android/gradle.properties'), /^android.minSdkVersion=26$/m);
  });

  void test("handles Health Connect's privacy policy intents", () => {
    const manifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
    assert.match(manifest, /androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE/);
    assert.match(manifest, /android.intent.action.VIEW_PERMISSION_USAGE/);
  });

  void test('has the adaptive, notification and splash images', () => {
    assertOutputExists(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    assertOutputExists(`${ANDROID_MAIN}/res/drawable-xxxhdpi/notification_icon.png`);
    assertOutputExists(`${ANDROID_MAIN}/res/drawable-night-xxxhdpi/splashscreen_logo.png`);
  });

  void test('links the local modules', () => {
    const linkedModules = resolveLinkedModules('android');
    assert.match(linkedModules, /StoreBillingModule/);
    assert.match(linkedModules, /HealthRationaleModule/);
  });
});
