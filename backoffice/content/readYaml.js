import { isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import { isMap, isSeq, LineCounter, parseDocument, visit } from 'yaml';
import { ValidationError } from 'yup';

const MAX_BYTES = 2_000_000;
const QUOTE_SIGN = 'Put quotes round the whole of a text that starts with a sign or a quote.';
const HINTS = {
  BAD_SCALAR_START: QUOTE_SIGN,
  TAG_RESOLVE_FAILED: QUOTE_SIGN,
  UNEXPECTED_TOKEN: `Check the indentation. ${QUOTE_SIGN}`,
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put quotes round a text that holds a colon.',
  MULTILINE_IMPLICIT_KEY: 'This line needs a key, a colon, then an ordinary space.',
  DUPLICATE_KEY: 'This key is already used above.',
};

/** The line of the deepest part of `keys` that the document has. */
function findLine(document, lineCounter, keys) {
  let node = document.contents;
  let offset = 0;
  for (const key of keys) {
    const pair = isMap(node) && node.items.find((item) => String(item.key) === String(key));
    const start = isSeq(node) ? node.items[key] : pair?.key;
    if (!start) break;
    offset = start.range[0];
    node = pair ? pair.value : start;
  }
  return lineCounter.linePos(offset).line;
}

/** `{ offset, message }` for the first thing that YAML cannot read, or would drop from a text. */
function findSlip(document) {
  // Errors after the first are mostly its echoes.
  const [error] = [...document.errors, ...document.warnings];
  if (error) return { offset: error.pos[0], message: HINTS[error.code] ?? error.message };
  let slip;
  visit(document, {
    Scalar(key, { type, comment = '', range }) {
      if (type !== 'PLAIN' || !/^[^\s#]/.test(comment)) return;
      const message = 'A # cuts this text short. Put quotes round the text, or a space after the #.';
      slip ??= { offset: range[0], message };
    },
  });
  return slip;
}

const splitYupPath = (text = '') =>
  [...text.matchAll(/\["(.+?)"\]|[^.[\]]+/g)].map(([plain, quoted]) => quoted ?? plain);

/** Yup reorders the keys that it casts, and the order of sentences matters. */
function inWrittenOrder(value, written) {
  if (Array.isArray(value)) return value.map((item, i) => inWrittenOrder(item, written?.[i]));
  if (value?.constructor !== Object || written?.constructor !== Object) return value;
  const keys = Object.keys({ ...written, ...value }).filter((key) => key in value);
  return Object.fromEntries(keys.map((key) => [key, inWrittenOrder(value[key], written[key])]));
}

function refuse(file, message) {
  const faultAt = (keys, text) => ({ file, line: 1, message: text });
  return { file, faults: [faultAt([], message)], faultAt };
}

/**
 * Reads a YAML file into `{ file, data, document, faults, faultAt(keys, message) }`. `data` is
 * undefined when there are faults. Every value is read as text and the Yup schema casts it, so
 * that an option written `1.50` or `no` stays as typed.
 */
export function readYaml(file, schema) {
  const size = fs.statSync(file, { throwIfNoEntry: false })?.size;
  if (size === undefined) return refuse(file, 'This file is missing.');
  if (size > MAX_BYTES) return refuse(file, `This file is over ${MAX_BYTES / 1e6} MB.`);
  const bytes = fs.readFileSync(file);
  if (!isUtf8(bytes)) return refuse(file, 'Save this file with the UTF-8 encoding.');

  const lineCounter = new LineCounter();
  const document = parseDocument(new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n'), {
    lineCounter,
    prettyErrors: false,
    schema: 'failsafe',
  });
  const faultAt = (keys, message) => ({
    file,
    line: findLine(document, lineCounter, keys),
    message,
  });
  const source = { file, document, faultAt };

  const slip = findSlip(document);
  if (slip) {
    const { line } = lineCounter.linePos(slip.offset);
    return { ...source, faults: [{ file, line, message: slip.message }] };
  }
  try {
    const written = document.toJS() || {};
    const data = schema.validateSync(written, { abortEarly: false });
    return { ...source, data: inWrittenOrder(data, written), faults: [] };
  } catch (error) {
    const problems = ValidationError.isError(error) ? error.inner : [error];
    const faults = problems.map(({ path, message }) => faultAt(splitYupPath(path), message));
    return { ...source, faults: faults.sort((a, b) => a.line - b.line) };
  }
}
