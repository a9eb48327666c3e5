import { fromByteArray } from 'base64-js';
import { ArrayBuffer as Md5 } from 'spark-md5';
import { waitFor } from '../controls.js';

const DISK_BYTES = 2e9;
const TYPES = {
  webp: 'image/webp',
  jpg: 'image/jpeg',
  ogg: 'audio/ogg',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
};

/** The file and download services, on a table of blobs. Downloads behave as Android's do. */
export function createFileStandIns(table, controls, request = (...args) => fetch(...args)) {
  const urls = new Map();
  const find = async (path) => (await table.get([path]))[0];
  const pathsIn = async (folder) =>
    (await table.keys()).filter((path) => path.startsWith(`${folder}/`));
  const sizeOf = async (paths) =>
    (await table.get(paths)).reduce((total, blob) => total + (blob?.size ?? 0), 0);
  const freeBytes = async () =>
    (controls.diskBytes ?? DISK_BYTES) - (await sizeOf(await table.keys()));

  async function read(path) {
    const blob = await find(path);
    if (!blob) throw new Error(`No such file: ${path}`);
    return blob;
  }

  async function write(path, parts) {
    const blob = new Blob(parts, { type: TYPES[path.split('.').pop()] });
    if (
      controls.diskBytes !== undefined &&
      blob.size > (await freeBytes()) + (await files.size(path))
    ) {
      throw new Error('No space left on device');
    }
    urls.delete(path);
    await table.set([[path, blob]]);
  }

  async function remove(paths) {
    for (const path of paths) urls.delete(path);
    await table.remove(paths);
  }

  const bytesOf = async (path) => (await read(path)).arrayBuffer();

  const files = {
    freeBytes,
    async uri(path) {
      await waitFor(controls.fileDelayMs);
      if (!urls.has(path)) urls.set(path, URL.createObjectURL(await read(path)));
      return urls.get(path);
    },
    size: async (path) => (await find(path))?.size ?? 0,
    md5: async (path) => Md5.hash(await bytesOf(path)),
    readText: async (path) => (await read(path)).text(),
    readBase64: async (path) => fromByteArray(new Uint8Array(await bytesOf(path))),
    writeText: (path, text) => write(path, [text]),
    async move(from, to) {
      if (await find(to)) throw new Error(`Destination already exists: ${to}`);
      const bytes = await bytesOf(from);
      await table.set([[to, new Blob([bytes], { type: TYPES[to.split('.').pop()] })]]);
      await remove([from]);
    },
    keep: async (uri, path) => write(path, [await (await request(uri)).arrayBuffer()]),
    remove: (path) => remove([path]),
    removeFolder: async (folder) => remove(await pathsIn(folder)),
    list: async (folder) => [
      ...new Set(
        (await pathsIn(folder)).map((path) => path.slice(folder.length + 1).split('/')[0]),
      ),
    ],
    folderSize: async (folder) => sizeOf(await pathsIn(folder)),
  };

  async function append({ url, path, offset, onProgress, signal }) {
    const response = await request(url, {
      headers: { Range: `bytes=${offset}-` },
      cache: 'no-store',
      signal,
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const isResumed = response.status === 206 && offset > 0;
    const parts = isResumed ? [await bytesOf(path)] : [];
    let length = isResumed ? offset : 0;
    if (!isResumed && offset > 0) await write(path, parts);
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parts.push(chunk.value);
      length += chunk.value.length;
      await write(path, parts);
      onProgress(length);
    }
  }

  return { files, downloads: { append } };
}
