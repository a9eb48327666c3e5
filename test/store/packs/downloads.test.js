import fc from 'fast-check';
import { EMPTY_FARM } from '../../../src/domain/farm/tables.js';
import { RESERVED_BYTES } from '../../../src/domain/packs/packs.js';
import { connectionChanged } from '../../../src/store/device/deviceSlice.js';
import { selectFarm } from '../../../src/store/farm/farmSlice.js';
import { saveRecord } from '../../../src/store/farm/farmThunks.js';
import {
  selectPack,
  selectPacks,
  selectReceivedBytes,
} from '../../../src/store/packs/packSelectors.js';
import {
  cancelDownload,
  deletePack,
  downloadPack,
  pauseDownload,
  refreshPackList,
  removeReplacedFiles,
  repairPacks,
  resumeDownloads,
} from '../../../src/store/packs/packThunks.js';
import { retrySaving } from '../../../src/store/persistence/persistenceThunks.js';
import { createFakePackServer, someBytes } from '../../support/fakePackServer.js';
import { fillForm } from '../../support/farmBook.js';
import { createTestPhone } from '../../support/testPhone.js';

const MEGABYTE = 1e6;
const [A, B, C] = ['a', 'b', 'c'].map((seed) => someBytes(seed, 120000));

async function setUp() {
  const server = createFakePackServer();
  const phone = createTestPhone({ request: server.request, packs: server });
  const app = {
    server,
    phone,
    store: await phone.launch(),
    pack: (id = 'rice') => selectPack(app.store.getState(), id),
    files: async () => (await phone.services.files.list('packs')).sort(),
    /** Runs the queue until it rests, passing over its waits. */
    async settle() {
      let isDone = false;
      app.store
        .dispatch((dispatch, getState, { downloadQueue }) => downloadQueue.wake())
        .then(() => (isDone = true));
      while (!isDone) await jest.advanceTimersByTimeAsync(20);
    },
    async run(thunk) {
      const result = await app.store.dispatch(thunk);
      await app.settle();
      return result;
    },
    async download(id = 'rice') {
      await app.store.dispatch(refreshPackList());
      return app.run(downloadPack(id));
    },
    /** Calls `act` once, when the server has sent this many bytes. */
    at(bytes, act) {
      server.beforeChunk = () => {
        if (server.sentBytes < bytes) return undefined;
        server.beforeChunk = null;
        return act();
      };
    },
  };
  return app;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('a 1,000,000-byte file cut at byte 400,000 by a kill', () => {
  async function killAndReopen() {
    const app = await setUp();
    const entry = app.server.publish('rice', 1, [someBytes('big', MEGABYTE)]);
    await app.store.dispatch(refreshPackList());
    await new Promise((resolve) => {
      app.at(400000, () => new Promise(() => resolve()));
      app.store.dispatch(downloadPack('rice'));
    });
    jest.clearAllTimers();
    app.store = await app.phone.launch();
    app.server.sentBytes = 0;
    return { app, entry };
  }

  test('shows how far it had come, and fetches only the other 600,000 bytes', async () => {
    const { app, entry } = await killAndReopen();
    app.store.dispatch(connectionChanged(false));
    await app.run(resumeDownloads());
    expect(selectReceivedBytes(app.store.getState(), 'rice')).toBe(400000 + entry.manifest.size);

    app.store.dispatch(connectionChanged(true));
    await app.run(resumeDownloads());
    expect(app.server.sentBytes).toBe(600000);
    expect(app.pack().status).toBe('ready');
  });

  test('is measured once on resuming', async () => {
    const { app } = await killAndReopen();
    const list = jest.spyOn(app.phone.services.files, 'list');
    await app.run(resumeDownloads());
    // The other listing is the download's own, to see which files it lacks.
    expect(list).toHaveBeenCalledTimes(2);
  });

  test('is not added to by a server that ignores Range', async () => {
    const { app, entry } = await killAndReopen();
    app.server.ignoresRange = true;
    await app.run(resumeDownloads());
    expect(await app.phone.services.files.size(`packs/${entry.names[1]}`)).toBe(MEGABYTE);
    expect(app.pack().status).toBe('ready');
  });
});

test('the screen stays on during a download, and no longer', async () => {
  const app = await setUp();
  app.server.publish('rice', 1, [A]);
  const seen = [];
  app.at(50000, () => seen.push(app.phone.isKeptOn));
  await app.download();
  expect([...seen, app.phone.isKeptOn]).toEqual([true, false]);
});

test('cuts anywhere cost no byte twice', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 60000 }), { minLength: 10, maxLength: 20 }),
      async (cuts) => {
        const app = await setUp();
        const entry = app.server.publish('rice', 1, [A, B, C]);
        app.server.cuts = [...cuts];
        await app.download();
        expect(app.pack().status).toBe('ready');
        expect(app.server.sentBytes).toBe(entry.sizeBytes);
      },
    ),
    { numRuns: 15 },
  ));

test.each([
  ['an empty answer', () => Buffer.alloc(0)],
  ['a captive portal’s page', () => Buffer.from('<html>Achetez un forfait</html>')],
  [
    'one changed byte',
    (bytes, name) =>
      name.endsWith('.ogg') ? bytes.map((byte, at) => (at === 9 ? byte ^ 1 : byte)) : bytes,
  ],
  ['an answer that goes on and on', (bytes) => Buffer.concat([bytes, Buffer.alloc(5 * MEGABYTE)])],
])(
  'an update that arrives as %s fails, keeps the old version, and can be retried',
  async (name, tamper) => {
    const app = await setUp();
    const first = app.server.publish('rice', 1, [A, B]);
    await app.download();
    app.server.publish('rice', 2, [A, C]);
    Object.assign(app.server, { tamper, ignoresRange: true });

    await app.download();
    expect(app.pack()).toMatchObject({
      status: 'failed',
      failure: 'damaged',
      isInstalled: true,
      content: { version: 1 },
    });
    const kept = first.names
      .slice(1)
      .map((file) => app.phone.services.files.readBase64(`packs/${file}`));
    expect(await Promise.all(kept)).toEqual([A, B].map((bytes) => bytes.toString('base64')));
    expect(app.server.sentBytes).toBeLessThan(MEGABYTE);

    app.server.tamper = null;
    await app.download();
    expect(app.pack()).toMatchObject({ status: 'ready', content: { version: 2 } });
  },
);

test('an update fetches only what changed, and keeps what it replaced until the next launch', async () => {
  const app = await setUp();
  const first = app.server.publish('rice', 1, [A, B]);
  await app.download();
  const { names } = app.server.publish('rice', 2, [A, C]);
  await app.store.dispatch(refreshPackList());
  expect(app.pack().status).toBe('update_available');
  app.server.requests = [];

  await app.download();
  expect(app.server.requests).toEqual([names[0], names[2]]);
  expect(await app.files()).toEqual(expect.arrayContaining(first.names));

  app.store = await app.phone.launch();
  await app.run(removeReplacedFiles());
  expect(await app.files()).toEqual(names.sort());
});

test('an unchanged pack list is not stored again', async () => {
  const app = await setUp();
  app.server.publish('rice', 1, [A]);
  const listRows = async () => {
    await app.store.dispatch(refreshPackList());
    await app.store.dispatch(retrySaving());
    return [...app.phone.database.rows.keys()].filter((key) => key.includes('packs/listed'));
  };
  const newest = (await listRows()).at(-1);
  expect(await listRows()).toEqual([newest]);
});

test('an older version on the server is not an update', async () => {
  const app = await setUp();
  app.server.publish('rice', 2, [A]);
  await app.download();
  app.server.publish('rice', 1, [B]);
  await app.store.dispatch(refreshPackList());
  expect(app.pack()).toMatchObject({ status: 'ready', version: 2 });
});

test('deleting a pack keeps the files that another shares, even one still downloading', async () => {
  const app = await setUp();
  app.server.publish('rice', 1, [A, B]);
  const other = app.server.publish('other', 1, [C, A]);
  await app.download();
  app.at(app.server.sentBytes + 50000, () => app.store.dispatch(deletePack('rice')));

  await app.download('other');
  expect([app.pack().status, app.pack('other').status]).toEqual(['not_downloaded', 'ready']);
  expect(await app.files()).toEqual(other.names.sort());
});

test('a pause holds through a return of the connection, and cancelling frees its space', async () => {
  const app = await setUp();
  app.server.publish('rice', 1, [A, B]);
  app.at(50000, () => app.store.dispatch(pauseDownload('rice')));
  await app.download();
  await app.run(resumeDownloads());
  expect(app.pack().transferState).toBe('paused');
  expect(app.server.sentBytes).toBeLessThan(A.length);

  await app.run(cancelDownload('rice'));
  expect(await app.files()).toEqual([]);
});

test.each([
  ['is silent', { isSilent: true }, 1],
  ['drops every connection', { cuts: Array(50).fill(0) }, 5],
])('a server that %s ends in Resume', async (name, faults, mostRequests) => {
  const app = await setUp();
  app.server.publish('rice', 1, [A]);
  Object.assign(app.server, faults);
  await app.download();
  expect(app.pack().transferState).toBe('interrupted');
  expect(app.server.requests.length).toBeLessThanOrEqual(mostRequests);

  Object.assign(app.server, { isSilent: false, cuts: [] });
  await app.run(resumeDownloads());
  expect(app.pack().status).toBe('ready');
});

describe('free space', () => {
  test('a 10 MB pack with 9 MB free never starts, and names the space needed', async () => {
    const app = await setUp();
    app.server.publish('rice', 1, [A], { sizeBytes: 10 * MEGABYTE });
    app.phone.faults.diskBytes = 9 * MEGABYTE;
    expect(await app.download()).toEqual({
      neededBytes: 60 * MEGABYTE,
      lackingBytes: 51 * MEGABYTE,
    });
    expect(app.server.requests).toEqual([]);
  });

  test('counts the downloads already queued', async () => {
    const app = await setUp();
    for (const id of ['rice', 'other'])
      app.server.publish(id, 1, [A], { sizeBytes: 10 * MEGABYTE });
    app.phone.faults.diskBytes = RESERVED_BYTES + 15 * MEGABYTE;
    await app.store.dispatch(refreshPackList());
    const answers = await Promise.all(
      ['rice', 'other'].map((id) => app.store.dispatch(downloadPack(id))),
    );
    await app.settle();
    expect(answers).toEqual([null, { neededBytes: 70 * MEGABYTE, lackingBytes: 5 * MEGABYTE }]);
  });

  test('a disk that fills at 80% fails for space, and the records are intact', async () => {
    const app = await setUp();
    const { request } = fillForm(EMPTY_FARM, 'sheep', 'ewe', { tag: 'T-01', sex: 'F' });
    await app.store.dispatch(saveRecord(request));
    app.server.publish('rice', 1, [someBytes('big', MEGABYTE)]);
    app.at(800000, () => (app.phone.faults.diskBytes = 800000));
    await app.download();
    expect(app.pack()).toMatchObject({ status: 'failed', failure: 'space' });
    expect(selectFarm((await app.phone.launch()).getState()).sheep).toEqual({
      ewe: request.record,
    });
  });
});

test('a repair fetches only the file that was damaged on the phone', async () => {
  const app = await setUp();
  const { names } = app.server.publish('rice', 1, [A, B]);
  await app.download();
  await app.phone.services.files.writeText(`packs/${names[2]}`, 'rot');
  app.server.requests = [];
  await app.run(repairPacks(['rice']));
  expect(app.server.requests).toEqual([names[2]]);
  expect(app.pack().status).toBe('ready');
});

test('a pack in a newer format asks for an app update and is not fetched', async () => {
  const app = await setUp();
  app.server.publish('rice', 1, [A], { format: 2 });
  await app.download();
  expect(app.pack()).toMatchObject({ status: 'not_downloaded', isTooNew: true });
  expect(app.server.requests).toEqual([]);
});

test('a file name that is not a checksum never becomes a path', async () => {
  const app = await setUp();
  const stray = { name: '../personal/copy.json', size: 1, md5: '0'.repeat(32) };
  const { names } = app.server.publish('rice', 1, [], { extraFiles: [stray] });
  app.server.publish('other', 1, [A], { manifest: stray });
  await app.download();
  expect(selectPacks(app.store.getState())).toMatchObject([{ id: 'rice', status: 'failed' }]);
  expect(app.server.requests).toEqual([names[0]]);
});
