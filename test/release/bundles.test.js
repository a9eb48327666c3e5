import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportRelease } from '../support/exportRelease.js';

const [android, ios] = exportRelease(['android', 'ios']);

test('the phone bundles hold the app, and nothing from dev/, test/ or backoffice/', () => {
  for (const { sources } of [android, ios]) {
    const own = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.includes('/src/createApp.jsx'));
    assert.deepEqual(
      own.filter((source) => /^\/(dev|test|backoffice)\//.test(source)),
      [],
    );
    assert.deepEqual(
      sources.filter((source) => source.includes('@firebase/firestore')),
      [],
    );
  }
});

test('each platform carries only the audio format that it plays', () => {
  const formats = ({ extensions }) => [
    ...new Set(extensions.filter((name) => ['ogg', 'm4a'].includes(name))),
  ];
  assert.deepEqual([formats(android), formats(ios)], [['ogg'], ['m4a']]);
});

test('Android’s bytecode and assets fit in 5.8 MB', () => {
  const bytes = android.bytecodeBytes + android.assetBytes;
  assert.ok(bytes <= 5.8e6, `${android.bytecodeBytes} + ${android.assetBytes} bytes`);
});
