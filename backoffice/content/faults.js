import path from 'node:path';

export function showPath(file) {
  const relative = path.relative(process.cwd(), file);
  return relative.startsWith('..') ? file : relative;
}

/** A fault is `{ file, line?, message }`. It prints as editors and terminals link it. */
export const formatFault = ({ file, line, message }) => `${showPath(file)}:${line ?? 1}: ${message}`;

/** Something that an editor can put right. Commands print its message without a stack. */
export class ContentError extends Error {}

export function throwIfFaults(faults) {
  if (faults.length > 0) throw new ContentError([...new Set(faults.map(formatFault))].join('\n'));
}
