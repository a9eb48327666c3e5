import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportRelease } from '../support/exportRelease.js';
import { findLiveBindings } from '../support/findLiveBindings.js';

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

test('no bundled module needs the live bindings that the bundle settings turn off', () => {
  const sample = [
    ['/a/index.js', "export { count } from './count';"],
    [
      '/a/count.js',
      "import '.';\nexport let count = 0;\nexport function add() {\n  count += 1;\n}",
    ],
    ['/b.js', "import * as Native from 'react-native';"],
  ];
  assert.deepEqual(findLiveBindings(sample), [
    '/a/index.js re-exports /a/count in a cycle',
    '/a/count.js assigns count',
    '/b.js copies React Native',
  ]);
  // This one is assigned only as its module loads, and only in development.
  const isHarmless = (finding) => finding.endsWith('assigns isAsyncDebugging');
  for (const { modules } of [android, ios])
    assert.deepEqual(
      findLiveBindings(modules).filter((finding) => !isHarmless(finding)),
      [],
    );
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
