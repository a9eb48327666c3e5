/**
 * Faults that the browser stand-ins act out. Set them on `nukuDev` in the console, or before the
 * page loads in a test:
 *   packsUrl       where the pack functions are
 *   diskBytes      the size of the phone's disk
 *   failedReads    how many of the next storage reads throw
 *   readDelayMs    how long the next storage read takes
 *   faultyKeys     limits those two faults to reads of keys that contain this text
 *   isStorageFull  storage writes throw
 *   fontScale      the text size that the phone reports
 *   fileDelayMs    how long finding a file takes
 */
export const controls = (globalThis.nukuDev ??= {});

export const waitFor = (ms) => ms && new Promise((resolve) => setTimeout(resolve, ms));
