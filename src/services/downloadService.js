import { DownloadTask, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteIfPresent, prepareFile } from './fileService.js';

// A server that compressed the answer would count the range in compressed bytes.
const HEADERS = { 'Accept-Encoding': 'identity' };
const PIECE_BYTES = 256 * 1024;

// Stops with pause(), because cancel() can leave the promise pending for ever on Android.
async function runTask(task, begin, signal) {
  const stop = () => task.state === 'active' && task.pause();
  signal.addEventListener('abort', stop);
  try {
    if (signal.aborted || !(await begin())) throw new Error('The download was stopped.');
  } finally {
    signal.removeEventListener('abort', stop);
    task.release();
  }
}

// Android's resume data is the byte offset, so a download survives a kill with nothing saved.
function appendInPlace({ url, file, offset, onProgress, signal }) {
  const task = DownloadTask.fromSavable(
    { url, fileUri: file.uri, isDirectory: false, resumeData: String(offset) },
    { headers: HEADERS, onProgress: ({ bytesWritten }) => onProgress(bytesWritten) },
  );
  return runTask(task, () => task.resumeAsync(), signal);
}

// iOS keeps nothing of a transfer that fails, so the file is fetched a range at a time.
async function appendByPieces({ url, file, offset, size, onProgress, signal }) {
  const piece = new File(Paths.cache, 'download-piece');
  for (let start = offset; start < size; start += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, size - start);
    deleteIfPresent(piece);
    const task = File.createDownloadTask(url, piece, {
      headers: { ...HEADERS, Range: `bytes=${start}-${start + length - 1}` },
      sessionType: 'foreground',
      onProgress: ({ bytesWritten }) => onProgress(Math.min(size, start + bytesWritten)),
    });
    await runTask(task, () => task.downloadAsync(), signal);
    const isRange = piece.size === length;
    await file.write(await piece.bytes(), { append: isRange && start > 0 });
    piece.delete();
    if (!isRange) return;
  }
}

export const downloadService = {
  /**
   * Adds the bytes of `url` from `offset` on to the file at `path`. An answer that ignores the
   * range replaces the file instead. `onProgress` gets the file's length; `signal` stops it.
   */
  async append({ path, ...request }) {
    const append = Platform.OS === 'ios' ? appendByPieces : appendInPlace;
    await append({ ...request, file: prepareFile(path) });
  },
};
