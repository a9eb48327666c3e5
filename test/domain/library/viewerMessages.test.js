import fc from 'fast-check';
import { listOpeningMessages } from '../../../src/domain/library/viewerMessages.js';

const decodeEach = (pieces) =>
  Buffer.concat(pieces.map(({ base64 }) => Buffer.from(base64, 'base64')));

test('pieces decoded one by one give the file back', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ size: 'medium' }),
      fc.integer({ min: 1, max: 9 }),
      (bytes, quads) => {
        const file = Buffer.from(bytes);
        const messages = listOpeningMessages(file.toString('base64'), 4 * quads);
        expect(messages.pop()).toEqual({ type: 'open' });
        expect(decodeEach(messages)).toEqual(file);
      },
    ),
  );
});

test('a large file goes in small messages', () => {
  const file = Buffer.alloc(1e6, 'nuku!');
  const pieces = listOpeningMessages(file.toString('base64')).slice(0, -1);
  expect(pieces).toHaveLength(6);
  expect(decodeEach(pieces).equals(file)).toBe(true);
});
