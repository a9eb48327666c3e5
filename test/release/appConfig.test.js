import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'ignore'],
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('the app has its name, ids, icons and splash', () => {
  assert.deepEqual(
    [config.name, config.android.package, config.ios.bundleIdentifier],
    ['Nuku', 'tg.nuku.app', 'tg.nuku.app'],
  );
  const splash = config.plugins.find(([name]) => name === 'expo-splash-screen')[1];
  for (const file of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image])
    assert.ok(existsSync(file), file);
});

test('nothing is backed up to the cloud or sent in clear', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the microphone and overlay permissions are struck out, whichever library asks', () => {
  for (const name of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    const entries = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );
    assert.deepEqual(
      entries.map(({ $ }) => $['tools:node']),
      ['remove'],
      name,
    );
  }
});

test('iOS asks only for the camera and photos, in French', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of reasons) assert.match(reason, /^Nuku .* forum\.$/);
});

test('Android hands the app its back button and keyboard, and does not mirror it', () => {
  assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
  assert.equal(application.activity[0].$['android:windowSoftInputMode'], 'adjustResize');
  assert.equal(application.$['android:supportsRtl'], 'false');
});

test('lessons may play with the screen off', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
  assert.ok(
    application.service.some(({ $ }) => $['android:foregroundServiceType'] === 'mediaPlayback'),
  );
});

test('Android’s database may grow to 200 MB, and its WebView reports to no one', () => {
  assert.equal(
    android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value,
    '200',
  );
  const metadata = Object.fromEntries(
    application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
  );
  assert.equal(metadata['android.webkit.WebView.MetricsOptOut'], 'true');
  assert.equal(metadata['android.webkit.WebView.EnableSafeBrowsing'], 'false');
});
