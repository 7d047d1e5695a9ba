import { beforeAll, expect, it } from 'vitest';
import { ROOT_DIRECTORY, runExpoCommand } from './support/runExpoCommand';

let android, ios;

beforeAll(() => {
  ({ android, ios } = JSON.parse(
    runExpoCommand(ROOT_DIRECTORY, ['config', '--type', 'introspect', '--json']),
  )._internal.modResults);
});

it('raises Android’s AsyncStorage limit', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

it('excludes the app from Android backups, which would clone a register', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('allows HTTP in the festival Wi-Fi on both platforms', () => {
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  expect(ios.infoPlist).toMatchObject({
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    NSLocalNetworkUsageDescription: expect.any(String),
  });
});

it('does not ask for the microphone on iOS', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

it('removes the microphone permission that the audio library declares on Android', () => {
  expect(android.manifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
  });
});

it('needs no push entitlement on iOS', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});
