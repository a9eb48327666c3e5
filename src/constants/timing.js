/** Taps closer together than this are one tap. It matters where a button takes another's place. */
export const DOUBLE_TAP_MS = 400;
