import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import { before, describe, test } from 'node:test';

const EXPORT_DIRECTORY = 'build/export';
const MAX_BUNDLE_BYTES = 4_750_000;

function runExpo(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env,
    encoding: 'utf8',
  });
}

describe('the native configuration', () => {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;

  test('requests only the Android permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), [
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('opts out of Android cloud backup', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  test("raises Android's storage limit", () => {
    assert.equal(
      android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value,
      '500',
    );
  });

  test('explains each iOS permission in its own words', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(descriptions.map(([key]) => key).sort(), [
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const [, text] of descriptions) assert.match(text, /^Tautline /);
  });

  test('has no iOS push entitlement or background mode', () => {
    assert.deepEqual(
      [ios.entitlements['aps-environment'], ios.infoPlist.UIBackgroundModes],
      [undefined, undefined],
    );
  });

  test('has the version in package.json', () => {
    assert.equal(config.version, JSON.parse(readFileSync('package.json')).version);
  });
});

describe('the Hermes bundle', () => {
  before(() => runExpo('export', '--source-maps', '--output-dir', EXPORT_DIRECTORY));

  for (const platform of ['ios', 'android']) {
    const findBundle = () => globSync(`${EXPORT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`)[0];

    test(`for ${platform} is at most 4.75 MB`, (context) => {
      const { size } = statSync(findBundle());
      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BUNDLE_BYTES, `The bundle has ${size} bytes`);
    });

    test(`for ${platform} has the app, and nothing from dev/, test/ or scripts/`, () => {
      const { sources } = JSON.parse(readFileSync(`${findBundle()}.map`));
      assert.ok(sources.includes('/app/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|scripts)\/|\.test\.tsx?$/.test(source)),
        [],
      );
    });
  }
});
