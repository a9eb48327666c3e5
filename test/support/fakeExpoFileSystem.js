import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

// expo-file-system 57 as its Kotlin and Swift sources behave. Its own Jest mock writes nothing.

/** Files by address. `server.body` is what every download gets, up to `server.budget` bytes in all. */
export const disk = new Map();
export const folders = new Set();
export const server = {};

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return this.uri === Paths.cache.uri || folders.has(this.uri);
  }
  get size() {
    return this.list().reduce((total, { size }) => total + size, 0);
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('It does not exist');
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
    folders.delete(this.uri);
  }
}

export class File {
  static createDownloadTask = (url, file, options) => new DownloadTask(file, options);

  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').pop();
    this.parentDirectory = new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? null;
  }
  get md5() {
    return this.exists ? createHash('md5').update(disk.get(this.uri)).digest('hex') : null;
  }
  bytes = async () => disk.get(this.uri);
  text = async () => disk.get(this.uri).toString();
  base64 = async () => disk.get(this.uri).toString('base64');
  write(content, { append } = {}) {
    if (!this.parentDirectory.exists) throw new Error('No such folder');
    disk.set(
      this.uri,
      Buffer.concat([append ? disk.get(this.uri) : Buffer.alloc(0), Buffer.from(content)]),
    );
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('It does not exist');
  }
  async move(target) {
    if (target.exists) throw new Error('Destination already exists');
    target.write(disk.get(this.uri));
    this.delete();
  }
}

export class DownloadTask {
  static fromSavable({ fileUri, resumeData }, options) {
    if (!resumeData || Platform.OS === 'ios') throw new Error('Invalid resume data');
    const headers = { ...options.headers, Range: `bytes=${resumeData}-` };
    return Object.assign(new DownloadTask(new File(fileUri), { ...options, headers }), {
      state: 'paused',
    });
  }

  constructor(file, options) {
    Object.assign(this, { file, options, state: 'idle' });
  }
  downloadAsync = () => this.run('idle');
  resumeAsync = () => this.run('paused');
  release() {}
  pause() {
    if (this.state !== 'active') throw new Error(`Cannot pause when ${this.state}`);
    this.onPause();
  }

  async run(fromState) {
    if (this.state !== fromState) throw new Error(`Cannot start when ${this.state}`);
    this.state = 'active';
    server.requests.push(this.options);
    if (server.isSilent) return new Promise((resolve) => (this.onPause = () => resolve(null)));

    const [first, last = Infinity] = server.ignoresRange
      ? [0]
      : this.options.headers.Range.match(/\d+/g).map(Number);
    const body = server.body.subarray(first, last + 1);
    const received = body.subarray(0, server.budget);
    const isCut = received.length < body.length;
    server.budget -= received.length;
    server.sentBytes += received.length;

    // Android writes as it goes, padding the file to the offset. iOS keeps only a whole answer.
    const kept = Buffer.alloc(fromState === 'paused' ? first : 0);
    disk.get(this.file.uri)?.copy(kept);
    if (Platform.OS === 'android' || !isCut) this.file.write(Buffer.concat([kept, received]));
    this.options.onProgress({ bytesWritten: kept.length + received.length });
    this.state = isCut ? 'error' : 'completed';
    if (isCut) throw new Error('Unable to download');
    return this.file;
  }
}
