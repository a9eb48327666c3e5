import { createHash } from 'node:crypto';
import { createRandom } from '../../src/utils/random.js';

const CHUNK_BYTES = 50000;
const digest = (algorithm, bytes) => createHash(algorithm).update(bytes).digest('hex');

export function someBytes(seed, length) {
  const random = createRandom(seed);
  return Buffer.alloc(length, Buffer.from(Array.from({ length: 1009 }, () => random() * 256)));
}

/**
 * The pack list and files, in memory. Set `cuts` to end the next answers after so many bytes,
 * `tamper` to change a body, `ignoresRange`, or `isSilent`.
 */
export function createFakePackServer() {
  const bodies = new Map();
  const entries = new Map();

  function store(bytes, extension) {
    const sha256 = digest('sha256', bytes);
    bodies.set(`${sha256}.${extension}`, bytes);
    return {
      name: `${sha256}.${extension}`,
      size: bytes.length,
      md5: digest('md5', bytes),
      sha256,
    };
  }

  const server = {
    sentBytes: 0,
    requests: [],
    cuts: [],
    list: async () => ({ packs: [...entries.values()], filesUrl: 'https://packs.test/' }),

    publish(id, version, contents, { extraFiles = [], ...fields } = {}) {
      const files = [...contents.map((bytes) => store(bytes, 'ogg')), ...extraFiles];
      const manifest = store(
        Buffer.from(JSON.stringify({ id, version, files, content: { version } })),
        'json',
      );
      const sizeBytes = files.reduce((total, { size }) => total + size, manifest.size);
      entries.set(id, {
        id,
        kind: 'media',
        title: id,
        format: 1,
        version,
        sizeBytes,
        checksum: manifest.sha256,
        manifest,
        ...fields,
      });
      return { ...entries.get(id), names: [manifest, ...files].map(({ name }) => name) };
    },

    async request(url, { headers, signal }) {
      const name = url.split('/').pop();
      signal.throwIfAborted();
      server.requests.push(name);
      if (server.isSilent)
        await new Promise((resolve, reject) => signal.addEventListener('abort', reject));
      const isRanged = !server.ignoresRange;
      const whole = server.tamper?.(bodies.get(name), name) ?? bodies.get(name);
      const body = whole.subarray(isRanged ? Number(/\d+/.exec(headers.Range)[0]) : 0);
      const end = Math.min(
        body.length,
        (name.endsWith('.ogg') ? server.cuts.shift() : undefined) ?? Infinity,
      );
      let sent = 0;
      async function read() {
        await server.beforeChunk?.();
        signal.throwIfAborted();
        if (sent === body.length) return { done: true };
        if (sent === end) throw new Error('Connection reset');
        const value = body.subarray(sent, Math.min(end, sent + CHUNK_BYTES));
        sent += value.length;
        server.sentBytes += value.length;
        return { value };
      }
      return { ok: true, status: isRanged ? 206 : 200, body: { getReader: () => ({ read }) } };
    },
  };
  return server;
}
