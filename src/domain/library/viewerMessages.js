/** Base64 characters in one message. A multiple of four, so that each piece decodes alone. */
const PIECE_LENGTH = 256 * 1024;

/** The messages that hand a PDF to the viewer page. Each is run as a script, so none is large. */
export function listOpeningMessages(base64, pieceLength = PIECE_LENGTH) {
  const pieces = Array.from({ length: Math.ceil(base64.length / pieceLength) }, (_, index) => ({
    type: 'piece',
    base64: base64.slice(index * pieceLength, (index + 1) * pieceLength),
  }));
  return [...pieces, { type: 'open' }];
}
